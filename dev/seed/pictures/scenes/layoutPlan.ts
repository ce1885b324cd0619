import { orbit } from '../camera';
import type { Chance } from '../chance';
import {
  type Box,
  divide,
  inset,
  level,
  marks,
  middle,
  type Point,
  type Rectangle,
} from '../geometry';
import { DAYLIGHTS } from '../light';
import { FINISHES } from '../parts/facade';
import { oval, path } from '../parts/flat';
import { drawTree } from '../parts/plants';
import { Stage } from '../stage';
import { frontWall, panel, sideWall } from '../wall';

const EMERALD = '#0e8a63';
const ROAD = 9;
const COLUMNS = divide([-180, 180], 5, ROAD / 2);
const ROWS = divide([-112, 158], 6, ROAD / 2).reverse();

function drawHome(stage: Stage, [across, deep]: Rectangle): void {
  const { plaster, accent } = stage.chance.pick(FINISHES);
  const [x, z, storeys] = [inset(across, 1.4), inset(deep, 2.8), stage.chance.integer(1, 2)];
  const top = storeys * 3.2;
  const body: Box = [x, [0, top], z];
  const windows = (along: Rectangle[0]): Rectangle[] =>
    divide(along, 2, 0.9).flatMap(bay =>
      divide([0, top], storeys, 0.9).map((heights): Rectangle => [bay, heights]),
    );
  stage.shadow(body);
  stage.box(body, plaster);
  stage.shapes([level([inset(x, 0.5), inset(z, 0.5)], top)], accent, 0.45);
  stage.box(
    [
      [x[0], x[0] + 3],
      [top, top + 1.8],
      [z[1] - 4, z[1]],
    ],
    plaster,
  );
  stage.shapes(
    [
      ...windows(x).map(pane => panel(frontWall(z[0]), pane)),
      ...windows(z).map(pane => panel(sideWall(x[1]), pane)),
    ],
    stage.tone('#34566b'),
  );
}

function drawPark(stage: Stage, [across, deep]: Rectangle): void {
  const ring = (radius: number): Point[] =>
    marks([0, Math.PI * 2], 0.2).map(angle => [
      middle(across) + Math.cos(angle) * radius * 1.9,
      0,
      middle(deep) + Math.sin(angle) * radius,
    ]);
  stage.ground([[across, deep]], '#6fae5c');
  stage.lines([ring(13), ring(7)], stage.tone('#f3e7cc'), 8);
  stage.shapes([ring(7)], stage.gradient(['#93dbe0', '#3aa2c2']));
}

/** A plotted layout from the air, with a pin on the plot that is for sale. */
export function drawLayoutPlan(chance: Chance): Stage {
  const [distance, height, focalLength] = [
    330,
    chance.between(230, 300),
    chance.between(2300, 2900),
  ];
  const stage = new Stage(chance, chance.pick(DAYLIGHTS), {
    ...orbit([0, 0], distance, chance.between(0.2, 0.8), height),
    focalLength,
    horizon: 440 - (height * focalLength) / distance,
  });
  const blocks = ROWS.flatMap(row => COLUMNS.map((column): Rectangle => [column, row]));
  const within =
    (reach: number) =>
    ([across, deep]: Rectangle): boolean =>
      Math.hypot(middle(across), middle(deep)) < reach;
  const park = chance.pick(blocks.filter(within(60)).filter(block => !within(20)(block)));
  const plots = blocks
    .filter(block => block !== park)
    .flatMap(([across, deep]) =>
      divide(deep, 2, 0.25)
        .reverse()
        .flatMap(z => divide(across, 5, 0.25).map((x): Rectangle => [x, z])),
    )
    .filter(within(170));
  const forSale = chance.pick(plots.filter(within(24)));
  const vacant = chance.pick([
    ['#b9cf8b', '#a3c47c', '#d5d6a0'],
    ['#e3c79a', '#d8b283', '#c2c98a'],
  ] as const);

  stage.shapes(
    [
      level([
        [-260, 260],
        [-200, 300],
      ]),
    ],
    stage.tone('#6a717b'),
  );
  stage.lines(
    ROWS.flatMap(([near]) =>
      divide([-150, 150], 50, 1.6).map(dash => dash.map((x): Point => [x, 0, near - ROAD / 2])),
    ),
    '#ffffffa0',
    1.5,
  );
  stage.shapes(
    blocks.map(([across, deep]) => level([inset(across, -1.2), inset(deep, -1.2)])),
    stage.tone('#f7f2e6', 'top'),
  );
  const shades = plots.map(() => chance.pick(vacant));
  for (const shade of vacant) {
    stage.shapes(
      plots.filter((_, index) => shades[index] === shade).map(plot => level(plot)),
      stage.tone(shade),
    );
  }
  drawPark(stage, park);
  stage.box([forSale[0], [0, 0.6], forSale[1]], '#27b383');
  stage.lines([level(forSale, 0.6)], '#ffffff', 5);
  for (const plot of plots.filter(within(115))) {
    const [x, z] = [middle(plot[0]), middle(plot[1])];
    const isClear = Math.hypot(x - middle(forSale[0]), z - middle(forSale[1])) < 22;
    if (!isClear && chance.sometimes(0.22)) {
      drawHome(stage, plot);
    } else if (plot !== forSale && chance.sometimes(0.3)) {
      drawTree(stage, [x, 0, z], chance.between(7, 10));
    }
  }
  for (const z of inset(park[1], 2)) {
    marks(inset(park[0], 4), 11).forEach(x => drawTree(stage, [x, 0, z], chance.between(7, 10)));
  }
  const pin = path(
    'M0 0C-.15 .3 -.36 .46 -.36 .7A.36 .36 0 0 0 .36 .7C.36 .46 .15 .3 0 0Z',
    stage.gradient(['#075c42', EMERALD]),
  );
  stage.cutout(
    [middle(forSale[0]), 0.6, middle(forSale[1])],
    oval(0.04, 0, 0.16, 0.06, '#04302250') + pin + oval(0, 0.7, 0.14, 0.14, '#ffffff'),
    16,
  );
  return stage;
}
