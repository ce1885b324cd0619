import { orbit } from '../camera';
import type { Chance } from '../chance';
import { around, divide, inset, marks, type Rectangle, type Span, times } from '../geometry';
import { LIGHTS } from '../light';
import { drawBackdrop } from '../parts/backdrop';
import {
  drawBalustrade,
  drawLedges,
  drawWaterTank,
  drawWindows,
  FINISHES,
  RAILINGS,
} from '../parts/facade';
import { drawGrove, drawPalm, drawTree } from '../parts/plants';
import { drawCar, drawCompoundWall, drawRoad } from '../parts/street';
import { Stage } from '../stage';
import { frontWall, sideWall } from '../wall';

const STOREY = 3;

/** A few floors of flats over stilt parking. */
export function drawApartmentBlock(chance: Chance): Stage {
  const storeys = chance.integer(4, 6);
  const stage = new Stage(chance, chance.pick(LIGHTS), {
    ...orbit([chance.between(0, 4), 0], 19 + storeys * 3.5, chance.between(0.12, 0.7), 2.8),
    focalLength: 1120,
    horizon: 620,
  });
  const finish = chance.pick(FINISHES);
  const railing = chance.pick(RAILINGS);
  const hasStairTower = chance.sometimes();
  const parapet = hasStairTower ? 0.25 : 0.7;
  const half = chance.between(9, 12);
  const top = storeys * STOREY;
  const across: Span = [-half, half];
  const deep: Span = [0, 14];
  const [front, side] = [frontWall(0), sideWall(half)];
  const floors = times(storeys - 1, index => top - (index + 1) * STOREY);
  const grid = (columns: Span[], [from, to]: Span): Rectangle[] =>
    floors.flatMap(y => columns.map((column): Rectangle => [column, [y + from, y + to]]));
  const mirrored = ([from, to]: Span): Span[] => [
    [-to, -from],
    [from, to],
  ];
  const [balconies, windows] = chance.pick([
    [mirrored([half - 4.6, half]), mirrored([2.4, half - 5.2])],
    [mirrored([1.8, half - 3.6]), mirrored([half - 2.8, half - 0.9])],
  ] as const);

  drawBackdrop(stage, 'city');
  drawGrove(stage, [-60, 34], 20, 11);
  drawRoad(stage, [-17, -7]);
  stage.shadow([across, [0, top], deep]);
  stage.box([inset(across, 0.6), [0, STOREY], [3, 13]], '#5b5754');
  stage.boxes(
    marks(inset(across, 0.3), 4).map(x => [around(x, 0.55), [0, STOREY], [0, 0.55]]),
    finish.plaster,
  );
  [half - 4, half - 2.4].forEach(x => drawWaterTank(stage, [x, top + 1.2, 1]));
  stage.box([across, [STOREY, top + 1], deep], finish.plaster);
  drawWindows(stage, side, grid(divide(deep, 3, 1.4), [0.9, 2.3]));
  drawLedges(stage, side, grid(divide(deep, 3, 1.2), [2.35, 2.47]), 0.5, finish.trim);
  drawWindows(stage, front, [
    ...grid(windows, [0.9, 2.3]),
    ...grid(
      balconies.map(bay => inset(bay, 0.6)),
      [0.1, 2.4],
    ),
  ]);
  drawLedges(
    stage,
    front,
    grid(
      windows.map(bay => inset(bay, -0.2)),
      [2.35, 2.5],
    ),
    0.5,
    finish.accent,
  );
  drawLedges(
    stage,
    front,
    [[across, [top - 0.1, top + 0.25]], ...grid(balconies, [-0.2, parapet])],
    1.4,
    hasStairTower ? finish.trim : finish.accent,
  );
  for (const [bay, heights] of grid(balconies, [-0.2, 0.25])) {
    drawBalustrade(stage, front.box(bay, heights, 1.4), railing);
  }
  if (hasStairTower) {
    stage.box(
      [
        [-1.7, 1.7],
        [0, top + 2.4],
        [-1.5, -1.1],
      ],
      finish.accent,
    );
  }
  drawWindows(stage, frontWall(hasStairTower ? -1.5 : 0), grid([[-0.9, 0.4]], [0.5, 2.7]));
  chance.pick([drawPalm, drawTree])(stage, [half + 7, 0, 8], chance.between(8, 12));
  drawCompoundWall(stage, inset(across, -4), -5, around(chance.between(-5, 5), 4.5), finish);
  drawTree(stage, [-half - 5, 0, -6], chance.between(8, 11));

  drawCar(stage, [chance.between(-4, 9), 0, -8.4]);
  return stage;
}
