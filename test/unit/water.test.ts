import fc from 'fast-check';
import {
  createCityLayer,
  createLakeNear,
  createLakeRing,
} from '../../dev/seed/catalogue/sampleLakes';
import { parseWaterLayer } from '../../domain/water/parseWaterLayer';
import { NEAR_WATER_M } from '../../domain/water/screening';
import { createWaterIndex } from '../../domain/water/waterIndex';
import { createRandomLayer, scanForDistance } from '../support/waterLayers';

const PIN = { lat: 17.4, lng: 78.4 };
const createLake = (distanceM, radiusM, name = 'Lake') =>
  createLakeNear(PIN, distanceM, radiusM, name);
const screenAgainst = (...features) => createWaterIndex(createCityLayer(features)).screen(PIN);
const createFeature = (type, coordinates) => ({
  type: 'Feature',
  properties: { name: 'Lake' },
  geometry: { type, coordinates },
});

test.each([
  [-5, 50, 'inside'],
  [8, 50, 'buffer'],
  [10, 50, 'near'],
  [29, 300, 'buffer'],
  [31, 300, 'near'],
  [199, 300, 'near'],
  [201, 300, 'none-mapped'],
])('a pin %i m from a lake of radius %i m is %s', (distanceM, radiusM, expected) => {
  expect(screenAgainst(createLake(distanceM, radiusM)).zone).toBe(expected);
});

test('a river has a 50 m buffer, whatever its area', () => {
  expect(screenAgainst({ ...createLake(49, 20), properties: { kind: ' River' } }).zone).toBe(
    'buffer',
  );
});

test('a farther lake with a wider buffer decides the zone', () => {
  expect(screenAgainst(createLake(12, 20, 'Pond'), createLake(25, 300, 'Tank'))).toMatchObject({
    zone: 'buffer',
    name: 'Tank',
  });
});

test('a pin on an island is not inside', () => {
  expect(
    screenAgainst(createFeature('Polygon', [createLakeRing(PIN, 900), createLakeRing(PIN, 100)]))
      .zone,
  ).toBe('near');
});

test('every part of a multipolygon counts', () => {
  const parts = [createLake(5000, 50), createLake(5, 50)].map(lake => lake.geometry.coordinates);
  expect(screenAgainst(createFeature('MultiPolygon', parts)).zone).toBe('buffer');
});

test('the distance agrees with a brute-force scan within 1 m', () => {
  const offset = fc.integer({ min: -200, max: 200 }).map(value => value / 100_000);
  fc.assert(
    fc.property(fc.string(), offset, offset, (seed, latOffset, lngOffset) => {
      const { layer, pins } = createRandomLayer(8, 1, seed);
      const pin = { lat: pins[0].lat + latOffset, lng: pins[0].lng + lngOffset };
      const distanceM = createWaterIndex(layer).screen(pin).distanceM ?? NEAR_WATER_M;
      expect(
        Math.abs(distanceM - Math.min(scanForDistance(layer, pin), NEAR_WATER_M)),
      ).toBeLessThanOrEqual(1);
    }),
  );
});

const RING = createLakeRing(PIN, 50);

test.each([
  [createFeature('LineString', RING), 'its geometry is LineString'],
  [createFeature('Polygon', []), 'a polygon has no rings'],
  [createFeature('Polygon', [RING.slice(1)]), 'a ring does not end at its first position'],
  [
    createFeature('Polygon', [Array(4).fill([17.4, 78.4])]),
    '[17.4,78.4] is not a [longitude, latitude]',
  ],
])('parseWaterLayer names an invalid feature (%#)', (feature, expected) => {
  expect(() => parseWaterLayer(createCityLayer([createLake(5, 50), feature]))).toThrow(
    `Feature 2 ("Lake"): ${expected}`,
  );
});
