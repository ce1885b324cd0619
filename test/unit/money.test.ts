import fc from 'fast-check';
import {
  formatRupees,
  groupDigits,
  inLakhsAndCrores,
  parsePrice,
  pricePerSqft,
  readPrice,
} from '../../domain/money';
import { anyText, retyped } from '../support/typedText';

const PRICES = [
  ['60L', 60_00_000],
  ['98.72 L', 98_72_000],
  ['1.2cr', 1_20_00_000],
  ['1.13 cr', 1_13_00_000],
  ['.5 cr', 50_00_000],
  ['rs 45 lacs', 45_00_000],
  ['Rs.45 lakhs', 45_00_000],
  ['rs. 27,50,000/-', 27_50_000],
  ['inr 1.5 cr', 1_50_00_000],
  ['25k', 25_000],
  ['₹60,00,000', 60_00_000],
  ['6,000,000', 60_00_000],
  ['60 00 000', 60_00_000],
  ['60, 00, 000', 60_00_000],
  ['25000.00', 25_000],
  ['45 lakh rupees only', 45_00_000],
  ['1 crore 20 lakh', 1_20_00_000],
  ['1cr20l', 1_20_00_000],
  ['1 Cr., 20 lakhs and 50 thousand', 1_20_50_000],
  ['25 thousand 500', 25_500],
  ['25000/month', 25_000],
  ['25k per month', 25_000],
  ['Rs 25,000/- p.m.', 25_000],
  ['६० लाख', 60_00_000],
  ['1.5 करो\u095c', 1_50_00_000],
  ['1.5 करोड\u093c रुपये', 1_50_00_000],
  ['25 हजार', 25_000],
  ['25 हज़ार प्रति माह', 25_000],
  ['౬౦ లక్షలు', 60_00_000],
  ['రూ. 2 కోట్లు', 2_00_00_000],
  ['2 కోట్ల 15 లక్షల రూపాయలు', 2_15_00_000],
  ['25 వేలు నెలకు', 25_000],
  ['Rupees sixty-three lakhs only', 63_00_000],
  ['one point two five crore', 1_25_00_000],
  ['two and a half lakhs', 2_50_000],
  ['a crore and a half', 1_50_00_000],
  ['half a crore', 50_00_000],
  ['one hundred and twenty lakhs', 1_20_00_000],
  ['तिरसठ लाख', 63_00_000],
  ['सवा दो करोड़', 2_25_00_000],
  ['पौने दो करोड़', 1_75_00_000],
  ['साढ़े अठारह हज़ार', 18_500],
  ['पाँच लाख पचास', 5_00_050],
  ['dedh crore', 1_50_00_000],
  ['dhai lakh rupaye', 2_50_000],
  ['pachchees hazaar', 25_000],
  ['డెబ్బైఐదు లక్షలు', 75_00_000],
  ['పాతికవేలు', 25_000],
  ['కోటిన్నర', 1_50_00_000],
  ['కోటింపావు', 1_25_00_000],
  ['రెండున్నర కోట్లు', 2_50_00_000],
  ['koti iravai lakshalu', 1_20_00_000],
  ['lakshannara', 1_50_000],
];
const rupees = fc.integer({ min: 1, max: 1e11 });

describe('reading a price', () => {
  test.each(PRICES)('%s is %d', (text, value) => {
    expect(readPrice(text)).toEqual({ value });
  });

  test.each(['1.5', '₹98.72', '2.0', '25.000', '1 crore 20', '2k5'])('%s needs a unit', text => {
    expect(readPrice(text)).toEqual({ problem: 'priceNeedsUnit' });
    expect(parsePrice(text)).toBeNull();
  });

  describe.each([
    ['nothing', ['', ' ', '₹', 'lakh', '0', '0 cr']],
    ['broken figures', ['1,5', '1,5 cr', '60,0000', '1,00,000,000', '0,500', '1.2.3', '1. 5 cr']],
    ['a doubtful stop', ['₹.5 cr', 'rs .5 cr', '1 cr .5 l']],
    ['ranges', ['50-60L', '80L - 1cr', '1cr-80L', '50 to 60 lakh', '50/60 L', '60L+']],
    ['two amounts', ['50 60 L', '2 25,000', '50L 60L', '80L 1cr', '1.5 cr 20 L', '1 cr 120 L']],
    ['two amounts in words', ['fifty-sixty lakh', 'दो तीन लाख', 'నలభై యాభై లక్షలు']],
    ['negatives', ['-60L', '₹-500', '−25k']],
    ['other notations', ['1e7', '0x10', '10³', '1½ cr', '$500', 'Infinity']],
    ['other things', ['3 bhk', '5000 per sft', '60L negotiable', '5 constructor']],
    ['too much', ['9'.repeat(17), `60L${' '.repeat(100)}`, '1,'.repeat(1e6)]],
  ])('refuses %s', (_kind, texts) => {
    test.each(texts.map(text => [text.slice(0, 20), text]))('%j', (_label, text) => {
      expect(readPrice(text)).toEqual({ problem: 'priceUnreadable' });
    });
  });

  test('digits, case and spacing make no difference', () => {
    const typed = fc
      .constantFrom(...PRICES)
      .chain(([text, value]) => fc.tuple(retyped(text), fc.constant(value)));
    fc.assert(
      fc.property(typed, ([text, value]) => {
        expect(parsePrice(text)).toBe(value);
      }),
    );
  });

  test('decimal crores equal crores and lakhs, to the rupee', () => {
    fc.assert(
      fc.property(fc.nat(999), fc.integer({ min: 1, max: 99 }), (crores, lakhs) => {
        const value = crores * 1e7 + lakhs * 1e5;
        expect(parsePrice(`${crores}.${String(lakhs).padStart(2, '0')} cr`)).toBe(value);
        expect(parsePrice(`${crores} crore ${lakhs} lakh`)).toBe(value);
      }),
    );
  });

  test('a range is never read as one price', () => {
    const price = fc.constantFrom(...PRICES.map(([text]) => text));
    fc.assert(
      fc.property(price, fc.constantFrom('-', ' – ', ' to ', ' or '), price, (from, link, to) => {
        expect(parsePrice(from + link + to)).toBeNull();
      }),
    );
  });

  test('any text gives whole rupees above zero, or nothing', () => {
    fc.assert(
      fc.property(anyText('0', '1', '250', '.', ',', ' ', '-', 'k', 'cr', '₹'), text => {
        const value = parsePrice(text);
        expect(value === null || (Number.isSafeInteger(value) && value > 0)).toBe(true);
      }),
    );
  });
});

describe('showing a price', () => {
  test.each([
    [0, '0'],
    [999, '999'],
    [1000, '1,000'],
    [6000000, '60,00,000'],
    [1076.391, '1,076.39'],
    [-125000, '-1,25,000'],
  ])('%d is grouped as %s', (amount, text) => {
    expect(groupDigits(amount)).toBe(text);
  });

  test('agrees with the en-IN locale and reads back', () => {
    fc.assert(
      fc.property(rupees, value => {
        expect(formatRupees(value)).toBe(`₹${value.toLocaleString('en-IN')}`);
        expect(parsePrice(formatRupees(value))).toBe(value);
        expect(parsePrice(value.toLocaleString('en-US'))).toBe(value);
      }),
    );
  });

  test.each([
    [25_000, '25,000', null],
    [99_999, '99,999', null],
    [1_00_000, '1', 'lakh'],
    [1_00_500, '1.01', 'lakh'],
    [60_00_000, '60', 'lakh'],
    [99_99_499, '99.99', 'lakh'],
    [99_99_999, '1', 'crore'],
    [1_25_00_000, '1.25', 'crore'],
    [1200_00_00_000, '1,200', 'crore'],
  ])('%d is %s %s', (value, figure, unit) => {
    expect(inLakhsAndCrores(value)).toEqual({ figure, unit });
  });

  test('the short form reads back within half a percent', () => {
    fc.assert(
      fc.property(fc.oneof(rupees, fc.integer({ min: 1, max: 2e7 })), value => {
        const { figure, unit } = inLakhsAndCrores(value);
        expect(Math.abs(parsePrice(`${figure} ${unit ?? ''}`) - value)).toBeLessThan(value / 200);
      }),
    );
  });

  test.each([
    [60_00_000, 1200, 5000],
    [25_000, 1200, 21],
    [25_000, 1650, 15],
  ])('%d over %d sq ft is %d', (price, area, rate) => {
    expect(pricePerSqft(price, area)).toBe(rate);
  });
});
