import { MODES, PROPERTY_TYPES } from '../../../domain/listing/details';
import { formatRupees, groupDigits, pricePerSqft } from '../../../domain/money';
import type { TableReading } from './readListings';

const MAX_EXAMPLE_LENGTH = 40;

const counted = (count: number, text: string): string =>
  `${groupDigits(count).padStart(8)}  ${text}`;

/** The median rate shows at a glance whether prices and areas were read in the right units. */
function describeAccepted({ listings }: TableReading): string[] {
  return MODES.flatMap(mode =>
    PROPERTY_TYPES.flatMap(type => {
      const rates = listings
        .filter(({ details }) => details.mode === mode && details.type === type)
        .map(({ details }) => pricePerSqft(details.price, details.areaSqft))
        .sort((a, b) => a - b);
      const median = rates[Math.floor(rates.length / 2)];
      if (median === undefined) return [];
      return counted(rates.length, `${type} for ${mode}, median ${formatRupees(median)}/sq ft`);
    }),
  );
}

function describeRefused({ refusals }: TableReading): string[] {
  const tallies = new Map<string, { count: number; text: string }>();
  for (const { reason, line, value } of refusals) {
    const example = value ? `: ${JSON.stringify(value.slice(0, MAX_EXAMPLE_LENGTH))}` : '';
    const text = `${reason} (first at line ${line}${example})`;
    const tally = tallies.get(reason) ?? { count: 0, text };
    tallies.set(reason, { ...tally, count: tally.count + 1 });
  }
  return [...tallies.values()]
    .sort((a, b) => b.count - a.count)
    .map(({ count, text }) => counted(count, text));
}

export function describeReading(reading: TableReading): string {
  return [
    `Accepted rows: ${groupDigits(reading.listings.length)}`,
    ...describeAccepted(reading),
    `Refused rows: ${groupDigits(reading.refusals.length)}`,
    ...describeRefused(reading),
  ].join('\n');
}
