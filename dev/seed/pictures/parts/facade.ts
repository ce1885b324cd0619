import { mix } from '../colour';
import {
  around,
  type Box,
  inset,
  marks,
  middle,
  type Point,
  type Rectangle,
  type Span,
} from '../geometry';
import { LAMPLIGHT } from '../light';
import type { Stage } from '../stage';
import { frontWall, panel, sideWall, type Wall } from '../wall';
import { path, stroke } from './flat';
import { drawShrub } from './plants';

export type Finish = { plaster: string; accent: string; trim: string };

export const TEAK = '#a2643a';
export const IRON = '#2c3238';
export const FINISHES: readonly Finish[] = [
  { plaster: '#f6f2ea', accent: '#b85c3a', trim: '#ffffff' },
  { plaster: '#ecdcc0', accent: '#86593c', trim: '#fbf6ec' },
  { plaster: '#eef0f0', accent: '#46525c', trim: '#ffffff' },
  { plaster: '#f3ecdc', accent: '#3f7a6c', trim: '#fffdf6' },
  { plaster: '#e8bfa0', accent: '#9b4a36', trim: '#fcf1e4' },
  { plaster: '#f5ecd6', accent: '#d39a3a', trim: '#fffaf0' },
  { plaster: '#d3dde3', accent: '#3d6288', trim: '#f9fbfc' },
  { plaster: '#d9d3c8', accent: '#857763', trim: '#f7f4ee' },
];

/** Panes that mirror the sky, or that shine once the lamps are on. */
export function drawGlass(stage: Stage, wall: Wall, panes: Rectangle[], litShare: number): void {
  const { chance, light } = stage;
  const deep = stage.tone('#1f4257', wall.facing);
  const shapes = panes.map(pane => panel(wall, pane));
  const bright = shapes.filter(() => chance.sometimes(light.lampsOn ? litShare : 0.3));
  const reflection = (share: number): string[] => [
    mix(deep, light.sky[0], share),
    mix(deep, light.sky[1], share / 4),
  ];
  stage.shapes(
    shapes.filter(shape => !bright.includes(shape)),
    stage.gradient(reflection(0.5)),
  );
  stage.shapes(bright, stage.gradient(light.lampsOn ? ['#ffe7ad', '#f5a952'] : reflection(0.85)));
}

export function drawWindows(stage: Stage, wall: Wall, openings: Rectangle[], frame = IRON): void {
  drawGlass(stage, wall, openings, openings.length > 3 ? 0.65 : 1);
  const curtains = openings.map(([[from, to], heights]) =>
    panel(wall, [[from, from + (to - from) * stage.chance.between(0.1, 0.3)], heights]),
  );
  const reveals = openings.map(([along, [, top]]) => panel(wall, [along, [top - 0.22, top]]));
  const glints = openings.map(([[from, to], [bottom, top]]) => {
    const at = (share: number, y: number): Point => wall.point(from + (to - from) * share, y);
    return [at(0.3, bottom), at(0.5, bottom), at(0.85, top), at(0.65, top)];
  });
  const bars = openings.flatMap(([along, heights]) => [
    ...marks(along, 1.1).map(at => panel(wall, [around(at, 0.07), heights])),
    ...heights.map(y => panel(wall, [along, around(y, 0.07)])),
  ]);
  stage.shapes(curtains, '#fff6e6', 0.42);
  stage.shapes(glints, '#ffffff', 0.12);
  stage.shapes(reveals, stage.light.shade, 0.3);
  stage.shapes(bars, stage.tone(frame, wall.facing));
}

/** Slabs that jut from a wall, each with its slanting shadow. */
export function drawLedges(
  stage: Stage,
  wall: Wall,
  ledges: Rectangle[],
  depth: number,
  colour: string,
): void {
  const shadows = ledges.map(([[from, to], [y]]) => [
    wall.point(from, y),
    wall.point(to, y),
    wall.point(to, y - depth * 0.6),
    wall.point(from + depth * 0.5, y - depth * 0.6),
  ]);
  stage.shapes(shadows, stage.light.shade, 0.25);
  stage.boxes(
    ledges.map(([along, heights]) => wall.box(along, heights, depth)),
    colour,
  );
}

export function drawSlats(
  stage: Stage,
  wall: Wall,
  [along, heights]: Rectangle,
  colour: string,
  gap = 0.22,
): void {
  stage.shapes([panel(wall, [along, heights])], stage.tone(colour, wall.facing));
  stage.shapes(
    marks(inset(along, gap), gap).map(at => panel(wall, [around(at, gap / 4), heights])),
    '#1d130c',
    0.32,
  );
}

export type Railing = 'glass' | 'bars';
export const RAILINGS: readonly Railing[] = ['glass', 'bars'];

export function drawRailing(
  stage: Stage,
  wall: Wall,
  along: Span,
  y: number,
  railing: Railing,
): void {
  const heights: Span = [y, y + 1];
  if (railing === 'glass') {
    stage.shapes([panel(wall, [along, heights])], stage.tone('#bfe6e6', wall.facing), 0.36);
  }
  const posts = marks(along, railing === 'glass' ? 1.3 : 0.19).map(at =>
    panel(wall, [around(at, 0.028), heights]),
  );
  stage.shapes([...posts, panel(wall, [along, around(y + 1, 0.05)])], stage.tone(IRON));
}

/** Railings round the open front and right of a slab, often with a plant spilling over. */
export function drawBalustrade(stage: Stage, [across, [, y], deep]: Box, railing: Railing): void {
  drawRailing(stage, sideWall(across[1]), deep, y, railing);
  drawRailing(stage, frontWall(deep[0]), across, y, railing);
  if (stage.chance.sometimes(0.55)) {
    drawShrub(stage, [middle(across) + stage.chance.between(-1.2, 1.2), y - 0.1, deep[0]], 1.7);
  }
}

export function drawWaterTank(stage: Stage, at: Point): void {
  const plastic = stage.chance.pick(['#2a2e33', '#2a2e33', '#f2efe6', '#e3b93f']);
  const body = path('M-.6 0V1Q-.6 1.25 -.2 1.3V1.42H.2V1.3Q.6 1.25 .6 1V0Z', stage.tone(plastic));
  const ribs = stroke('M-.58 .3H.58M-.58 .6H.58M-.58 .9H.58', '#80808070', 0.05);
  stage.cutout(at, body + ribs + path('M.25 0V1.28Q.6 1.22 .6 1V0Z', '#00000028'));
}

export function drawLantern(stage: Stage, [x, y, z]: Point): void {
  stage.cutout(
    [x, y, z],
    path('M-.1 0h.2v.26h-.2Z', '#fff3d2') + path('M-.15 .26h.3l-.15 .1Z', stage.tone(IRON)),
  );
  if (stage.light.lampsOn) {
    stage.glow([x, y + 0.12, z], 1, LAMPLIGHT);
  }
}
