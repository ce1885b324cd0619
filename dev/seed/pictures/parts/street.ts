import { around, type Box, divide, level, marks, type Point, type Span } from '../geometry';
import type { Stage } from '../stage';
import { frontWall, panel } from '../wall';
import { drawLantern, drawSlats, type Finish, IRON, TEAK } from './facade';
import { oval, path } from './flat';
import { drawShrub } from './plants';

/** A road that crosses the picture, with a footpath and a painted kerb on its far side. */
export function drawRoad(stage: Stage, [near, far]: Span): void {
  const length: Span = [-300, 300];
  stage.ground([[length, [far, far + 1.6]]], '#d3c7b4');
  stage.ground([[length, [near, far]]], '#646a74');
  stage.box([length, [0, 0.16], [far, far + 0.2]], '#f1ede2');
  stage.shapes(
    divide([-60, 60], 60, 0.5).map(along => panel(frontWall(far), [along, [0, 0.16]])),
    stage.tone('#454a52'),
  );
  stage.shapes(
    divide([-120, 120], 50, 1.3).map(along => level([along, around((near + far) / 2, 0.16)])),
    stage.tone('#f4f0e4'),
    0.8,
  );
}

export function drawCompoundWall(
  stage: Stage,
  [left, right]: Span,
  z: number,
  gate: Span,
  finish: Finish,
): void {
  const { chance } = stage;
  const wall = frontWall(z);
  const drawRun = (along: Span): void => {
    stage.box(wall.box(along, [0, 1.25], 0.2), finish.plaster);
    stage.box(wall.box(along, [1.25, 1.36], 0.28), finish.accent);
  };
  const drawPier = (x: number): void => {
    const pier: Box = wall.box(around(x, 0.55), [0, 1.75], 0.45);
    stage.box(pier, finish.accent);
    drawLantern(stage, [x, 1.75, z - 0.2]);
  };

  stage.box(
    [
      [right - 0.2, right],
      [0, 1.3],
      [z, z + 18],
    ],
    finish.plaster,
  );
  drawRun([left, gate[0]]);
  if (chance.sometimes()) {
    drawSlats(stage, wall, [gate, [0.1, 1.5]], TEAK);
  } else {
    const bars = marks(gate, 0.16).map(x => panel(wall, [around(x, 0.05), [0.1, 1.6]]));
    const rails = [0.15, 0.5, 1.4].map(y => panel(wall, [gate, around(y, 0.07)]));
    stage.shapes([...bars, ...rails], stage.tone(IRON));
  }
  gate.forEach(drawPier);
  drawRun([gate[1] + 0.28, right]);
  for (const x of marks([left + 1, right - 1], 2.1)) {
    if ((x < gate[0] - 1 || x > gate[1] + 1) && chance.sometimes(0.7)) {
      drawShrub(stage, [x, 0.1, z - 0.6], chance.between(1.1, 1.5), 'neem');
    }
  }
  drawShrub(
    stage,
    [chance.pick([left + 1.2, right - 1]), 0.85, z - 0.3],
    chance.between(1.8, 2.8),
    chance.pick(['bougainvillea', 'bougainvillea', 'laburnum']),
  );
}

export function drawCar(stage: Stage, at: Point): void {
  const paint = stage.chance.pick(['#f4f4f2', '#b5382f', '#2f5580', '#aab2b8', '#1f6655']);
  const body =
    'M-2 .28V.8Q-1.95 1 -1.8 1.05L-1.5 1.45Q-.5 1.58 .4 1.46L1.05 1Q1.9 .92 2.05 .65V.28Z';
  const windows = 'M-1.55 1.03L-1.35 1.36L-.55 1.42V1.01ZM-.45 1.01V1.42L.35 1.37L.85 .99Z';
  const wheels = [-1.25, 1.3].map(
    x => oval(x, 0.33, 0.35, 0.35, '#1c1f25') + oval(x, 0.33, 0.19, 0.19, stage.tone('#c4c9cd')),
  );
  stage.cutout(
    at,
    [
      oval(0.1, 0.02, 2.3, 0.14, '#141a2a60'),
      path(
        body,
        stage.gradient([stage.tone(paint, 'side'), stage.tone(paint), stage.tone(paint, 'top')]),
      ),
      path(windows, stage.tone('#25394a')),
      path('M1.68 .84L1.98 .7H1.62Z', '#fff3d2'),
      ...wheels,
    ].join(''),
  );
}
