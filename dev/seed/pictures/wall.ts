import type { Box, Point, Rectangle, Span } from './geometry';

/** An upright plane, so that a window or a balcony is drawn alike on any face of a building. */
export type Wall = {
  facing: 'front' | 'side';
  point(along: number, y: number, out?: number): Point;
  box(along: Span, heights: Span, depth: number): Box;
};

export function frontWall(z: number): Wall {
  return {
    facing: 'front',
    point: (x, y, out = 0) => [x, y, z - out],
    box: (along, heights, depth) => [along, heights, [z - depth, z]],
  };
}

/** Faces right. */
export function sideWall(x: number): Wall {
  return {
    facing: 'side',
    point: (z, y, out = 0) => [x + out, y, z],
    box: (along, heights, depth) => [[x, x + depth], heights, along],
  };
}

export function panel(wall: Wall, [[from, to], [bottom, top]]: Rectangle, out = 0): Point[] {
  return [
    wall.point(from, bottom, out),
    wall.point(to, bottom, out),
    wall.point(to, top, out),
    wall.point(from, top, out),
  ];
}
