import fc from 'fast-check';
import { parseArea, readArea } from '../../domain/area';
import { groupDigits } from '../../domain/money';
import { anyText, retyped } from '../support/typedText';

const AREAS = [
  [1200, ['1200', '1200 sft', '1,200 sq. Ft', '1200sqft', '1200 sq-ft', '1200 square feet']],
  [1200, ['1200 ft²', '१२०० वर्ग फुट', '1200 स्क्वायर फ़ीट', '౧౨౦౦ చదరపు అడుగులు', '1200 చ.అ.']],
  [1503, ['167sq yd']],
  [2142, ['238 sq. Yards']],
  [1800, ['200 sqyrds', '200 syd', '200 yards', '200 gaj', '200 वर्ग गज़', '200 గజాలు']],
  [1076.39, ['100 sq m', '100 sq.mtrs', '100 m²', '100m2', '100 वर्ग मीटर', '100 చ.మీ.']],
  [10.76, ['1 square metre']],
  [1306.8, ['3 cents', '3 सेंट', '3 సెంట్లు']],
  [2178, ['2 guntas', '2 gunthas', '2 गुंठा', '2 గుంటలు']],
  [108_900, ['2.5 acres', '2.5 एकड़', '2.5 ఎకరాలు']],
  [54_450, ['1 acre 10 guntas', '1 ac. and 10 gts', '1 acre 25 cents', '1 ఎకరం 10 గుంటలు']],
].flatMap(([value, texts]) => texts.map(text => [text, value]));

test.each(AREAS)('%s is %d sq ft', (text, value) => {
  expect(readArea(text)).toEqual({ value });
});

test.each(['30 ankanams', '2 Bigha', '२ बीघा', '30 అంకణాలు', '1 acre 2 bighas'])(
  '%s is not converted',
  text => {
    expect(readArea(text)).toEqual({ problem: 'areaRegionalUnit' });
    expect(parseArea(text)).toBeNull();
  },
);

test.each([
  '',
  'sft',
  '0',
  '0.001',
  '-1200',
  '12,00',
  '1200-1500 sft',
  '30x40',
  '60L',
  '100 m',
  '1200²',
  '1 acre 10',
  '1 acre 45 guntas',
  '200 sq yd 1800 sft',
])('%j is unreadable', text => {
  expect(readArea(text)).toEqual({ problem: 'areaUnreadable' });
});

test('overlong text is refused', () => {
  expect(readArea(`1200${' '.repeat(1e6)}`)).toEqual({ problem: 'areaUnreadable' });
});

test('digits, case and spacing make no difference', () => {
  const typed = fc
    .constantFrom(...AREAS)
    .chain(([text, value]) => fc.tuple(retyped(text), fc.constant(value)));
  fc.assert(
    fc.property(typed, ([text, value]) => {
      expect(parseArea(text)).toBe(value);
    }),
  );
});

test('an area reads back as it is shown', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e8 }), hundredths => {
      expect(parseArea(`${groupDigits(hundredths / 100)} sq ft`)).toBe(hundredths / 100);
    }),
  );
});

test('any text gives an area above zero with two decimals at most, or nothing', () => {
  fc.assert(
    fc.property(anyText('0', '1', '375', '.', ',', ' ', '-', 'sqm', 'cent'), text => {
      const value = parseArea(text);
      expect(value === null || (value > 0 && Number(value.toFixed(2)) === value)).toBe(true);
    }),
  );
});
