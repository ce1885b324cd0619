/** Metres: x runs to the right, y up, and z away from the viewer. */
export type Point = readonly [x: number, y: number, z: number];
export type Span = readonly [from: number, to: number];
export type Box = readonly [x: Span, y: Span, z: Span];
export type Rectangle = readonly [Span, Span];

export function times<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make(index));
}

/** Evenly spaced marks, about `gap` apart, that include both ends. */
export function marks([from, to]: Span, gap: number): number[] {
  const count = Math.max(1, Math.round(Math.abs(to - from) / gap));
  return times(count + 1, index => from + ((to - from) * index) / count);
}

/** Equal parts of a span, each trimmed by `margin` at both ends. */
export function divide([from, to]: Span, count: number, margin = 0): Span[] {
  const size = (to - from) / count;
  return times(count, index => inset([from + size * index, from + size * (index + 1)], margin));
}

export const inset = ([from, to]: Span, margin: number): Span => [from + margin, to - margin];
export const around = (centre: number, size: number): Span => inset([centre, centre], -size / 2);
export const middle = ([from, to]: Span): number => (from + to) / 2;

export function level([[left, right], [near, far]]: Rectangle, y = 0): Point[] {
  return [
    [left, y, near],
    [right, y, near],
    [right, y, far],
    [left, y, far],
  ];
}
