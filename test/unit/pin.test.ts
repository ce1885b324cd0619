import fc from 'fast-check';
import { formatPin, parsePin } from '../../domain/pin';

test.each([
  '17.4625, 78.3575',
  ' (17.4625,78.3575) ',
  '17.4625 78.3575',
  '78.3575, 17.4625',
  '17.4625° N, 78.3575° E',
  'Lat: 17.4625; Long: 78.3575',
  `17°27'45.0"N 78°21'27.0"E`,
  '17°27’45” 78°21’27”',
  '౧౭.౪౬౨౫, ७८.३५७५',
  'geo:17.4625,78.3575?z=17',
  'https://maps.example/?q=17.4625%2C78.3575&z=3',
  'https://maps.example/place/Flat+12/@17.1,78.1,17z/data=!8m2!3d17.4625!4d78.3575',
])('reads %s', text => expect(parsePin(text)).toEqual({ lat: 17.4625, lng: 78.3575 }));

test.each([
  '',
  'Kondapur',
  '17.4625',
  '17, 78',
  '17,4625 78,3575',
  '17.1 78.1 5.5',
  '95.1, 97.2',
  'https://maps.example/Ab3x9',
])('refuses "%s"', text => expect(parsePin(text)).toBeNull());

test('reads back any pin in India that it wrote', () => {
  const degrees = (min, max) =>
    fc.integer({ min: min * 1e6, max: max * 1e6 }).map(micro => micro / 1e6);
  fc.assert(
    fc.property(fc.record({ lat: degrees(6, 38), lng: degrees(68, 98) }), pin => {
      expect(parsePin(formatPin(pin))).toEqual(pin);
    }),
  );
});
