import fc from 'fast-check';
import { findContactDetails } from '../../domain/contactDetails';
import { groupDigits } from '../../domain/money';
import { retyped } from '../support/typedText';

test.each([
  'Call 9000000002',
  'call9000000002now',
  'Ph:+91-90000-00002',
  '0091 90000 00002',
  '090000 00002',
  '(900) 000-0002',
  '9 0 0 0 0 0 0 0 0 2',
  '90000.00002',
  '90000–00002',
  '90000_00002',
  '9000000002/9000000003',
  'Flat 302 9000000002',
  '500032, 90000 00002',
  'Rent 65000-70000, call 90000 00002',
  '040-2000 0002',
  '(040) 20000002',
  '+91 40 2000 0002',
  'फ़ोन ९०००० ००००२',
])('%j holds a phone number', text => {
  expect(findContactDetails(text)).toBe('hasPhoneNumber');
});

test.each([
  'See https://homes.example/flat',
  'WWW.HOMES.EXAMPLE',
  'example.com',
  'EXAMPLE.COM',
  'Example.Com',
  'example.co.in/flat',
  'wa.me/seller',
  'write to seller@homes.example',
])('%j holds a link', text => {
  expect(findContactDetails(text)).toBe('hasLink');
});

test.each([
  '₹60,00,000 for 1,200 sq ft',
  'Price 7500000. 950 sq ft',
  'Rs 8500000 (900 sft)',
  '7500000 - 200 sq yds',
  '6500000 850 sft',
  'Rs. 850000 1200 sqft',
  'Rent 65000-70000',
  'Rent 62500 - 67500',
  'Deposit 90000 30000 rent',
  'Sizes 650 850 1050 sq ft',
  '750-950-1200 sft',
  'Road No. 7, Hyderabad 500034',
  'Plot 7012 - 500032',
  'H.No. 8-2-293/82/A/1107',
  'H.No 8-2-293-82-110',
  'Door no. 6-3-1109-1 (402)',
  'Sy. No. 612 613 6140',
  'Survey numbers 78/1, 78/2, 79 and 80',
  'RERA P99900000001',
  'RERA P09900001234',
  'TS RERA No. P 09900001234',
  'Agent A09900000123',
  'Possession 7-12-2028. 300 flats',
  '17.4400812, 78.34891234',
  'Has a lift.In the lane behind the school',
  'east facing.in a gated community',
  'near metro.site visits daily',
  '1200 sq.ft.in Kondapur',
  '2BHK@45.lakhs',
  'Flats@5500.Per sft',
])('%j holds neither', text => {
  expect(findContactDetails(text)).toBeNull();
});

test('a mobile number is found however it is grouped and typed', () => {
  const typed = fc
    .record({
      prefix: fc.constantFrom('', '0', '+91', '+91 ', '91-'),
      digits: fc.stringMatching(/^[6-9]\d{8}[1-9]$/),
      gap: fc.constantFrom('', ' ', '-', '.', ' - '),
      group: fc.integer({ min: 1, max: 5 }),
    })
    .chain(({ prefix, digits, gap, group }) => {
      const groups = digits.match(new RegExp(`.{1,${group}}`, 'g'));
      return retyped(`Call ${prefix}${groups.join(gap)} after six`);
    });
  fc.assert(
    fc.property(typed, text => {
      expect(findContactDetails(text)).toBe('hasPhoneNumber');
    }),
  );
});

test("a listing's own figures raise no alarm, in any order", () => {
  const whole = (min, max) => fc.integer({ min, max });
  const figure = fc.oneof(
    whole(5, 9999).map(count => `₹${groupDigits(count * 1000)}`),
    whole(5, 9999).map(count => `Rs ${count * 1000}`),
    whole(300, 9999).map(area => `${area} sq ft`),
    whole(100, 999).map(area => `${area} sq yds`),
    whole(500_001, 502_355).map(String),
    fc.tuple(whole(1, 999), whole(1, 99)).map(parts => `Sy. No. ${parts.join('/')}`),
    fc.stringMatching(/^P0\d{10}$/),
  );
  const gap = fc.constantFrom(' ', ', ', '. ', ' - ', '\n');
  fc.assert(
    fc.property(fc.array(figure, { minLength: 4 }), gap, (figures, between) => {
      expect(findContactDetails(figures.join(between))).toBeNull();
    }),
  );
});
