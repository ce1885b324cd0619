export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;
const haversine = (degrees: number): number => Math.sin(radians(degrees) / 2) ** 2;

/** The distance as the crow flies. */
export function distanceKm(a: Point, b: Point): number {
  const arc =
    haversine(b.lat - a.lat) +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, arc)));
}

/** How far east and north of `origin` a point lies, on a flat map. True enough across a city. */
export const offsetKm = (origin: Point, point: Point): { east: number; north: number } => ({
  east: radians(point.lng - origin.lng) * EARTH_RADIUS_KM * Math.cos(radians(origin.lat)),
  north: radians(point.lat - origin.lat) * EARTH_RADIUS_KM,
});
