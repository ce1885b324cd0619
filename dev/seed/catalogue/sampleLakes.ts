import CheapRuler from 'cheap-ruler';
import type { Point } from '../../../domain/geo';
import type { WaterFeature, WaterLayer } from '../../../domain/water/waterIndex';
import type { ListingPlan } from '../plant/listingPlan';

export const SAMPLE_WATER_SOURCE = { source: 'Invented sample lakes', sourceDate: '2027-01-01' };

const VERTEX_COUNT = 48;

/** An irregular closed ring whose westernmost vertex is `radiusM` from `centre`. */
export function createLakeRing({ lat, lng }: Point, radiusM: number): [number, number][] {
  const ruler = new CheapRuler(lat, 'meters');
  return Array.from({ length: VERTEX_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % VERTEX_COUNT)) / VERTEX_COUNT;
    const radius = radiusM * (0.88 + 0.08 * Math.cos(3 * angle) + 0.04 * Math.cos(7 * angle));
    return ruler.offset([lng, lat], -radius * Math.cos(angle), radius * Math.sin(angle));
  });
}

/** A lake whose shore is `distanceM` east of `pin`. */
export function createLakeNear(
  pin: Point,
  distanceM: number,
  radiusM: number,
  name: string,
): WaterFeature {
  const [lng, lat] = new CheapRuler(pin.lat, 'meters').offset(
    [pin.lng, pin.lat],
    distanceM + radiusM,
    0,
  );
  return {
    type: 'Feature',
    properties: { name, kind: 'lake' },
    geometry: { type: 'Polygon', coordinates: [createLakeRing({ lat, lng }, radiusM)] },
  };
}

export const createCityLayer = (features: WaterFeature[]): WaterLayer => ({
  type: 'FeatureCollection',
  bbox: [78, 17, 79, 18],
  features,
});

const LAKE_NAMES = ['Mallela Cheruvu', 'Vennela Kunta', 'Sampangi Cheruvu', 'Jaji Kunta'];

/** One lake near each of the newest pinned listings, so that the first screens show a drawing. */
export function createSampleLakes(plans: ListingPlan[]): WaterLayer {
  const pins = plans.flatMap(({ details }) => details.pin ?? []).reverse();
  return createCityLayer(
    LAKE_NAMES.flatMap((name, index) =>
      pins[index] ? createLakeNear(pins[index], 60 + 30 * index, index % 2 ? 90 : 240, name) : [],
    ),
  );
}
