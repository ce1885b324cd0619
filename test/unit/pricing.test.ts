import { computeLoan, listUpfrontCosts } from '../../domain/pricing/costs';
import { summarizeRates } from '../../domain/pricing/marketRates';
import { appendApprovedPrice, getPriceDrop } from '../../domain/pricing/priceHistory';

const createMarket = (...rates) => ({ rates: Object.fromEntries(rates.entries()) });
const FLAT = {
  mode: 'sale',
  type: 'apartment',
  isNewLaunch: false,
  price: 60_00_000,
  deposit: null,
};

test('₹40 lakh at 8.5% over 20 years is ₹34,713 a month', () => {
  expect(
    computeLoan(50_00_000, { downPaymentPercent: 20, annualRatePercent: 8.5, years: 20 }),
  ).toEqual({ principal: 40_00_000, emi: 34_713 });
});

test.each([
  ['a resale', {}, { price: 60_00_000, registration: 4_50_000 }],
  ['a launch', { isNewLaunch: true }, { price: 60_00_000, registration: 4_50_000, gst: 3_00_000 }],
  [
    'a launch of plots',
    { isNewLaunch: true, type: 'plot' },
    { price: 60_00_000, registration: 4_50_000 },
  ],
  [
    'a rental',
    { mode: 'rent', price: 25_000, deposit: 50_000 },
    { firstRent: 25_000, deposit: 50_000 },
  ],
])('the upfront costs of %s', (_, change, expected) => {
  expect(
    Object.fromEntries(
      listUpfrontCosts({ ...FLAT, ...change }).map(({ kind, amount }) => [kind, amount]),
    ),
  ).toEqual(expected);
});

test('five comparables give their quartiles', () => {
  expect(summarizeRates(createMarket(50, 10, 40, 20, 30), 'other')).toMatchObject({
    low: 20,
    median: 30,
    high: 40,
  });
});

test('a listing is not one of its own five comparables', () => {
  expect(summarizeRates(createMarket(50, 10, 40, 20, 30), '0')).toBeNull();
});

test('a change from sale to rent is not a price drop', () => {
  expect(getPriceDrop(appendApprovedPrice([FLAT], { mode: 'rent', price: 25_000 }))).toBe(0);
});
