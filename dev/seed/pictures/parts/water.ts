import { HEIGHT, WIDTH } from '../camera';
import { mix } from '../colour';
import {
  around,
  divide,
  inset,
  level,
  middle,
  type Point,
  type Rectangle,
  times,
} from '../geometry';
import { LAMPLIGHT } from '../light';
import type { Stage } from '../stage';
import { frontWall, panel } from '../wall';
import { TEAK } from './facade';
import { path, stroke } from './flat';
import { groundShadow } from './plants';

export function drawWater(stage: Stage, [across, deep]: Rectangle): void {
  const { chance, light } = stage;
  const [shallow, dark] = chance.pick([
    ['#8fe6df', '#1596b0'],
    ['#8ad6f0', '#1b79bd'],
    ['#a2e8d0', '#138f8c'],
  ] as const);
  stage.ground([[inset(across, -0.5), inset(deep, -0.5)]], '#faf4e8');
  stage.shapes(
    [level([across, deep])],
    stage.gradient([mix(shallow, light.sky[2], 0.2), mix(dark, light.shade, light.gloom)]),
  );
  stage.shapes([panel(frontWall(deep[1]), [across, [-0.1, 0]])], dark, 0.6);
  const [eyeX, , eyeZ] = stage.camera.at;
  const gleams = divide(inset(across, 1), 4, chance.between(0.3, 0.7)).map(
    ([left, right]): Point[] => {
      const z = middle(deep) - 1;
      const towardsEye = (x: number): Point => [
        x + ((eyeX - x) * (deep[1] - z)) / (deep[1] - eyeZ),
        0,
        z,
      ];
      return [[left, 0, deep[1]], [right, 0, deep[1]], towardsEye(right), towardsEye(left)];
    },
  );
  const gleam = light.lampsOn ? LAMPLIGHT : '#ffffff';
  stage.shapes(gleams, stage.gradient([`${gleam}80`, `${gleam}00`]));
  for (const colour of ['#ffffff', light.lampsOn ? '#ffe2a8' : shallow, dark]) {
    const ripples = times(28, (): Point[] => {
      const [x, z] = [chance.between(...inset(across, 0.7)), chance.between(...inset(deep, 0.2))];
      const reach = chance.between(0.2, 0.7);
      return [
        [x - reach, 0, z],
        [x, 0, z - 0.05],
        [x + reach, 0, z],
        [x, 0, z + 0.05],
      ];
    });
    stage.shapes(ripples, colour, 0.4);
  }
}

export function drawLounger(stage: Stage, x: number, z: number, towel: string): void {
  const [left, right] = around(x, 0.75);
  stage.shadow([
    [left, right],
    [0, 0.4],
    [z, z + 1.9],
  ]);
  stage.boxes(
    [left + 0.05, right - 0.05].map(leg => [around(leg, 0.07), [0, 0.25], [z, z + 1.8]]),
    TEAK,
  );
  stage.shapes(
    [
      [
        [left, 0.36, z + 1.3],
        [right, 0.36, z + 1.3],
        [right, 0.95, z + 1.9],
        [left, 0.95, z + 1.9],
      ],
    ],
    stage.tone('#ffffff'),
  );
  stage.box(
    [
      [left, right],
      [0.25, 0.38],
      [z, z + 1.3],
    ],
    '#f6f1e7',
  );
  stage.box([around(x, 0.4), [0.2, 0.39], [z - 0.01, z + 0.9]], towel);
}

export function drawParasol(stage: Stage, at: Point, canvas: string): void {
  const canopy =
    path('M-1.5 2.15v.12L0 2.9L1.5 2.27v-.12Z', stage.tone(canvas)) +
    path('M-.55 2.13v.12L0 2.9L.55 2.25v-.12Z', stage.tone('#fffaf0'));
  stage.cutout(at, groundShadow(stage, 1.3) + stroke('M0 0V2.95', stage.tone(TEAK), 0.06) + canopy);
}

/** A lake across the foot of the picture, from `shore` pixels down, between grassy banks. */
export function drawLake(stage: Stage, shore: number): void {
  const { chance, light } = stage;
  const edge = `M0 ${shore}Q300 ${shore + chance.between(-25, 10)} 600 ${shore}T${WIDTH} ${shore + 15}`;
  const ripples = times(
    36,
    () =>
      `M${chance.integer(150, 950)} ${chance.integer(shore + 20, HEIGHT)}h${chance.integer(20, 90)}`,
  );
  stage.paint(stroke(edge, stage.tone('#e6d9bd'), 12));
  stage.paint(
    path(
      `${edge}V${HEIGHT}H0Z`,
      stage.gradient([mix(light.sky[1], '#4aa3b0', 0.3), mix(light.sky[0], '#1d6f86', 0.5)]),
    ),
  );
  stage.paint(stroke(ripples.join(''), `${light.sky[2]}90`, 2.5));
  stage.paint(
    path(
      `M0 ${shore + 45}Q260 ${shore + 40} 420 ${HEIGHT}H820Q980 ${shore + 50} ${WIDTH} ${shore + 50}V${HEIGHT}H0Z`,
      stage.tone('#4c7f48'),
    ),
  );
}
