import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import { createCityLayer, createLakeNear } from '../../dev/seed/catalogue/sampleLakes';
import { createChance } from '../../dev/seed/pictures/chance';

/** `lakeCount` invented lakes, and for each of the first `pinCount` a pin in or near it. */
export function createRandomLayer(lakeCount, pinCount, seed = 'lakes') {
  const chance = createChance(seed);
  const pins = Array.from({ length: lakeCount }, () => ({
    lat: chance.between(17.2, 17.6),
    lng: chance.between(78.2, 78.7),
  }));
  const lakes = pins.map(pin =>
    createLakeNear(pin, chance.between(-40, 260), chance.between(20, 400), 'Lake'),
  );
  return { layer: createCityLayer(lakes), pins: pins.slice(0, pinCount) };
}

/** The brute-force distance in metres to the nearest outline, or zero inside one. */
export const scanForDistance = ({ features }, { lat, lng }) =>
  Math.max(
    0,
    Math.min(
      ...features.map(feature => pointToPolygonDistance([lng, lat], feature, { units: 'meters' })),
    ),
  );
