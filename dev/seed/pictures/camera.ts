import type { Point } from './geometry';

export const WIDTH = 1200;
export const HEIGHT = 800;
const NEAREST = 0.3;

/** Held level with a shifted horizon, as architects' cameras are, so that uprights stay upright. */
export type Camera = {
  at: Point;
  towards: readonly [x: number, z: number];
  /** In pixels, as is the horizon. */
  focalLength: number;
  horizon: number;
};

/** Stands `distance` metres from a spot, `turn` radians round to its right. */
export function orbit(
  towards: Camera['towards'],
  distance: number,
  turn: number,
  height: number,
): Pick<Camera, 'at' | 'towards'> {
  const [x, z] = towards;
  return { towards, at: [x + distance * Math.sin(turn), height, z - distance * Math.cos(turn)] };
}

function seenFrom({ at, towards }: Camera, [x, y, z]: Point): Point {
  const yaw = Math.atan2(towards[0] - at[0], towards[1] - at[2]);
  const [across, away, cos, sin] = [x - at[0], z - at[2], Math.cos(yaw), Math.sin(yaw)];
  return [across * cos - away * sin, y - at[1], across * sin + away * cos];
}

/** Where a point lands in the picture, and how many pixels a metre covers there. */
export function project(camera: Camera, point: Point): { x: number; y: number; scale: number } {
  const [x, y, depth] = seenFrom(camera, point);
  const scale = camera.focalLength / depth;
  return { x: WIDTH / 2 + x * scale, y: camera.horizon - y * scale, scale };
}

/** The path of a flat shape, less whatever lies behind the camera. Empty when out of frame. */
export function outline(camera: Camera, corners: readonly Point[]): string {
  const clearance = (point: Point): number => seenFrom(camera, point)[2] - NEAREST;
  const inView = corners.flatMap((from, index): Point[] => {
    const to = corners[(index + 1) % corners.length] ?? from;
    const kept = clearance(from) >= 0 ? [from] : [];
    const share = clearance(from) / (clearance(from) - clearance(to));
    const cut = (axis: 0 | 1 | 2): number => from[axis] + (to[axis] - from[axis]) * share;
    return share > 0 && share < 1 ? [...kept, [cut(0), cut(1), cut(2)]] : kept;
  });
  const pixels = inView.map(point => project(camera, point));
  const overlaps = (values: number[], size: number): boolean =>
    Math.max(...values) > 0 && Math.min(...values) < size;
  const isInFrame =
    overlaps(
      pixels.map(({ x }) => x),
      WIDTH,
    ) &&
    overlaps(
      pixels.map(({ y }) => y),
      HEIGHT,
    );
  return isInFrame
    ? `M${pixels.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' ')}Z`
    : '';
}
