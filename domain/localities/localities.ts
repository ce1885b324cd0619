import { distanceKm, type Point } from '../geo';
import type { Language } from '../language';
import { BEST_KNOWN } from './data/bestKnown';
import { CITY } from './data/city';
import { OUTSKIRTS } from './data/outskirts';
import { SUBURBS } from './data/suburbs';

export interface Locality extends Point {
  /** The English name. Listings store it, so it never changes. */
  name: string;
  hi: string;
  te: string;
  aliases: readonly string[];
}

/** Best known first. */
export const LOCALITIES: readonly Locality[] = [
  ...BEST_KNOWN,
  ...SUBURBS,
  ...CITY,
  ...OUTSKIRTS,
].map(([name, lat, lng, hi, te, ...aliases]) => ({ name, lat, lng, hi, te, aliases }));

const BY_NAME = new Map(LOCALITIES.map(locality => [locality.name, locality]));

export function localityByName(name: string): Locality | undefined {
  return BY_NAME.get(name);
}

/** A name that this version of the list lacks is shown as it was stored. */
export function localityLabel(name: string, lang: Language): string {
  return lang === 'en' ? name : (localityByName(name)?.[lang] ?? name);
}

export function nearestLocalities(point: Point, count: number): Locality[] {
  return LOCALITIES.map(locality => ({ locality, km: distanceKm(point, locality) }))
    .sort((a, b) => a.km - b.km)
    .slice(0, Math.max(0, count))
    .map(({ locality }) => locality);
}
