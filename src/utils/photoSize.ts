export interface Size {
  width: number;
  height: number;
}

export const JPEG_QUALITY_PERCENT = 82;

/** The same shape in whole pixels, with neither side over `maxEdge`. Never scales up. */
export function fitWithin({ width, height }: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
