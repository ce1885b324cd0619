import type { ListingDetails } from '../listing/details';
import { getQuantile } from '../statistics';

export const MIN_COMPARABLES = 5;
/** A rate more than this many times the median, or less than its inverse, is an outlier. */
const OUTLIER_RATIO = 1.6;

export type MarketSegment = Pick<ListingDetails, 'mode' | 'type' | 'locality'>;

/** `marketRates/{key}`: the asking price per sq ft of each live listing in one segment, by listing id. */
export interface MarketRates {
  key: string;
  rates: Record<string, number>;
}

export interface RateSummary {
  rates: number[];
  /** The quartiles, between which half of the rates lie. */
  low: number;
  high: number;
  median: number;
}

export const getMarketKey = ({ mode, type, locality }: MarketSegment): string =>
  `${mode}_${type}_${encodeURIComponent(locality)}`;

/** Not rounded, because rents differ by less than a rupee a square foot. */
export const getExactRate = ({
  price,
  areaSqft,
}: Pick<ListingDetails, 'price' | 'areaSqft'>): number => price / areaSqft;

/** The rates of every listing but `excludedId`, or null if they are too few to say anything. */
export function summarizeRates(
  market: MarketRates | null | undefined,
  excludedId: string,
): RateSummary | null {
  const rates = Object.entries(market?.rates ?? {})
    .filter(([id]) => id !== excludedId)
    .map(([, rate]) => rate);
  if (rates.length < MIN_COMPARABLES) return null;
  return {
    rates,
    low: getQuantile(rates, 0.25),
    median: getQuantile(rates, 0.5),
    high: getQuantile(rates, 0.75),
  };
}

export function classifyRate(
  rate: number,
  { low, high }: RateSummary,
): 'below' | 'within' | 'above' {
  if (rate < low) return 'below';
  return rate > high ? 'above' : 'within';
}

export const isOutlierRate = (rate: number, { median }: RateSummary): boolean =>
  Math.max(rate / median, median / rate) > OUTLIER_RATIO;
