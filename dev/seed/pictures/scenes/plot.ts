import { orbit } from '../camera';
import type { Chance } from '../chance';
import { mix } from '../colour';
import {
  around,
  type Box,
  inset,
  level,
  marks,
  type Point,
  type Rectangle,
  type Span,
  times,
} from '../geometry';
import { DAYLIGHTS } from '../light';
import { drawBackdrop } from '../parts/backdrop';
import { drawBoulders } from '../parts/boulders';
import { FINISHES, IRON } from '../parts/facade';
import { oval, stroke } from '../parts/flat';
import { drawPavilion } from '../parts/pavilion';
import { drawGrass, drawGrove, drawPalm, drawShrub, drawTree } from '../parts/plants';
import { drawRoad } from '../parts/street';
import { Stage } from '../stage';

function drawClearedEarth(stage: Stage, [across, deep]: Rectangle): void {
  const { chance } = stage;
  const soil = chance.pick(['#c48a5a', '#cf9c66', '#b9c873', '#dcc08c']);
  stage.ground([[across, deep]], soil);
  for (const colour of [mix(soil, '#ffffff', 0.3), '#8fa654']) {
    const patches = times(9, () => {
      const [x, z, radius] = [
        chance.between(...inset(across, 1.8)),
        chance.between(...inset(deep, 1.2)),
        chance.between(0.5, 1.7),
      ];
      return marks([0, Math.PI * 2], 0.4).map((angle): Point => [
        x + Math.cos(angle) * radius * chance.between(0.8, 1),
        0,
        z + Math.sin(angle) * radius * 0.6,
      ]);
    });
    stage.shapes(patches, stage.tone(colour), 0.4);
  }
}

function drawBoundary(stage: Stage, [across, deep]: Rectangle): void {
  const paint = stage.chance.pick(['#e9b62f', '#c8402f', '#1f7d62']);
  const isFenced = stage.chance.sometimes();
  stage.lines([level([across, deep])], stage.tone('#fffaf0'), 5);
  if (isFenced) {
    const post = (x: number, z: number): Box => [around(x, 0.16), [0, 1.4], around(z, 0.16)];
    const wires = [0.5, 0.85, 1.2].flatMap((y): Point[][] => [
      across.map(x => [x, y, deep[1]]),
      ...across.map(x => deep.map((z): Point => [x, y, z])),
    ]);
    stage.lines(wires, `${IRON}70`, 1);
    stage.boxes(
      [
        ...marks(across, 2.4).map(x => post(x, deep[1])),
        ...across.flatMap(x => marks(deep, 2.4).map(z => post(x, z))),
      ],
      '#efeae0',
    );
  } else {
    stage.box([across, [0, 0.6], around(deep[1], 0.25)], '#efe6d6');
    stage.boxes(
      across.map(x => [around(x, 0.25), [0, 0.6], deep]),
      '#efe6d6',
    );
  }
  for (const z of [deep[1], deep[0]]) {
    for (const x of across) {
      const stone = (heights: Span): Box => [around(x, 0.5), heights, around(z, 0.5)];
      stage.shadow(stone([0, 1.3]));
      stage.box(stone([0, 0.95]), '#fbf8f0');
      stage.box(stone([0.95, 1.4]), paint);
    }
  }
}

export function drawPlot(chance: Chance): Stage {
  const stage = new Stage(chance, chance.pick(DAYLIGHTS), {
    ...orbit([0, 6], chance.between(23, 26), chance.between(0.05, 0.65), chance.between(5, 7.5)),
    focalLength: 1000,
    horizon: chance.between(270, 330),
  });
  const half = chance.between(5.5, 8);
  const deep: Span = [0, chance.between(15, 20)];
  const site: Rectangle = [[-half, half], deep];
  const neighbours = marks([-6 * half, 4 * half], 2 * half).flatMap(x => [
    level([around(x, 2 * half), deep]),
    level([around(x, 2 * half), [deep[1], deep[1] * 2]]),
  ]);

  drawBackdrop(
    stage,
    chance.pick(['city', 'country', 'country']),
    chance.pick(['#86ab58', '#a5b061', '#72a35a']),
  );
  drawGrove(stage, [-190, 70], 95, 10);
  stage.lines(neighbours, '#fffaf070', 2);
  drawBoulders(stage, [chance.between(-42, -22), 0, 46], chance.between(9, 15));
  if (chance.sometimes()) {
    const { plaster, trim } = chance.pick(FINISHES);
    drawPavilion(
      stage,
      [
        [-4, 8],
        [0, 3.3],
        [42, 50],
      ],
      plaster,
      trim,
    );
    drawPavilion(
      stage,
      [
        [-4, 8],
        [3.65, 7.6],
        [42, 50],
      ],
      plaster,
      trim,
    );
  } else {
    drawBoulders(stage, [chance.between(0, 12), 0, 38], chance.between(4, 7));
  }
  drawRoad(stage, [-10, -2.6]);
  drawClearedEarth(stage, site);
  drawBoulders(stage, [chance.between(-3, 3), 0, chance.between(5, 9)], chance.between(0.9, 1.5));
  drawGrass(
    stage,
    [
      [-28, 20],
      [0, 28],
    ],
    45,
  );
  drawTree(stage, [-half - 4.5, 0, chance.between(6, 14)], chance.between(7.5, 10));
  drawBoundary(stage, site);
  chance.pick([drawPalm, drawTree])(
    stage,
    [half + 4, 0, chance.between(12, 19)],
    chance.between(7, 10),
  );
  drawShrub(stage, [-half - 2.5, 0, 0], 2.6);
  drawShrub(stage, [half + 2.5, 0, 2], 2.4);
  stage.cutout(
    [-half - 1.4, 0, -1.8],
    stroke('M0 0V5.6Q0 6.3 -1 6.3', stage.tone('#59626b'), 0.1) +
      oval(-1.15, 6.26, 0.35, 0.09, '#fff8e2'),
  );
  return stage;
}
