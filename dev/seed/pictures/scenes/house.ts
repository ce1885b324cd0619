import { orbit } from '../camera';
import type { Chance } from '../chance';
import {
  around,
  type Box,
  divide,
  inset,
  marks,
  middle,
  type Point,
  type Rectangle,
  type Span,
  times,
} from '../geometry';
import { LIGHTS } from '../light';
import { drawBackdrop } from '../parts/backdrop';
import {
  drawBalustrade,
  drawLantern,
  drawLedges,
  drawSlats,
  drawWaterTank,
  drawWindows,
  FINISHES,
  TEAK,
} from '../parts/facade';
import { drawGrove, drawPalm, drawTree } from '../parts/plants';
import { drawCar, drawCompoundWall, drawRoad } from '../parts/street';
import { Stage } from '../stage';
import { frontWall, sideWall } from '../wall';

const STOREY = 3.2;
const ACROSS: Span = [-5.5, 5.5];
const DEEP: Span = [0, 10];
const PORCH: Span = [-0.4, 5.5];
const LIMEWASHES = ['#f4dfa6', '#f2cdb6', '#cfe2d2', '#f7f2e8', '#cfdfea'];

function drawTiledAwning(stage: Stage, [left, right]: Span, y: number): void {
  const slope = (x: number): [Point, Point] => [
    [x, y + 1, 0],
    [x, y - 0.15, -2.2],
  ];
  stage.shapes([[...slope(right), [right, y - 0.15, 0]]], stage.tone('#8f452c', 'side'));
  stage.shapes(
    [[...slope(left), ...slope(right).reverse()]],
    stage.gradient([stage.tone('#b04e2e'), stage.tone('#d9784a')]),
  );
  stage.lines(marks([left, right], 0.28).map(slope), '#5a221260', 2);
}

/** An independent house on a colony street, with a porch, a flat roof and a water tank. */
export function drawHouse(chance: Chance): Stage {
  const storeys = chance.pick([1, 2, 2, 3]);
  const stage = new Stage(chance, chance.pick(LIGHTS), {
    ...orbit([chance.between(0, 2), 0], 17.5 + storeys * 2.6, chance.between(0.1, 0.65), 2.7),
    focalLength: 1130,
    horizon: 440 + storeys * 42,
  });
  const finish = { ...chance.pick(FINISHES), plaster: chance.pick(LIMEWASHES) };
  const top = storeys * STOREY;
  const [front, side] = [frontWall(0), sideWall(ACROSS[1])];
  const floors = times(storeys, index => top - (index + 1) * STOREY);
  const stairs: Span = [-5.6, -3.4];

  drawBackdrop(stage, chance.pick(['city', 'country']));
  drawGrove(stage, [-40, 22], 15, 8);
  drawRoad(stage, [-14, -6.2]);
  stage.ground(
    [
      [
        [-9, 8.5],
        [-4.6, 10],
      ],
    ],
    '#d8bfa2',
  );
  stage.shadow([ACROSS, [0, top], DEEP]);
  drawWaterTank(stage, [middle(stairs), top + 2.1, 0.4]);
  stage.box([stairs, [0, top + 2.1], [-0.4, 4]], finish.accent);
  drawWindows(stage, frontWall(-0.4), [[inset(stairs, 0.75), [1.8, top + 1.2]]], finish.trim);
  stage.box([[stairs[1], ACROSS[1]], [0, top + 1], DEEP], finish.plaster);
  for (const [wall, along, bays] of [
    [side, DEEP, divide(DEEP, 2, 1.5)],
    [front, [stairs[1], ACROSS[1]], [[-2.8, -1]]],
  ] as const) {
    drawWindows(
      stage,
      wall,
      floors.flatMap(y => bays.map((bay): Rectangle => [bay, [y + 1, y + 2.4]])),
      finish.trim,
    );
    drawLedges(
      stage,
      wall,
      floors.flatMap(y => bays.map((bay): Rectangle => [inset(bay, -0.25), [y + 2.5, y + 2.62]])),
      0.55,
      finish.accent,
    );
    drawLedges(
      stage,
      wall,
      [top + 1, ...floors.map(y => y + STOREY)].map(y => [along, around(y, 0.16)]),
      0.14,
      finish.trim,
    );
  }
  for (const y of floors) {
    drawSlats(
      stage,
      front,
      [
        [0.4, 1.6],
        [y, y + 2.4],
      ],
      TEAK,
      0.3,
    );
    drawWindows(
      stage,
      front,
      [
        [
          [2.6, 4.9],
          [y + 0.8, y + 2.4],
        ],
      ],
      finish.trim,
    );
    drawLantern(stage, [2.1, y + 1.9, 0]);
  }
  for (const y of floors) {
    const slab: Span = [y + STOREY - 0.2, y + STOREY + 0.1];
    drawLedges(stage, front, [[PORCH, slab]], 1.8, finish.trim);
    stage.boxes(
      inset(PORCH, 0.16).map((x): Box => [around(x, 0.28), [y + 0.1, slab[0]], [-1.8, -1.52]]),
      finish.trim,
    );
    if (y === floors[0] && chance.sometimes(0.7)) {
      drawTiledAwning(stage, inset(PORCH, -0.3), top);
    } else {
      drawBalustrade(stage, front.box(PORCH, slab, 1.8), 'bars');
    }
  }
  drawTree(stage, [-10, 0, -1.5], chance.between(7, 9.5));
  drawPalm(stage, [8, 0, 7], chance.between(8, 11));
  drawCompoundWall(stage, [-9, 8.5], -4.5, around(chance.between(0.5, 3.5), 3.4), finish);
  if (chance.sometimes()) {
    drawCar(stage, [chance.between(-2, -0.5), 0, -7]);
  }
  return stage;
}
