import { object, ref } from 'yup';
import { problem, typedNumberField } from '../fields';
import { MAX_PRICE } from '../listing/details';
import { readPrice } from '../money';

/** Nothing is let for less, so "50" must be short for lakh or thousand, and we cannot tell which. */
export const MIN_BUDGET = 1000;

const bound = typedNumberField(text => (/^\s*0+\s*$/.test(text) ? { value: 0 } : readPrice(text)))
  .transform((rupees: number | null) => (rupees === 0 ? null : rupees))
  .test('unit', problem('priceNeedsUnit'), rupees => rupees === null || rupees >= MIN_BUDGET)
  .max(MAX_PRICE, problem('priceRange'));

/** Blank or zero means no bound. */
export const budgetSchema = object({
  minPrice: bound,
  maxPrice: bound.when('minPrice', ([minPrice], schema) =>
    minPrice ? schema.min(ref('minPrice'), problem('budgetOrder')) : schema,
  ),
});
