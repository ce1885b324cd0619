import { distanceKm, type Point } from '../geo';
import { nearestLocalities } from '../localities/localities';

const MAX_NEARBY = 8;
const NEARBY_KM = 10;

/** The localities that count as near a point. There are none outside Hyderabad. */
export const localitiesNear = (point: Point): string[] =>
  nearestLocalities(point, MAX_NEARBY)
    .filter(locality => distanceKm(point, locality) <= NEARBY_KM)
    .map(locality => locality.name);
