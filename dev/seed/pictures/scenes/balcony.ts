import { orbit } from '../camera';
import type { Chance } from '../chance';
import { mix } from '../colour';
import { around, type Box, divide, marks, type Point, type Span } from '../geometry';
import { indoors, LAMPLIGHT, LIGHTS } from '../light';
import { drawBackdrop } from '../parts/backdrop';
import { drawBoulders } from '../parts/boulders';
import { drawRailing, IRON, RAILINGS } from '../parts/facade';
import { oval, path, stroke } from '../parts/flat';
import { drawCushion, drawPendants, drawRoundTable, drawSofa } from '../parts/furniture';
import { drawPotPlant, drawShrub, drawTree } from '../parts/plants';
import { CEILING, DECORS, drawFloor, LINEN, type Room } from '../parts/room';
import { Stage } from '../stage';
import { frontWall } from '../wall';

const ACROSS: Span = [-2.9, 4.5];

function drawSwing({ stage, decor }: Room, [x, y, z]: Point): void {
  const cane = stage.tone('#c0904f');
  const hoop = (width: number): string =>
    `M0 0C${-width} 0 ${-width * 0.7} 1.35 0 1.35C${width * 0.7} 1.35 ${width} 0 0 0`;
  const weave = stroke([0.15, 0.35, 0.55].map(hoop).join(''), cane, 0.014);
  stage.cutout(
    [x, y, z],
    stroke(`M0 1.35V${CEILING - y}`, IRON, 0.018) +
      path(hoop(0.75), `${cane}70`) +
      weave +
      stroke(hoop(0.75), cane, 0.05) +
      oval(0, 0.2, 0.38, 0.13, stage.tone(LINEN)),
  );
  drawCushion(stage, [x, y + 0.26, z], decor.accent);
}

function drawStringLights(stage: Stage): void {
  const bulbAt = (x: number): Point => [
    x,
    CEILING - 0.1 - Math.abs(Math.sin(x * 1.1)) * 0.35,
    -0.1,
  ];
  stage.lines(
    divide(ACROSS, 20).map(wire => wire.map(bulbAt)),
    IRON,
    1.5,
  );
  for (const [x] of divide(ACROSS, 20)) {
    stage.glow(bulbAt(x), 0.16, LAMPLIGHT);
    stage.cutout(bulbAt(x), oval(0, -0.02, 0.028, 0.036, '#fffbe6'));
  }
}

function drawView(stage: Stage): void {
  const { chance, light, camera } = stage;
  drawBackdrop(stage, chance.pick(['city', 'city', 'country']));
  stage.paint(
    oval(
      chance.between(450, 800),
      camera.horizon + 55,
      chance.between(380, 620),
      42,
      stage.gradient([light.sky[2], mix(light.sky[0], '#4aa3b0', 0.4)]),
    ),
  );
  drawBoulders(stage, [chance.between(-70, 30), -16, 190], 16);
  for (const z of [120, 70]) {
    for (const x of marks([-z * 1.2, z * 0.6], 19)) {
      drawTree(
        stage,
        [x, -28, z + chance.between(-9, 9)],
        chance.between(16, 21),
        chance.sometimes(0.1) ? 'gulmohar' : chance.pick(['neem', 'mango']),
      );
    }
  }
}

export function drawBalcony(chance: Chance): Stage {
  const stage = new Stage(chance, indoors(chance.pick(LIGHTS)), {
    ...orbit([0, 0], 4.7, chance.between(0, 0.38), 1.45),
    focalLength: 880,
    horizon: 350,
  });
  const decor = chance.pick(DECORS);
  const room = { stage, decor };
  const table = chance.between(-0.4, 0.1);

  drawView(stage);
  drawFloor(stage, [ACROSS, [-5, 0]], decor.wood);
  drawRailing(stage, frontWall(0), ACROSS, 0, chance.pick(RAILINGS));
  stage.box(
    [
      [-3.2, ACROSS[0]],
      [0, CEILING + 1],
      [-5, 0],
    ],
    chance.pick([decor.wall, decor.feature]),
  );
  if (chance.sometimes()) {
    stage.box([ACROSS, [CEILING + 0.1, CEILING + 0.3], [-5, 0]], decor.wall);
  }
  stage.boxes(
    marks(ACROSS, 0.4).map((x): Box => [around(x, 0.08), [CEILING, CEILING + 0.1], [-5, 0]]),
    decor.wood,
  );
  stage.box([ACROSS, [CEILING - 0.1, CEILING + 0.1], [-0.1, 0]], decor.wood);
  if (stage.light.lampsOn) {
    drawStringLights(stage);
  } else {
    drawShrub(stage, [-2.5, 2.6, -0.2], 1.1, 'bougainvillea');
  }
  for (const x of [0.9, 1.9]) {
    drawShrub(stage, [x, 0.93, -0.12], 0.7);
    stage.box([around(x, 0.65), [0.78, 0.97], [-0.22, -0.02]], '#bd6a45');
  }
  drawPotPlant(stage, [-2.45, 0, -0.45], chance.between(1.4, 1.9));
  if (chance.sometimes()) {
    drawSwing(room, [-1.25, 0.35, -0.8]);
  } else {
    drawSofa(room, [-1.8, -0.8], -0.3, 1);
    drawPendants(stage, [[-0.4, 2.15, -0.6]]);
  }
  drawRoundTable(stage, [table, 0.52, -0.9], 0.33, decor.wood);
  for (const x of around(table, 0.24)) {
    stage.cutout(
      [x, 0.52, -0.9],
      oval(0, 0, 0.07, 0.016, LINEN) + path('M-.03 0h.06l.015 .08h-.09Z', LINEN),
    );
  }
  drawPotPlant(stage, [2.3, 0, -0.6], chance.between(0.9, 1.3));
  return stage;
}
