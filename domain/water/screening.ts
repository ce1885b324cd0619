/** Buffers under G.O. 168 of 2012. */
export const BUFFER_M = { river: 50, largeLake: 30, smallLake: 9 };
export const LARGE_LAKE_SQM = 100_000;
/** Sites this close to water get extra official checks. */
export const NEAR_WATER_M = 200;

/** The most severe first. */
export const WATER_ZONES = ['inside', 'buffer', 'near', 'none-mapped'] as const;
export type WaterZone = (typeof WATER_ZONES)[number];

/** The other fields describe the water body that decided `zone`, and are null for `none-mapped`. */
export interface WaterResult {
  zone: WaterZone;
  /** Zero inside the outline. */
  distanceM: number | null;
  bufferM: number | null;
  name: string | null;
}

/** What a listing keeps of its pin's screening. */
export interface WaterScreening extends WaterResult {
  /** An SVG path of the nearby outline, in metres east and south of the pin. */
  outlinePath: string | null;
  source: string;
  /** YYYY-MM-DD. */
  sourceDate: string;
}

export const isWaterFlagged = (water: WaterResult | null): boolean =>
  !!water && water.zone !== 'none-mapped';
