import { tokenize } from '../../../domain/advisor/parsing/tokenize';

const listTokenTexts = text => tokenize(text).map(token => token.text);

test.each([
  ['3bhk,Rs.12,500/-', ['3', 'bhk', ',', 'rs', '12,500', '₹']],
  ['2 B.H.K', ['2', 'b h k']],
  ['1½ cr', ['1.5', 'cr']],
  ['lakshallopu', ['lakshal', 'lopu']],
])('splits %s into %j', (text, expected) => {
  expect(listTokenTexts(text)).toEqual(expected);
});

test('splits at most two suffixes off a word', () => {
  expect(listTokenTexts('flatlokilokiloki')).toEqual(['flatloki', 'loki', 'loki']);
});
