import fc from 'fast-check';
import { distanceKm } from '../../domain/geo';

const point = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test.each([
  ['a degree of latitude', { lat: 17, lng: 78 }, { lat: 18, lng: 78 }, 111.2],
  ['a degree of longitude at 60° north', { lat: 60, lng: 78 }, { lat: 60, lng: 79 }, 55.6],
  ['across the date line', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111.2],
  ['to the far side of the earth', { lat: 17.4, lng: 78.5 }, { lat: -17.4, lng: -101.5 }, 20015.1],
])('measures %s', (_, a, b, km) => {
  expect(distanceKm(a, b)).toBeCloseTo(km, 1);
});

test('is zero to itself, the same both ways, and never longer than a detour', () => {
  fc.assert(
    fc.property(point, point, point, (a, b, via) => {
      expect(distanceKm(a, a)).toBe(0);
      expect(distanceKm(a, b)).toBeCloseTo(distanceKm(b, a), 3);
      expect(distanceKm(a, b)).toBeLessThan(distanceKm(a, via) + distanceKm(via, b) + 0.001);
    }),
  );
});
