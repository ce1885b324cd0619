/** Markup for flat drawings: the sky, and the cutouts that stand on a stage. */
export const path = (data: string, fill: string): string => `<path d="${data}" fill="${fill}"/>`;

export const stroke = (data: string, colour: string, width: number): string =>
  `<path d="${data}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`;

export const oval = (x: number, y: number, rx: number, ry: number, fill: string): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const pair = (x: number, y: number): string => `${x.toFixed(3)} ${y.toFixed(3)}`;

/** Path data for a pointed leaf that grows from (x, y). */
export function leaf(x: number, y: number, angle: number, length: number, breadth: number): string {
  const [dx, dy] = [Math.cos(angle) * length, Math.sin(angle) * length];
  const bulge = (side: number): string => pair(x + dx / 2 - dy * side, y + dy / 2 + dx * side);
  return `M${pair(x, y)}Q${bulge(breadth)} ${pair(x + dx, y + dy)}Q${bulge(-breadth)} ${pair(x, y)}`;
}
