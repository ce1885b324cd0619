import { inGroups } from '../lists';
import type { WaterFeature, WaterLayer } from './waterIndex';

/** A position outside this box has its axes swapped, or is not in degrees. */
const INDIA = { minLng: 68, maxLng: 98, minLat: 6, maxLat: 38 };

function isInIndia(position: unknown): boolean {
  if (!Array.isArray(position) || !position.every(Number.isFinite)) return false;
  const [lng, lat] = position;
  return lng >= INDIA.minLng && lng <= INDIA.maxLng && lat >= INDIA.minLat && lat <= INDIA.maxLat;
}

const isNonEmptyArray = (value: unknown): value is unknown[] =>
  Array.isArray(value) && value.length > 0;

function findRingProblem(ring: unknown): string | null {
  if (!Array.isArray(ring) || ring.length < 4) return 'a ring has fewer than 4 positions';
  const invalidIndex = ring.findIndex(position => !isInIndia(position));
  if (invalidIndex >= 0)
    return `${JSON.stringify(ring[invalidIndex])} is not a [longitude, latitude] in India`;
  return String(ring[0]) === String(ring.at(-1))
    ? null
    : 'a ring does not end at its first position';
}

function findGeometryProblem({
  type,
  coordinates,
}: {
  type?: unknown;
  coordinates?: unknown;
}): string | null {
  if (type !== 'Polygon' && type !== 'MultiPolygon')
    return `its geometry is ${type ?? 'missing'}, not Polygon or MultiPolygon`;
  const polygons = type === 'Polygon' ? [coordinates] : coordinates;
  if (!isNonEmptyArray(polygons) || !polygons.every(isNonEmptyArray))
    return 'a polygon has no rings';
  return polygons.flat().map(findRingProblem).find(Boolean) ?? null;
}

function parseFeature(feature: unknown, index: number): WaterFeature {
  const { geometry, properties } = Object(feature);
  // Shapefile converters write property names in upper case.
  const { name, kind } = Object.fromEntries(
    Object.entries(Object(properties)).map(([key, value]) => [key.toLowerCase(), value]),
  );
  const geometryProblem = findGeometryProblem(Object(geometry));
  if (geometryProblem)
    throw new Error(`Feature ${index + 1}${name ? ` ("${name}")` : ''}: ${geometryProblem}.`);
  return {
    type: 'Feature',
    geometry: { type: geometry.type, coordinates: geometry.coordinates },
    properties: { name: name ? String(name) : null, kind },
  };
}

/** Throws an error that names the first invalid feature. */
export function parseWaterLayer(geoJson: unknown): WaterLayer {
  const { type, features, bbox } = Object(geoJson);
  if (type !== 'FeatureCollection' || !isNonEmptyArray(features))
    throw new Error('Expected a GeoJSON FeatureCollection with at least one feature.');
  if (bbox && !(Array.isArray(bbox) && bbox.length === 4 && inGroups(bbox, 2).every(isInIndia))) {
    throw new Error('Expected bbox to be [west, south, east, north], within India.');
  }
  return { type, bbox: bbox ?? undefined, features: features.map(parseFeature) };
}
