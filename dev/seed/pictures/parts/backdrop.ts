import { HEIGHT, WIDTH } from '../camera';
import type { Chance } from '../chance';
import { mix } from '../colour';
import { marks, times } from '../geometry';
import { LAMPLIGHT } from '../light';
import type { Stage } from '../stage';
import { oval, path } from './flat';

const band = (top: number, bottom: number): string => `M0 ${top}H${WIDTH}V${bottom}H0Z`;

function hazy(stage: Stage, colour: string, haze: number): string {
  const [, middle, horizon] = stage.light.sky;
  return mix(stage.tone(colour, 'side'), mix(middle, horizon, 0.45), haze);
}

function puffs(chance: Chance): string {
  const arcs = [0.5, 0.9, 1.3, 0.8, 0.7].map((size, index) => {
    const radius = size * chance.between(28, 56);
    return `a${radius * 1.1} ${radius * 0.85} 0 0 1 ${radius * 2} ${Math.sign(index - 2) * 24}`;
  });
  return arcs.join('');
}

function streaks(chance: Chance): string {
  const wisps = times(3, () => {
    const half = chance.integer(90, 220);
    return `q${half} ${-half / 7} ${half * 2} -6q${-half} 16 ${-half * 2} 6m${chance.integer(-60, 110)} 19`;
  });
  return wisps.join('');
}

function drawSky(stage: Stage): void {
  const { chance, light, camera } = stage;
  stage.paint(path(band(0, camera.horizon + 2), stage.gradient(light.sky)));
  if (light.shadowLength > 1) {
    const [x, y] = [chance.between(90, 420), camera.horizon * chance.between(0.4, 0.62)];
    stage.paint(
      oval(x, y, 110, 110, stage.gradient(['#fff3d6cc', '#fff3d640', '#fff3d600'], 'radial')),
    );
    stage.paint(oval(x, y, 36, 36, '#fff8e4'));
  }
  const white = mix(light.sky[2], '#ffffff', light.lampsOn ? 0 : 0.8);
  const isStreaky = light.lampsOn || chance.sometimes(0.6);
  const fill = isStreaky ? `${white}50` : stage.gradient([`${white}b0`, `${white}00`]);
  for (const left of marks([-80, 950], chance.between(300, 520))) {
    const start = `M${left + chance.between(-90, 90)} ${camera.horizon * chance.between(0.14, 0.6)}`;
    stage.paint(path(start + (isStreaky ? streaks(chance) : puffs(chance)), fill));
  }
}

function drawRidge(stage: Stage, height: number, haze: number): void {
  const { chance, camera } = stage;
  const crests = marks([0, WIDTH + 200], 230).map(x => {
    const y = camera.horizon - height * chance.between(0.25, 1);
    return `S${x - 90} ${y} ${x} ${y}`;
  });
  stage.paint(
    path(
      `M-200 ${camera.horizon}${crests.join('')}V${camera.horizon}Z`,
      hazy(stage, '#6f8894', haze),
    ),
  );
}

function drawSkyline(stage: Stage, height: number, haze: number): void {
  const { chance, light, camera } = stage;
  const towers = marks([0, WIDTH], 62)
    .filter(() => chance.sometimes(0.62))
    .map(x => ({
      x: x + chance.integer(-20, 20),
      top: Math.round(camera.horizon - height * chance.between(0.3, 1)),
      width: chance.integer(32, 58),
    }));
  const bodies = towers.map(
    ({ x, top, width }) =>
      `M${x} ${camera.horizon}V${top}h8v-7h14v7H${x + width}V${camera.horizon}Z`,
  );
  const flanks = towers.map(
    ({ x, top, width }) => `M${x + width} ${top}l11 3V${camera.horizon}h-11Z`,
  );
  const windows = towers.flatMap(({ x, top, width }) =>
    marks([top + 10, camera.horizon], 15)
      .map(Math.round)
      .map(y =>
        light.lampsOn
          ? `M${x + chance.integer(4, width - 12)} ${y}h8v4h-8Z`
          : `M${x + 5} ${y}h${width - 10}v3H${x + 5}Z`,
      ),
  );
  stage.paint(path(flanks.join(''), hazy(stage, '#66788f', haze)));
  stage.paint(path(bodies.join(''), hazy(stage, '#a3b1c2', haze)));
  stage.paint(path(windows.join(''), light.lampsOn ? `${LAMPLIGHT}b0` : '#ffffff45'));
}

function drawTreeLine(stage: Stage, y: number, size: number, haze: number): void {
  const crowns = times(Math.ceil(WIDTH / size) + 4, index => {
    const width = size * stage.chance.between(0.6, 1.7);
    return `a${width * 0.56} ${width * 0.5} 0 0 1 ${width} ${Math.sin(index * 1.3 + y) * size * 0.3}`;
  });
  stage.paint(
    path(`M-20 ${y - size}${crowns.join('')}V${y + 4}H-20Z`, hazy(stage, '#4d8a5a', haze)),
  );
}

/** Sky, far layers that fade into the haze, and bare land up to the viewer's feet. */
export function drawBackdrop(stage: Stage, setting: 'city' | 'country', land = '#79a558'): void {
  const { horizon } = stage.camera;
  drawSky(stage);
  drawRidge(stage, 130, 0.78);
  if (setting === 'city') {
    drawSkyline(stage, horizon * 0.36, 0.56);
  } else {
    drawRidge(stage, 75, 0.6);
  }
  const near = stage.tone(land, 'top');
  stage.paint(
    path(
      band(horizon, HEIGHT),
      stage.gradient([
        mix(near, stage.light.sky[2], 0.4),
        near,
        mix(near, stage.light.shade, 0.25),
      ]),
    ),
  );
  drawTreeLine(stage, horizon, 17, 0.45);
}
