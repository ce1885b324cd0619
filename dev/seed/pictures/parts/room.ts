import { orbit } from '../camera';
import type { Chance } from '../chance';
import { mix } from '../colour';
import { around, divide, level, marks, type Point, type Rectangle, type Span } from '../geometry';
import { indoors, LAMPLIGHT, LIGHTS } from '../light';
import { Stage } from '../stage';
import { frontWall, panel, sideWall } from '../wall';
import { drawBackdrop } from './backdrop';
import { drawRailing, drawSlats, IRON, RAILINGS } from './facade';
import { oval } from './flat';
import { drawTree } from './plants';

export type Decor = { wall: string; feature: string; fabric: string; accent: string; wood: string };
export type Room = { stage: Stage; decor: Decor };

export const LINEN = '#faf6ee';
export const BRASS = '#c79a45';
export const DECORS: readonly Decor[] = [
  { wall: '#f5f0e6', feature: '#2f6557', fabric: '#e6dac4', accent: '#d6923a', wood: '#a9713f' },
  { wall: '#f7efe4', feature: '#c06f4d', fabric: '#efe5d4', accent: '#356a66', wood: '#8a5835' },
  { wall: '#f1f2f0', feature: '#2f4a6b', fabric: '#c98a4e', accent: '#dfb456', wood: '#b98b5a' },
  { wall: '#f6f3ec', feature: '#a5b79a', fabric: '#33695a', accent: '#cf7650', wood: '#c29a68' },
  { wall: '#f8f1ea', feature: '#dab1a0', fabric: '#566883', accent: '#a8463f', wood: '#7d5136' },
  { wall: '#f7f2e4', feature: '#d9a84e', fabric: '#2f6473', accent: '#b95436', wood: '#94613a' },
  { wall: '#efefed', feature: '#8fa9b5', fabric: '#e9e4da', accent: '#27496b', wood: '#b48558' },
];

/** Every room spans x from 0 to 6, with its back wall at z = 0 and its window on the left. */
export const BACK_WALL = frontWall(0);
export const CEILING = 2.9;
const WINDOW_WALL = sideWall(0);
const ACROSS: Span = [0, 6];
const DEEP: Span = [-7, 0];
const FULL_HEIGHT: Span = [0, CEILING];

export function drawFloor(stage: Stage, [across, deep]: Rectangle, wood: string): void {
  const { chance } = stage;
  const isTimber = chance.sometimes();
  stage.ground(
    [[across, deep]],
    isTimber ? mix(wood, '#ecd2ab', 0.4) : chance.pick(['#ebe4d8', '#d8d6d0', '#e2cfb4']),
  );
  const pieces = divide(across, isTimber ? 26 : 7).flatMap(x =>
    divide(deep, isTimber ? chance.integer(3, 5) : 7).map(z => level([x, z])),
  );
  stage.shapes(
    pieces.filter(() => chance.sometimes(0.35)),
    '#ffffff',
    0.12,
  );
  stage.shapes(
    pieces.filter(() => chance.sometimes(0.25)),
    '#4a3520',
    0.06,
  );
}

function drawWindowWall({ stage, decor }: Room, opening: Span, sill: number): void {
  const heights: Span = [sill, 2.55];
  const solid: Rectangle[] = [
    [[DEEP[0], opening[0]], FULL_HEIGHT],
    [[opening[1], 0], FULL_HEIGHT],
    [DEEP, [0, sill]],
    [DEEP, [heights[1], CEILING]],
  ];
  const frame = [
    ...marks(opening, 0.9).map((z): Rectangle => [around(z, 0.05), heights]),
    ...heights.map((y): Rectangle => [opening, around(y, 0.05)]),
  ];
  stage.shapes(
    solid.map(part => panel(WINDOW_WALL, part)),
    mix(stage.tone(decor.wall), stage.light.shade, 0.12),
  );
  stage.shapes(
    frame.map(part => panel(WINDOW_WALL, part)),
    IRON,
  );
}

function drawCurtain(stage: Stage, along: Span, colour: string): void {
  const heights: Span = [0.03, 2.72];
  stage.shapes([panel(WINDOW_WALL, [along, heights], 0.1)], stage.tone(colour), 0.94);
  stage.shapes(
    divide(along, 5, 0.028).map(fold => panel(WINDOW_WALL, [fold, heights], 0.1)),
    stage.light.shade,
    0.15,
  );
}

function drawCeiling(stage: Stage): void {
  const white = stage.tone('#f7f4ee', 'top');
  stage.shapes([level([ACROSS, DEEP], CEILING)], white);
  stage.lines(
    [
      level(
        [
          [0.7, 5.3],
          [-6, -0.7],
        ],
        CEILING,
      ),
    ],
    '#f0dcb4',
    4,
  );
  for (const x of marks([1.2, 4.8], 1.2)) {
    stage.cutout([x, CEILING, -0.35], oval(0, 0, 0.06, 0.016, '#fffdf2'));
  }
}

/** Bands of sun that fall through the window. Drawn after rugs and before furniture. */
export function drawSunlight({ stage }: Room): void {
  const reach = 1.8 + stage.light.shadowLength * 1.5;
  const bands = divide([-3.2, -0.7], 3, 0.05).map(([near, far]): Point[] => [
    [0.1, 0, near],
    [0.1, 0, far],
    [reach, 0, far - 0.8],
    [reach, 0, near - 0.8],
  ]);
  stage.shapes(bands, '#fff6dc', stage.light.lampsOn ? 0.12 : 0.4);
}

/** An empty room and its view, seen from a spot that the seed chooses. */
export function createRoom(chance: Chance, sill: number): Room {
  const turn = chance.between(0.08, 0.62);
  const stage = new Stage(chance, indoors(chance.pick(LIGHTS)), {
    ...orbit([2.55 - turn * 0.5, -0.8], chance.between(4.3, 4.8), turn, chance.between(1.3, 1.55)),
    focalLength: 880,
    horizon: 355,
  });
  const decor = chance.pick(DECORS);
  const room = { stage, decor };

  drawBackdrop(stage, 'city');
  for (const z of [26, 15, 7]) {
    drawTree(stage, [-16, -7, z], chance.between(7, 9));
  }
  drawRailing(stage, sideWall(-0.3), [-4, 0.5], 0, chance.pick(RAILINGS));
  drawFloor(stage, [ACROSS, DEEP], decor.wood);
  drawCeiling(stage);
  stage.shapes([panel(BACK_WALL, [ACROSS, FULL_HEIGHT])], stage.tone(decor.wall));
  stage.shapes([panel(sideWall(ACROSS[1]), [DEEP, FULL_HEIGHT])], stage.tone(decor.wall, 'top'));
  stage.box(BACK_WALL.box(ACROSS, [0, 0.09], 0.02), LINEN);
  drawWindowWall(room, [-3.3, -0.35], sill);
  if (sill < 1) {
    const cloth = chance.pick([LINEN, mix(decor.accent, LINEN, 0.45)]);
    drawCurtain(stage, [-0.6, -0.1], cloth);
    drawCurtain(stage, [-3.5, -2.9], cloth);
  }
  return room;
}

/** Paint, timber slats, mouldings or an arch behind the main piece of furniture. */
export function drawFeatureWall({ stage, decor }: Room, along: Span): void {
  const style = stage.chance.pick(['slats', 'mouldings', 'arch', 'paint'] as const);
  if (style === 'arch') {
    const radius = (along[1] - along[0]) / 2 - 0.4;
    const centre = along[0] + 0.4 + radius;
    const curve = marks([0, Math.PI], 0.08).map((angle): Point => [
      centre + Math.cos(angle) * radius,
      1.3 + Math.sin(angle) * 1.42,
      0,
    ]);
    stage.shapes(
      [[[centre + radius, 0, 0], ...curve, [centre - radius, 0, 0]]],
      stage.tone(decor.feature),
    );
    return;
  }
  stage.box(BACK_WALL.box(along, FULL_HEIGHT, 0), decor.feature);
  if (style === 'mouldings') {
    stage.lines(
      divide(along, 4, 0.1).map(bay => panel(BACK_WALL, [bay, [0.3, 2.65]])),
      '#ffffff40',
      3,
    );
  } else {
    drawSlats(
      stage,
      BACK_WALL,
      [style === 'slats' ? along : [along[0], along[0] + 0.8], FULL_HEIGHT],
      decor.wood,
      0.08,
    );
  }
  stage.shapes(
    [panel(BACK_WALL, [along, [2.1, CEILING]])],
    stage.gradient([`${LAMPLIGHT}70`, `${LAMPLIGHT}00`]),
  );
}
