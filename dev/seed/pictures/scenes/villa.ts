import { orbit } from '../camera';
import type { Chance } from '../chance';
import { around, type Box, divide, inset, marks, middle, type Point, type Span } from '../geometry';
import { LIGHTS } from '../light';
import { drawBackdrop } from '../parts/backdrop';
import { drawBoulders } from '../parts/boulders';
import { drawBalustrade, drawLantern, FINISHES, TEAK } from '../parts/facade';
import { drawPavilion } from '../parts/pavilion';
import { drawGrove, drawPalm, drawShrub, drawTree } from '../parts/plants';
import { drawWater } from '../parts/water';
import { Stage } from '../stage';
import { frontWall, sideWall } from '../wall';

const UPSTAIRS = 3.65;

function drawTerrace(stage: Stage, across: Span): void {
  const rafters = marks(across, 0.55).map((x): Box => [around(x, 0.1), [6.2, 6.4], [-0.4, 4]]);
  const posts = across.flatMap(x =>
    [0, 3.8].map((z): Box => [around(x, 0.15), [UPSTAIRS, 6.2], around(z, 0.15)]),
  );
  stage.boxes([...rafters, ...posts, [across, [6.05, 6.2], [-0.1, 0.1]]], TEAK);
  drawShrub(stage, [middle(across), 5.9, -0.4], 2.4);
}

function drawHippedRoof(stage: Stage, [across, [eaves, peak], deep]: Box): void {
  const apex: Point = [middle(across), peak, middle(deep)];
  for (const [wall, along] of [
    [sideWall(across[1]), deep],
    [frontWall(deep[0]), across],
  ] as const) {
    stage.shapes(
      [[apex, ...along.map(at => wall.point(at, eaves))]],
      stage.tone('#bf5d38', wall.facing),
    );
    stage.lines(
      marks(along, 0.6).map(at => [apex, wall.point(at, eaves)]),
      '#5a221240',
      1.5,
    );
  }
}

export function drawVilla(chance: Chance): Stage {
  const stage = new Stage(chance, chance.pick(LIGHTS), {
    ...orbit([chance.between(0, 2), 0], chance.between(21, 24), chance.between(0.08, 0.62), 2.3),
    focalLength: 1100,
    horizon: chance.between(510, 540),
  });
  const finish = chance.pick(FINISHES);
  const [upper, terrace] = chance.pick<[Span, Span]>([
    [
      [-8, 2],
      [2.6, 7.2],
    ],
    [
      [-1.5, 7.5],
      [-7.2, -2.2],
    ],
    [
      [-7, 4],
      [4.6, 7.3],
    ],
  ]);
  const [below, above] = chance.pick([
    [finish.plaster, finish.accent],
    [finish.accent, finish.plaster],
    [finish.plaster, finish.plaster],
  ] as const);

  drawBackdrop(stage, 'country', '#69a04e');
  drawGrove(stage, [-44, 24], 17, 8.5);
  stage.box(
    [
      [-70, 40],
      [0, 1.8],
      [13, 13.3],
    ],
    finish.plaster,
  );
  stage.ground(
    [
      [
        [-9.5, 9.5],
        [-3, 9],
      ],
    ],
    '#e6dcc9',
  );
  stage.shadow([
    [-7.5, 7.5],
    [0, 6],
    [0, 9],
  ]);
  const crown = chance.pick(['flat', 'penthouse', 'tiles'] as const);
  const drawUpperFloors = (): void => {
    if (crown === 'penthouse') {
      drawPavilion(
        stage,
        [
          [upper[0] + 1, upper[0] + 7],
          [7.1, 9.9],
          [1.5, 8],
        ],
        below,
        finish.trim,
      );
    } else if (crown === 'tiles') {
      drawHippedRoof(stage, [inset(upper, -0.6), [7.15, 10.6], [-1.2, 9]]);
    }
    drawPavilion(stage, [upper, [UPSTAIRS, 6.8], [0, 9]], above, finish.trim);
  };
  if (terrace[0] < upper[0]) {
    drawTerrace(stage, terrace);
    drawUpperFloors();
  } else {
    drawUpperFloors();
    drawTerrace(stage, terrace);
  }
  drawPavilion(
    stage,
    [
      [-7.5, 7.5],
      [0, 3.3],
      [0, 9],
    ],
    below,
    finish.trim,
  );
  drawBalustrade(
    stage,
    [
      [-8, 8],
      [0, UPSTAIRS],
      [-1.1, 9],
    ],
    'glass',
  );
  drawTree(stage, [-13, 0, -1], chance.between(7, 10));
  drawPalm(stage, [11.5, 0, 4], chance.between(8, 11));
  for (const x of [-9, -7, 7, 9]) {
    drawShrub(stage, [x, 0, -2.6], chance.between(1.5, 2.3));
  }
  [-5, 5].forEach(x => drawLantern(stage, [x, 0, -3]));
  if (chance.sometimes(0.6)) {
    drawWater(stage, [
      [-4, 8],
      [-10.5, -4.5],
    ]);
  } else {
    stage.ground(
      divide([-18, -3], 11, 0.2).map(step => [[1.5, 4.2], step]),
      '#ece4d4',
    );
    drawBoulders(stage, [-2.5, 0, -8.5], 1.7);
    drawShrub(stage, [8, 0, -7], 1.9);
  }
  return stage;
}
