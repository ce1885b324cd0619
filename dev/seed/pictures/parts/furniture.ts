import { mix } from '../colour';
import {
  around,
  type Box,
  divide,
  inset,
  level,
  marks,
  middle,
  type Point,
  type Rectangle,
  type Span,
} from '../geometry';
import { LAMPLIGHT } from '../light';
import type { Stage } from '../stage';
import { panel } from '../wall';
import { IRON } from './facade';
import { oval, path, stroke } from './flat';
import { BACK_WALL, BRASS, CEILING, LINEN, type Room } from './room';

const CIRCLE = marks([0, Math.PI * 2], 0.16).map(
  angle => [Math.cos(angle), Math.sin(angle)] as const,
);
const disc = ([x, y, z]: Point, radius: number): Point[] =>
  CIRCLE.map(([cos, sin]) => [x + cos * radius, y, z + sin * radius]);

/** Stacked faint patches stand in for a blur, which would be slow to draw. */
export function drawContactShadow(stage: Stage, [[left, right], deep]: Rectangle): void {
  for (const spread of [0.02, 0.07, 0.13]) {
    stage.shapes(
      [level([[left - spread, right + spread * 2.5], inset(deep, -spread)])],
      '#2a1c14',
      0.1,
    );
  }
}

export function drawLegs(stage: Stage, [across, heights, deep]: Box, colour: string): void {
  drawContactShadow(stage, [across, deep]);
  stage.boxes(
    inset(across, 0.05).flatMap(x =>
      inset(deep, 0.05).map((z): Box => [around(x, 0.04), heights, around(z, 0.04)]),
    ),
    colour,
  );
}

export function drawRug({ stage, decor }: Room, [across, deep]: Rectangle): void {
  const [field, motif] = stage.chance.pick([
    [LINEN, decor.feature],
    [mix(decor.accent, LINEN, 0.25), LINEN],
    [mix(decor.feature, LINEN, 0.4), LINEN],
  ] as const);
  const diamonds = divide(inset(across, 0.25), 8).flatMap(x =>
    divide(inset(deep, 0.25), 5).map((z): Point[] => [
      [x[0], 0, middle(z)],
      [middle(x), 0, z[0]],
      [x[1], 0, middle(z)],
      [middle(x), 0, z[1]],
    ]),
  );
  const stripes = divide(inset(deep, 0.25), 7, 0.08).map(z => level([inset(across, 0.25), z]));
  stage.ground([[across, deep]], field);
  stage.shapes(stage.chance.pick([diamonds, stripes]), motif, 0.25);
  stage.lines([level([inset(across, 0.12), inset(deep, 0.12)])], `${motif}90`, 3);
}

export function drawCushion(stage: Stage, at: Point, colour: string): void {
  const fill = stage.gradient([
    mix(stage.tone(colour), stage.light.shade, 0.18),
    stage.tone(colour, 'top'),
  ]);
  const cushion = path('M-.2 0Q0 -.03 .2 0Q.23 .18 .2 .38Q0 .34 -.2 .38Q-.23 .18 -.2 0Z', fill);
  stage.cutout(at, `<g transform="rotate(${stage.chance.integer(-9, 9)})">${cushion}</g>`);
}

/** Faces the viewer, with its back at `z`. One seat makes an armchair. */
export function drawSofa(
  { stage, decor }: Room,
  [left, right]: Span,
  z: number,
  seats: number,
): void {
  const deep: Span = [z - 0.85, z];
  const places = divide([left + 0.17, right - 0.17], seats, 0.042);
  drawLegs(stage, [[left, right], [0, 0.18], deep], decor.wood);
  stage.softBox([[left, left + 0.12], [0.18, 0.6], deep], decor.fabric);
  stage.softBox([[left + 0.17, right - 0.1], [0.18, 0.27], deep], decor.fabric);
  for (const place of places) {
    stage.softBox([place, [0.45, 0.86], [z - 0.2, z]], decor.fabric);
    stage.softBox([place, [0.34, 0.43], [deep[0], z - 0.25]], decor.fabric);
  }
  places.forEach((place, index) =>
    drawCushion(stage, [middle(place), 0.46, z - 0.38], index % 2 ? LINEN : decor.accent),
  );
  stage.softBox([[right - 0.12, right], [0.18, 0.6], deep], decor.fabric);
}

export function drawRoundTable(
  stage: Stage,
  [x, y, z]: Point,
  radius: number,
  colour: string,
): void {
  const legs = [-1, 0.15, 1].map(
    side =>
      `M${side * radius * 0.55} ${y - 0.03}L${side * radius * 0.8} ${Math.abs(side) * 0.06 - 0.06}`,
  );
  stage.shapes([disc([x + 0.1, 0, z], radius * 1.05)], '#2a1c14', 0.16);
  stage.cutout([x, 0, z], stroke(legs.join(''), IRON, 0.025));
  stage.shapes([disc([x, y - 0.04, z], radius)], stage.tone(colour, 'under'));
  stage.shapes([disc([x, y, z], radius)], stage.tone(colour, 'top'));
}

export function drawLamp(stage: Stage, [x, y, z]: Point, height: number): void {
  stage.glow([x, y + height - 0.1, z], stage.light.lampsOn ? 0.85 : 0.5, LAMPLIGHT);
  const shade = path(`M-.12 ${height}h.24l.07 -.26h-.38Z`, stage.gradient(['#ffe2a4', '#fffaea']));
  stage.cutout(
    [x, y, z],
    oval(0, 0.01, 0.1, 0.022, BRASS) + stroke(`M0 .02V${height - 0.1}`, BRASS, 0.025) + shade,
  );
}

export function drawPendants(stage: Stage, bulbs: Point[]): void {
  const shade = stage.chance.pick([
    'M-.18 0C-.18 .24 .18 .24 .18 0Z',
    'M-.14 0L-.03 .26h.06L.14 0Z',
    'M-.08 0C-.26 .14 -.1 .3 0 .3S.26 .14 .08 0Z',
  ]);
  const metal = stage.chance.pick([BRASS, IRON, '#b9683f']);
  for (const bulb of bulbs) {
    stage.glow(bulb, 0.45, LAMPLIGHT);
    stage.cutout(
      bulb,
      stroke(`M0 .1V${CEILING - bulb[1]}`, IRON, 0.01) +
        oval(0, 0, 0.055, 0.045, '#fffbe6') +
        path(shade, stage.gradient([metal, mix(metal, LINEN, 0.3)])),
    );
  }
}

/** One to three framed prints of a sun over hills. */
export function drawPrints({ stage, decor }: Room, centre: number, [bottom, top]: Span): void {
  const { chance } = stage;
  const count = chance.integer(1, 3);
  for (const frame of divide(around(centre, 1 + count * 0.33), count, 0.05)) {
    const [left, right] = inset(frame, 0.08);
    const sunX = chance.between(left + 0.12, right - 0.12);
    stage.box(BACK_WALL.box(frame, [bottom, top], 0.03), '#4a3829');
    stage.shapes(
      [panel(BACK_WALL, [inset(frame, 0.02), inset([bottom, top], 0.02)], 0.03)],
      stage.tone(LINEN, 'top'),
    );
    stage.shapes(
      [CIRCLE.map(([cos, sin]) => [sunX + cos * 0.1, top - 0.22 + sin * 0.1, -0.03])],
      decor.accent,
    );
    [decor.wood, decor.feature].forEach((colour, layer) => {
      const phase = chance.between(0, 6);
      const crest = marks([left, right], 0.03).map((x): Point => [
        x,
        bottom + 0.34 - layer * 0.13 + Math.sin(x * 7 + phase) * 0.07,
        -0.03,
      ]);
      stage.shapes(
        [[[left, bottom + 0.08, -0.03], ...crest, [right, bottom + 0.08, -0.03]]],
        colour,
        0.85,
      );
    });
  }
}

/** A cupboard whose doors face the viewer, with a handle on each at `handleHeight`. */
export function drawCabinet(stage: Stage, box: Box, colour: string, handleHeight: number): void {
  const [across, heights, [near]] = box;
  const doors = divide(across, Math.max(1, Math.round((across[1] - across[0]) / 0.55)));
  stage.box(box, colour);
  stage.lines(
    doors.map(door => panel(BACK_WALL, [door, heights], -near)),
    '#1d130c38',
    1.6,
  );
  stage.shapes(
    doors.map(door =>
      panel(BACK_WALL, [around(middle(door), 0.18), around(handleHeight, 0.02)], -near),
    ),
    BRASS,
  );
}
