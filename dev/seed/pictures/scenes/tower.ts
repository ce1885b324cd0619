import { orbit } from '../camera';
import type { Chance } from '../chance';
import { mix } from '../colour';
import {
  around,
  type Box,
  divide,
  inset,
  marks,
  type Point,
  type Rectangle,
  type Span,
  times,
} from '../geometry';
import { LIGHTS } from '../light';
import { drawBackdrop } from '../parts/backdrop';
import { drawBoulders } from '../parts/boulders';
import { drawGlass, type Finish, FINISHES } from '../parts/facade';
import { drawPavilion } from '../parts/pavilion';
import { drawGrove, drawPalm, drawTree } from '../parts/plants';
import { drawCar, drawRoad } from '../parts/street';
import { drawLake, drawWater } from '../parts/water';
import { Stage } from '../stage';
import { frontWall, sideWall } from '../wall';

const STOREY = 3.2;
type Design = { finish: Finish; bays: number; banded: boolean };

function drawShaft(
  stage: Stage,
  across: Span,
  z: number,
  storeys: number,
  { finish, bays, banded }: Design,
): void {
  const top = storeys * STOREY;
  const deep: Span = [z, z + 20];
  const front = frontWall(z);
  const floors = times(storeys - 1, index => (index + 1) * STOREY);
  const grid = (columns: Span[]): Rectangle[] =>
    floors.flatMap(y => columns.map((column): Rectangle => [column, [y + 0.5, y + 2.6]]));
  const spine = around(across[0] + (across[1] - across[0]) * (Math.floor(bays / 2) / bays), 2.2);

  stage.box([inset(across, 5), [top, top + 6], inset(deep, 3)], finish.accent);
  stage.box([across, [0, top], deep], finish.plaster);
  drawGlass(stage, sideWall(across[1]), grid(divide(inset(deep, 1), 3, 1.3)), 0.4);
  drawGlass(stage, front, grid(divide(across, bays, 0.6)), 0.5);
  if (banded) {
    stage.boxes(
      floors.map(y => front.box(inset(across, -0.8), [y - 0.2, y + 0.7], 1.2)),
      finish.trim,
    );
  } else {
    const stacks = divide(across, bays).filter((_, bay) => bay === 0 || bay === bays - 1);
    stage.boxes(
      marks(across, (across[1] - across[0]) / bays).map(x =>
        front.box(around(x, 0.6), [0, top], 0.6),
      ),
      finish.accent,
    );
    stage.boxes(
      floors.flatMap(y => stacks.map((stack): Box => front.box(stack, [y - 0.2, y + 0.9], 1.6))),
      finish.trim,
    );
  }
  stage.box(front.box(inset(across, -0.8), [top, top + 1.2], 1.6), finish.trim);
  stage.box(front.box(spine, [0, top + 4], 1.8), finish.accent);
}

function drawGrounds(stage: Stage, finish: Finish): void {
  drawRoad(stage, [-48, -37]);
  stage.ground(
    [
      [
        [-26, 34],
        [-31, -4],
      ],
    ],
    '#e6dac4',
  );
  drawGrove(stage, [-110, -26], -2, 11);
  drawGrove(stage, [26, 70], 0, 10);
  drawPavilion(
    stage,
    [
      [-22, -2],
      [0, 5],
      [-16, -7],
    ],
    finish.plaster,
    finish.trim,
  );
  drawWater(stage, [
    [3, 29],
    [-28, -11],
  ]);
  for (const x of [-44, -30, -16, 44, 56]) {
    drawPalm(stage, [x, 0, -33], stage.chance.between(10, 13));
  }
  drawCar(stage, [stage.chance.between(-10, 30), 0, -40]);
}

export function drawTower(chance: Chance): Stage {
  const turn = chance.between(0.15, 0.7);
  const isLakeside = chance.sometimes(0.35);
  const height = isLakeside ? 9 : chance.between(8, 22);
  const stage = new Stage(chance, chance.pick(LIGHTS), {
    ...orbit([chance.between(-16, 16), 0], 125, turn, height),
    focalLength: isLakeside ? 1080 : 1220,
    horizon: isLakeside ? 560 : 715 - height * 11.8,
  });
  const { plaster, accent, trim } = chance.pick(FINISHES);
  const finish = { plaster: mix(plaster, accent, chance.pick([0, 0.3, 0.65])), accent, trim };
  const design = { finish, bays: chance.integer(4, 6), banded: chance.sometimes() };
  const distant = {
    ...design,
    finish: { ...finish, accent: mix(finish.accent, stage.light.sky[1], 0.3) },
  };
  const foreground = (side: number): Point => {
    const [x, , z] = orbit(stage.camera.towards, 86, turn + side * 0.23, 0).at;
    return [x, 0, z];
  };

  drawBackdrop(stage, 'city');
  for (const x of chance.pick([[-52, 34], [-52, 34], [-52], [34]])) {
    drawShaft(stage, around(x, 26), 26, chance.integer(13, 19), distant);
  }
  drawShaft(stage, around(0, chance.between(26, 34)), 0, chance.integer(15, 18), design);
  if (isLakeside) {
    drawGrove(stage, [-110, 70], -12, 10);
    drawLake(stage, 690);
    drawBoulders(stage, foreground(-1), chance.between(5, 8));
    chance.pick([drawPalm, drawTree])(stage, foreground(1), chance.between(11, 15));
  } else {
    drawGrounds(stage, finish);
  }
  return stage;
}
