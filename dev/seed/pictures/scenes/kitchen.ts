import type { Chance } from '../chance';
import { mix } from '../colour';
import { around, divide, inset, marks, middle, type Point, type Span } from '../geometry';
import { LAMPLIGHT } from '../light';
import { drawSlats, IRON } from '../parts/facade';
import { oval, path, stroke } from '../parts/flat';
import {
  drawCabinet,
  drawContactShadow,
  drawPendants,
  drawRoundTable,
  drawRug,
} from '../parts/furniture';
import { drawPotPlant } from '../parts/plants';
import {
  BACK_WALL,
  BRASS,
  CEILING,
  createRoom,
  drawSunlight,
  LINEN,
  type Room,
} from '../parts/room';
import type { Stage } from '../stage';
import { frontWall, panel } from '../wall';

const RUN: Span = [0, 4.3];
const WORKTOP = 0.9;
const STEEL = '#b9c0c5';

function drawSplashback({ stage, decor }: Room): void {
  const heights: Span = [WORKTOP, 2.3];
  const tiles = divide(RUN, stage.chance.pick([14, 28]), 0.005).flatMap(x =>
    divide(heights, 9, 0.005).map(y => panel(BACK_WALL, [x, y])),
  );
  stage.shapes(
    tiles,
    stage.tone(mix(stage.chance.pick([decor.feature, decor.accent]), LINEN, 0.6)),
  );
  stage.shapes(
    tiles.filter(() => stage.chance.sometimes(0.3)),
    '#ffffff',
    0.3,
  );
}

function drawHob({ stage, decor }: Room, x: number): void {
  const pot =
    path('M-.14 0h.28l.01 .16h-.3ZM-.15 .17Q0 .25 .15 .17Z', decor.accent) +
    stroke('M-.19 .13h.04M.15 .13h.04M-.015 .22h.03', IRON, 0.022);
  stage.box(BACK_WALL.box(around(x, 0.34), [1.85, CEILING], 0.3), STEEL);
  stage.box(BACK_WALL.box(around(x, 0.9), [1.75, 1.86], 0.5), IRON);
  stage.box([around(x, 0.8), [WORKTOP, WORKTOP + 0.03], [-0.55, -0.1]], IRON);
  stage.cutout([x - 0.15, WORKTOP + 0.04, -0.3], pot);
  stage.box([around(x, 0.62), [0.2, 0.82], [-0.62, -0.6]], STEEL);
  stage.box([around(x, 0.52), [0.26, 0.66], [-0.63, -0.62]], IRON);
}

function drawJars({ stage, decor }: Room, along: Span, y: number): void {
  for (const x of marks(along, 0.2)) {
    const height = stage.chance.between(0.11, 0.22);
    stage.cutout(
      [x, y, -0.15],
      path(
        `M-.055 0h.11v${height}h-.11Z`,
        stage.chance.pick([LINEN, decor.accent, BRASS, decor.feature]),
      ) + stroke(`M-.045 ${height}h.09`, decor.wood, 0.03),
    );
  }
}

function drawFruitBowl(stage: Stage, at: Point): void {
  const mangoes =
    oval(-0.07, 0.1, 0.06, 0.05, '#f0a92e') +
    oval(0.07, 0.1, 0.06, 0.05, '#9db445') +
    oval(0, 0.13, 0.06, 0.05, '#f6c23f');
  stage.cutout(at, mangoes + path('M-.18 .09Q-.14 0 -.06 0h.12Q.14 0 .18 .09Z', IRON));
}

function drawIsland({ stage, decor }: Room, across: Span, stone: string): void {
  const deep: Span = [-2.05, -1.5];
  drawContactShadow(stage, [across, deep]);
  stage.box([across, [0, 0.85], deep], decor.feature);
  drawSlats(stage, frontWall(deep[0]), [across, [0, 0.85]], decor.wood, 0.06);
  stage.box([inset(across, -0.05), [0.85, WORKTOP], inset(deep, -0.08)], stone);
  drawFruitBowl(stage, [middle(across), WORKTOP, -1.8]);
  inset(across, 0.4).forEach(x => drawRoundTable(stage, [x, 0.62, -2.3], 0.18, decor.accent));
  drawPendants(
    stage,
    inset(across, 0.35).map(x => [x, 2.05, -1.8]),
  );
}

export function drawKitchen(chance: Chance): Stage {
  const room = createRoom(chance, 1.05);
  const { stage, decor } = room;
  const stone = chance.pick([LINEN, LINEN, '#33363a']);
  const upper = chance.pick([LINEN, decor.wood, decor.feature]);
  const hob = chance.between(2.1, 2.7);
  const drawWallUnit = (along: Span): void => {
    stage.shapes(
      [panel(BACK_WALL, [along, [1.05, 1.6]])],
      stage.gradient([`${LAMPLIGHT}d0`, `${LAMPLIGHT}00`]),
    );
    drawCabinet(stage, BACK_WALL.box(along, [1.6, 2.45], 0.34), upper, 1.68);
  };

  drawSplashback(room);
  drawSunlight(room);
  drawContactShadow(stage, [
    [0.15, 5.2],
    [-0.6, -0.15],
  ]);
  stage.box(BACK_WALL.box(RUN, [0, 0.1], 0.54), IRON);
  drawCabinet(stage, BACK_WALL.box(RUN, [0.1, 0.85], 0.6), decor.feature, 0.75);
  stage.box(BACK_WALL.box(RUN, [0.85, WORKTOP], 0.63), stone);
  if (chance.sometimes()) {
    drawWallUnit([0, hob - 0.6]);
  } else {
    for (const y of [2.05, 1.6]) {
      drawJars(room, [0.45, hob - 0.9], y + 0.04);
      stage.box(BACK_WALL.box([0.25, hob - 0.7], [y, y + 0.04], 0.26), decor.wood);
    }
  }
  drawHob(room, hob);
  drawWallUnit([hob + 0.6, RUN[1]]);
  drawJars(room, [3.45, 3.85], WORKTOP);
  stage.box(
    [
      [0.75, 1.4],
      [WORKTOP, WORKTOP + 0.01],
      [-0.52, -0.16],
    ],
    STEEL,
  );
  stage.cutout([1.05, WORKTOP, -0.1], stroke('M0 0V.28C0 .42 .18 .42 .18 .27', BRASS, 0.026));
  drawPotPlant(stage, [0.35, WORKTOP, -0.3], 0.55);
  drawCabinet(stage, BACK_WALL.box([RUN[1], 5.2], [1.9, 2.45], 0.62), upper, 1.98);
  drawCabinet(stage, BACK_WALL.box([RUN[1], 5.2], [0, 1.9], 0.68), STEEL, 1.1);
  if (chance.sometimes(0.55)) {
    drawIsland(room, around(chance.between(2, 2.9), 1.7), stone);
  } else {
    drawRug(room, [
      [1, 4],
      [-2.1, -1],
    ]);
    drawPotPlant(stage, [0.5, 0, -1.9], 1.3);
  }
  return stage;
}
