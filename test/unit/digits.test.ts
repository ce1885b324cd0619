import { toAsciiDigits, withoutSeparators } from '../../domain/digits';

test.each(['०१२३४५६७८९', '౦౧౨౩౪౫౬౭౮౯', '０１２３４５６７８９', '\u202a01234\u200b56789\u202c'])(
  '%j becomes 0 to 9',
  text => {
    expect(toAsciiDigits(text)).toBe('0123456789');
  },
);

test('words keep their vowel signs', () => {
  expect(toAsciiDigits('६० लाख, ౨ కోట్లు')).toBe('60 लाख, 2 కోట్లు');
});

test('separators go, while letters and the plus sign stay', () => {
  expect(withoutSeparators('(+91) 98–76.5-४ x')).toBe('+91987654x');
});
