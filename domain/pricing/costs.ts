import type { ListingDetails } from '../listing/details';

/** Stamp duty, transfer duty and the registration fee in Telangana. Some sources say 6. */
export const REGISTRATION_PERCENT = 7.5;
/** On homes under construction. */
export const GST_PERCENT = 5;

export interface CostLine {
  kind: 'price' | 'registration' | 'gst' | 'firstRent' | 'deposit';
  amount: number;
}

export interface LoanTerms {
  downPaymentPercent: number;
  annualRatePercent: number;
  years: number;
}

const getPercentage = (amount: number, percent: number): number =>
  Math.round((amount * percent) / 100);

/** What buying costs or, for a rental, moving in. */
export function listUpfrontCosts({
  mode,
  type,
  isNewLaunch,
  price,
  deposit,
}: Pick<ListingDetails, 'mode' | 'type' | 'isNewLaunch' | 'price' | 'deposit'>): CostLine[] {
  const isUnderConstruction = isNewLaunch && type !== 'plot';
  const lines: CostLine[] =
    mode === 'rent'
      ? [
          { kind: 'firstRent', amount: price },
          { kind: 'deposit', amount: deposit ?? 0 },
        ]
      : [
          { kind: 'price', amount: price },
          { kind: 'registration', amount: getPercentage(price, REGISTRATION_PERCENT) },
          { kind: 'gst', amount: isUnderConstruction ? getPercentage(price, GST_PERCENT) : 0 },
        ];
  return lines.filter(({ amount }) => amount > 0);
}

/** `annualRatePercent` must be above zero. */
export function computeLoan(
  price: number,
  { downPaymentPercent, annualRatePercent, years }: LoanTerms,
): { principal: number; emi: number } {
  const principal = price - getPercentage(price, downPaymentPercent);
  const monthlyRate = annualRatePercent / 100 / 12;
  return {
    principal,
    emi: Math.round((principal * monthlyRate) / (1 - (1 + monthlyRate) ** (-12 * years))),
  };
}
