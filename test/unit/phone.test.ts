import fc from 'fast-check';
import { formatMobile, parseMobile } from '../../domain/phone';
import { anyText, retyped } from '../support/typedText';

test.each([
  '9876543210',
  '98765 43210',
  '98765-43210',
  '(987) 654.3210',
  '09876543210',
  '919876543210',
  '+91 98765–43210',
  '(+91) 9876543210',
  '+91 (0) 98765 43210',
  '0091 9876543210',
  '९८७६५४३२१०',
  '౯౮౭౬౫౪౩౨౧౦',
  '\u202a+91 98765 43210\u202c',
])('reads %s', text => {
  expect(parseMobile(text)).toEqual({ value: '+919876543210' });
});

test('a number that itself starts with 91 keeps it', () => {
  expect(parseMobile('9198765432')).toEqual({ value: '+919198765432' });
});

test.each([
  '',
  '987654321',
  '98765432101',
  '040 2345 6789',
  '080 2345 6789',
  '1800 425 1234',
  'call 9876543210',
  '9876543210 ext 2',
  '9876543210, 9876543211',
  '98765+43210',
])('refuses %j', text => {
  expect(parseMobile(text)).toEqual({ problem: 'phoneInvalid' });
});

test('overlong text is refused', () => {
  expect(parseMobile(`9876543210${' '.repeat(1e6)}`)).toEqual({ problem: 'phoneInvalid' });
});

test('a foreign mobile is read only where its country is allowed', () => {
  expect(parseMobile('+971 50 123 4567')).toEqual({ problem: 'phoneNotIndian' });
  expect(parseMobile('00971 50 123 4567', ['IN', 'AE'])).toEqual({ value: '+971501234567' });
});

test.each([
  ['+919876543210', '+91 98765 43210'],
  ['+917397543210', '+91 73975 43210'],
  ['+971501234567', '+971 50 123 4567'],
  ['', ''],
])('%j is shown as %j', (e164, shown) => {
  expect(formatMobile(e164)).toBe(shown);
});

test('a number reads back as it is shown, with any prefix, digits and spacing', () => {
  const prefixes = fc.constantFrom('', '0', '91', '+91', '0091');
  fc.assert(
    fc.property(fc.stringMatching(/^\+919\d{9}$/), prefixes, fc.gen(), (value, prefix, draw) => {
      const typed = draw(retyped, formatMobile(value).replace('+91', prefix));
      expect(parseMobile(typed)).toEqual({ value });
    }),
  );
});

test('any text gives an Indian mobile or a problem', () => {
  fc.assert(
    fc.property(anyText('+', '91', '0', '98765', '43210', ' ', '(', 'x'), text => {
      const { value, problem } = parseMobile(text);
      expect(value ?? problem).toMatch(/^(\+91[6-9]\d{9}|phoneInvalid|phoneNotIndian)$/);
    }),
  );
});
