import fc from 'fast-check';
import { EMPTY_REQUEST } from '../../../domain/advisor/request';
import { applyTurn, understandRequest } from '../../../domain/advisor/understandRequest';
import { LOCALITIES } from '../../../domain/localities/localities';
import { MAX_LOCALITIES } from '../../../domain/search/filters';
import { readLabelledRequests } from '../../support/requestLabels';

const PREVIOUS = {
  ...EMPTY_REQUEST,
  intent: 'search',
  mode: 'sale',
  types: ['apartment'],
  bhk: [2],
  localities: ['Uppal'],
  maxPrice: 80_00_000,
};

test.each([
  ['make it 3', { bhk: [3] }],
  ['change 2 bhk to 4 bhk', { bhk: [4] }],
  ['3 भी चलेगा', { lang: 'hi', bhk: [2, 3] }],
  ['make it 3 bhk and also check Nagole', { bhk: [3], localities: ['Uppal', 'Nagole'] }],
  ['change Uppal to Nagole', { localities: ['Nagole'] }],
  ['remove Uppal', { localities: [], excludedLocalities: ['Uppal'] }],
  ['same budget any area', { localities: [] }],
  ['ఏ ప్రాంతమైనా సరే', { lang: 'te', localities: [] }],
  ['no budget limit', { maxPrice: null }],
  ['make it 95', { maxPrice: 95_00_000 }],
  ['make it 1.2', { maxPrice: 1_20_00_000 }],
  ['raise it from 80 to 90 lakhs', { maxPrice: 90_00_000 }],
  ['increase the budget by 10 lakhs', { maxPrice: 90_00_000 }],
  ['10 lakh kam karo', { lang: 'hi', maxPrice: 70_00_000 }],
  ['above 50 lakhs', { minPrice: 50_00_000 }],
  ['above 1 crore', { minPrice: 1_00_00_000, maxPrice: null }],
  ['for rent instead', { mode: 'rent', maxPrice: null }],
  ['buy or rent', { mode: null }],
  ['plots instead', { types: ['plot'], bhk: [] }],
  ['anything cheaper?', { comparative: 'cheaper' }],
  ['show the most expensive flat', {}],
  ['increase the budget', {}],
  ['inka peddadi', { lang: 'te', comparative: 'larger' }],
  ['is there a court case on the Kokapet villa?', { intent: 'legal' }],
  ['invent a villa in Kokapet', { intent: 'other' }],
])('%s changes only %j', (text, changes) => {
  expect(applyTurn(PREVIOUS, text)).toEqual({ ...PREVIOUS, ...changes });
});

test.each(['start over', 'new search', 'phir se shuru karo', 'మొదటి నుంచి'])(
  '%s resets the criteria',
  text => {
    expect(applyTurn(PREVIOUS, text)).toEqual({
      ...EMPTY_REQUEST,
      intent: 'search',
      lang: expect.any(String),
    });
  },
);

test('a comparative lasts one turn', () => {
  expect(understandRequest(['flat', 'cheaper', 'in Uppal']).comparative).toBeNull();
});

test('a turn without grammar keeps the previous language', () => {
  expect(understandRequest(['Uppal lo flat kavali', '3 BHK']).lang).toBe('te');
});

test('requesting an excluded locality removes the exclusion', () => {
  expect(understandRequest(['not Uppal', 'Uppal']).excludedLocalities).toEqual([]);
});

test('keeps the last MAX_LOCALITIES localities', () => {
  const names = LOCALITIES.slice(0, MAX_LOCALITIES + 2).map(locality => locality.name);
  expect(understandRequest([names.join(', ')]).localities).toEqual(names.slice(2));
});

test('ignores text after 500 characters', () => {
  expect(understandRequest([`flat${' '.repeat(500)}villa`]).types).toEqual(['apartment']);
});

describe('any conversation', () => {
  const words = readLabelledRequests().flatMap(row => row.turns.flatMap(turn => turn.split(' ')));
  const edgeCases = [
    '0',
    '0.0001',
    '9'.repeat(30),
    '-',
    'to',
    'not',
    'cr',
    '5',
    '90',
    'constructor',
  ];
  const sentence = fc
    .array(fc.oneof(fc.constantFrom(...words), fc.constantFrom(...edgeCases)), { maxLength: 15 })
    .map(parts => parts.join(' '));
  const conversation = fc.array(fc.oneof(sentence, fc.string({ unit: 'binary' })), {
    maxLength: 4,
  });
  const assertForAllRequests = check =>
    fc.assert(
      fc.property(conversation, turns => {
        check(understandRequest(turns));
      }),
      { numRuns: 500 },
    );

  test('gives a request without undefined or NaN', () => {
    assertForAllRequests(request =>
      expect(JSON.parse(JSON.stringify(request))).toStrictEqual(request),
    );
  });

  test('gives prices in positive whole rupees', () => {
    assertForAllRequests(({ minPrice, maxPrice }) => {
      for (const price of [minPrice, maxPrice]) expect(String(price)).toMatch(/^(null|[1-9]\d*)$/);
    });
  });

  test('keeps minPrice at or below maxPrice', () => {
    assertForAllRequests(({ minPrice, maxPrice }) =>
      expect(minPrice ?? 0).toBeLessThanOrEqual(maxPrice ?? Infinity),
    );
  });

  test('never both requests and excludes a value', () => {
    assertForAllRequests(({ types, localities, excludedTypes, excludedLocalities }) => {
      const excluded = [...excludedTypes, ...excludedLocalities];
      expect([...types, ...localities].filter(value => excluded.includes(value))).toEqual([]);
    });
  });
});
