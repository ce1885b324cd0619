import fc from 'fast-check';
import { distanceKm } from '../../domain/geo';
import {
  LOCALITIES,
  localityByName,
  localityLabel,
  nearestLocalities,
} from '../../domain/localities/localities';

const HUSSAIN_SAGAR = { lat: 17.424, lng: 78.474 };

test('lists 480 or more places, each under its own name', () => {
  expect(LOCALITIES.length).toBeGreaterThanOrEqual(480);
  expect(LOCALITIES.filter(place => localityByName(place.name) !== place)).toEqual([]);
});

test('every place has its own point within 90 km of the city', () => {
  expect(LOCALITIES.filter(place => distanceKm(place, HUSSAIN_SAGAR) > 90)).toEqual([]);
  expect(LOCALITIES.filter(place => nearestLocalities(place, 1)[0] !== place)).toEqual([]);
});

test.each([
  ['name', /^[A-Z][A-Za-z ]+$/],
  ['hi', /^[\p{Script=Devanagari} ]+$/u],
  ['te', /^[\p{Script=Telugu} \u200c]+$/u],
] as const)('every %s is in its own script', (field, script) => {
  expect(LOCALITIES.filter(place => !script.test(place[field]))).toEqual([]);
});

test.each(['kondapur', 'KPHB', 'constructor', ''])('%j is not a stored key', name => {
  expect(localityByName(name)).toBeUndefined();
});

test('labels a place in each language, and an unknown one as it was stored', () => {
  expect(localityLabel('Kondapur', 'en')).toBe('Kondapur');
  expect(localityLabel('Kondapur', 'hi')).toBe('कोंडापुर');
  expect(localityLabel('Kondapur', 'te')).toBe('కొండాపూర్');
  expect(localityLabel('Future City', 'te')).toBe('Future City');
});

test('the nearest places come in order, and none left out is nearer', () => {
  const inTheCity = fc.record({
    lat: fc.double({ min: 17.2, max: 17.6, noNaN: true }),
    lng: fc.double({ min: 78.2, max: 78.7, noNaN: true }),
  });
  fc.assert(
    fc.property(inTheCity, fc.nat(20), (point, count) => {
      const nearest = nearestLocalities(point, count);
      const kms = nearest.map(place => distanceKm(point, place));
      const rest = LOCALITIES.filter(place => !nearest.includes(place));
      expect(nearest).toHaveLength(count);
      expect(kms).toEqual([...kms].sort((a, b) => a - b));
      expect(rest.filter(place => distanceKm(point, place) < Math.max(...kms))).toEqual([]);
    }),
  );
});
