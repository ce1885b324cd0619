import { budgetSchema } from '../../domain/search/budget';

test.each([
  ['', '', null, null],
  ['0', '50L', null, 50_00_000],
  ['rs. 27,50,000/-', 'inr 1.13 cr', 27_50_000, 1_13_00_000],
  ['౧౫k', '२५,०००', 15_000, 25_000],
  ['60 lacs', '60 Lakh', 60_00_000, 60_00_000],
])('reads "%s" to "%s"', (min, max, minPrice, maxPrice) => {
  expect(budgetSchema.validateSync({ minPrice: min, maxPrice: max })).toEqual({
    minPrice,
    maxPrice,
  });
});

test.each([
  ['80L', '50L', 'budgetOrder'],
  ['50', '80L', 'priceNeedsUnit'],
  ['', '1.5', 'priceNeedsUnit'],
  ['cheap', '', 'priceUnreadable'],
])('explains "%s" to "%s"', (minPrice, maxPrice, problem) => {
  expect(() => budgetSchema.validateSync({ minPrice, maxPrice })).toThrow(problem);
});
