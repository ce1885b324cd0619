import { orbit } from '../camera';
import type { Chance } from '../chance';
import { marks, type Point } from '../geometry';
import { LIGHTS } from '../light';
import { drawBackdrop } from '../parts/backdrop';
import { drawBoulders } from '../parts/boulders';
import { drawLantern, FINISHES } from '../parts/facade';
import { drawPavilion } from '../parts/pavilion';
import { drawGrove, drawPalm, drawShrub } from '../parts/plants';
import { drawLounger, drawParasol, drawWater } from '../parts/water';
import { Stage } from '../stage';

export function drawPool(chance: Chance): Stage {
  const stage = new Stage(chance, chance.pick(LIGHTS), {
    ...orbit([0, 1], chance.between(12, 14), chance.between(0, 0.5), chance.between(1.9, 2.8)),
    focalLength: 950,
    horizon: chance.between(350, 400),
  });
  const finish = chance.pick(FINISHES);
  const canvas = chance.pick(['#d9693f', '#1f7d62', '#e6b23f', '#33608f']);
  const [clubhouse, loungers] = chance.pick([
    [-13, 0.5],
    [-2, -5.5],
  ] as const);

  drawBackdrop(stage, chance.pick(['city', 'country']));
  drawGrove(stage, [-44, 24], 24, 7.5);
  drawBoulders(stage, [loungers * 2.4, 0, 14], chance.between(3, 5));
  stage.ground(
    [
      [
        [-30, 30],
        [-14, 8],
      ],
    ],
    chance.pick(['#e6d8bf', '#c3966a', '#dcd8cf']),
  );
  stage.lines(
    marks([-20, 14], 0.8).map((x): Point[] => [
      [x, 0, -14],
      [x, 0, 8],
    ]),
    '#4a352024',
    1,
  );
  stage.box(
    [
      [-40, 30],
      [0, 1.1],
      [8, 9],
    ],
    '#3d7549',
  );
  marks([-16, 12], 5.5).forEach(x => drawShrub(stage, [x, 0.2, 7.8], 2.6));
  if (chance.sometimes()) {
    drawPavilion(
      stage,
      [
        [clubhouse + 1, clubhouse + 8],
        [3.75, 6.6],
        [7, 13],
      ],
      finish.accent,
      finish.trim,
    );
  }
  drawPavilion(
    stage,
    [
      [clubhouse, clubhouse + 10.5],
      [0, 3.4],
      [6, 13],
    ],
    finish.plaster,
    finish.trim,
  );
  drawWater(stage, [
    [chance.between(-6.5, -4.5), 6],
    [-7, 0],
  ]);
  [-9.5, 8].forEach(x => drawPalm(stage, [x, 0, 3.5], chance.between(6, 8)));
  drawParasol(stage, [loungers + 2, 0, 3.2], canvas);
  marks([loungers, loungers + 4], 1.35).forEach(x => drawLounger(stage, x, 1, canvas));
  [-7, -0.6, 6].forEach(x => drawLantern(stage, [x, 0, 0.7]));
  return stage;
}
