import { area } from '@turf/area';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import type { Feature, FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import type { Point } from '../geo';
import {
  BUFFER_M,
  LARGE_LAKE_SQM,
  NEAR_WATER_M,
  WATER_ZONES,
  type WaterResult,
  type WaterZone,
} from './screening';

export type WaterFeature = Feature<Polygon | MultiPolygon>;
export type WaterLayer = FeatureCollection<Polygon | MultiPolygon>;
type Position = [lng: number, lat: number];

export interface WaterMatch extends WaterResult {
  feature: WaterFeature | null;
}

export interface WaterIndex {
  screen(point: Point): WaterMatch;
  /** Whether `point` is within the layer's `bbox`, or its extent if it has none. */
  coversPoint(point: Point): boolean;
}

const NO_MATCH: WaterMatch = {
  zone: 'none-mapped',
  distanceM: null,
  bufferM: null,
  name: null,
  feature: null,
};

export const listRings = ({ geometry }: WaterFeature): Position[][] =>
  (geometry.type === 'Polygon'
    ? geometry.coordinates
    : geometry.coordinates.flat()) as Position[][];

function getBufferWidth(feature: WaterFeature): number {
  if (String(feature.properties?.kind).trim().toLowerCase() === 'river') return BUFFER_M.river;
  return area(feature) >= LARGE_LAKE_SQM ? BUFFER_M.largeLake : BUFFER_M.smallLake;
}

function measureDistance(ruler: CheapRuler, position: Position, feature: WaterFeature): number {
  if (booleanPointInPolygon(position, feature.geometry)) return 0;
  return Math.min(
    ...listRings(feature).map(ring =>
      ruler.distance(position, ruler.pointOnLine(ring, position).point),
    ),
  );
}

function classifyDistance(distanceM: number, bufferM: number): WaterZone {
  if (distanceM === 0) return 'inside';
  if (distanceM <= bufferM) return 'buffer';
  return distanceM <= NEAR_WATER_M ? 'near' : 'none-mapped';
}

export function createWaterIndex(layer: WaterLayer): WaterIndex {
  // Flatbush refuses an empty index.
  if (layer.features.length === 0) return { screen: () => NO_MATCH, coversPoint: () => false };

  const bodies = layer.features.map(feature => ({
    feature,
    bufferM: getBufferWidth(feature),
    name: feature.properties?.name ?? null,
  }));
  const boxIndex = new Flatbush(bodies.length);
  for (const { feature } of bodies) {
    const [west, south, east, north] = bbox(feature, { recompute: true });
    boxIndex.add(west, south, east, north);
  }
  boxIndex.finish();
  const [minLng, minLat, maxLng, maxLat] = bbox(layer);

  return {
    coversPoint: ({ lat, lng }) => lng >= minLng && lng <= maxLng && lat >= minLat && lat <= maxLat,
    screen({ lat, lng }) {
      const ruler = new CheapRuler(lat, 'meters');
      const [mostSevere] = boxIndex
        .search(...ruler.bufferPoint([lng, lat], NEAR_WATER_M))
        .flatMap(index => bodies[index] ?? [])
        .map(body => {
          const distanceM = measureDistance(ruler, [lng, lat], body.feature);
          return { ...body, distanceM, zone: classifyDistance(distanceM, body.bufferM) };
        })
        .filter(({ zone }) => zone !== 'none-mapped')
        .sort(
          (a, b) =>
            WATER_ZONES.indexOf(a.zone) - WATER_ZONES.indexOf(b.zone) || a.distanceM - b.distanceM,
        );
      return mostSevere ?? NO_MATCH;
    },
  };
}
