import { project } from '../camera';
import { mix } from '../colour';
import { marks, type Point, type Rectangle, type Span, times } from '../geometry';
import type { Stage } from '../stage';
import { leaf, oval, pair, path, stroke } from './flat';

/** From the depths of a crown to its sunlit tips. */
const FOLIAGE = {
  neem: ['#27593f', '#44834b', '#85b45a'],
  mango: ['#1b4a3c', '#2d6f4d', '#5c9c5e'],
  gulmohar: ['#3a5f38', '#d6402a', '#fb7b3c'],
  laburnum: ['#4a7239', '#dcaa2c', '#f9d95a'],
  bougainvillea: ['#2f5c3f', '#bd2670', '#f25fa3'],
} as const;
type Species = keyof typeof FOLIAGE;
type Clump = { x: number; y: number; radius: number };

const TREES: Species[] = ['neem', 'neem', 'mango', 'gulmohar', 'gulmohar', 'laburnum'];
const SHRUBS: Species[] = ['neem', 'neem', 'mango', 'mango', 'bougainvillea'];

/** A colour as it looks through the air between the camera and a point. */
export function toneAt(stage: Stage, at: Point, colour: string): string {
  const distance = stage.camera.focalLength / Math.abs(project(stage.camera, at).scale);
  return mix(stage.tone(colour), stage.light.sky[1], Math.min(0.5, distance / 700));
}

export function groundShadow({ light }: Stage, radius: number): string {
  return oval(radius * light.shadowLength * 0.4, 0, radius, radius * 0.12, `${light.shade}40`);
}

function foliage(stage: Stage, at: Point, size: number, species: Species, clumps: Clump[]): string {
  const { chance } = stage;
  // Far plants get fewer leaves, since each leaf costs as much to draw as a near one.
  const leafCount = Math.min(
    22,
    Math.floor((Math.abs(project(stage.camera, at).scale) * size) / 16),
  );
  const layers = FOLIAGE[species].map((colour, layer) => {
    const shapes = clumps.map(clump => {
      const radius = clump.radius * (1 - layer * 0.25);
      const [x, y] = [clump.x - layer * clump.radius * 0.13, clump.y + layer * clump.radius * 0.21];
      const leaves = times(leafCount, () => {
        const angle = chance.between(0, Math.PI * 2);
        const reach = radius * chance.between(0.72, 1.02);
        return leaf(
          x + Math.cos(angle) * reach,
          y + Math.sin(angle) * reach * 0.68,
          angle + chance.between(-1.3, 1.3),
          clump.radius * (0.52 - leafCount * 0.009),
          0.55,
        );
      });
      return `M${pair(x - radius, y)}a${pair(radius, radius * 0.7)} 0 1 0 0 -.001Z${leaves.join('')}`;
    });
    return path(shapes.join(''), toneAt(stage, at, colour));
  });
  return layers.join('');
}

export function drawTree(
  stage: Stage,
  at: Point,
  height: number,
  species: Species = stage.chance.pick(TREES),
): void {
  const { chance } = stage;
  const spread = species === 'gulmohar' ? 0.42 : 0.27;
  const clumps = marks([0, Math.PI], 0.62).map(angle => ({
    x: Math.cos(angle) * spread * chance.between(0.85, 1.15),
    y: 0.55 + Math.sin(angle) * chance.between(0.22, 0.34),
    radius: chance.between(0.14, 0.2),
  }));
  const bark = toneAt(stage, at, '#54402f');
  const boughs = clumps.map(({ x, y }) => `M0 .2Q0 .42 ${pair(x, y)}`).join('');
  const trunk = path('M-.03 0L-.014 .34H.014L.03 0Z', bark) + stroke(boughs, bark, 0.014);
  const crown = foliage(stage, at, height, species, [...clumps, { x: 0, y: 0.63, radius: 0.19 }]);
  stage.cutout(at, groundShadow(stage, 0.42) + trunk + crown, height);
}

export function drawShrub(
  stage: Stage,
  at: Point,
  width: number,
  species: Species = stage.chance.pick(SHRUBS),
): void {
  const clumps = [-0.27, 0, 0.27].map(x => ({
    x,
    y: 0.28 - Math.abs(x) * 0.5,
    radius: stage.chance.between(0.22, 0.32),
  }));
  stage.cutout(at, foliage(stage, at, width, species, clumps), width);
}

export function drawPalm(stage: Stage, at: Point, height: number): void {
  const { chance } = stage;
  const lean = chance.between(-0.13, 0.13);
  const frond = (heading: number): string => {
    const angle = heading + chance.between(-0.15, 0.15);
    const spine = (share: number, drop = 0): string =>
      pair(
        lean +
          Math.cos(angle) * 0.32 * share +
          drop * Math.sin(angle) * Math.sign(Math.cos(angle)) * 0.7,
        0.85 + Math.sin(angle) * 0.3 * share - 0.12 * share ** 2 - drop,
      );
    const rib = marks([0, 1], 0.14).map(share => spine(share, -0.006));
    const teeth = marks([1, 0.08], 0.085).map(
      share => `${spine(share, 0.004)} ${spine(share + 0.02, 0.075 * Math.sin(share * 2.6))}`,
    );
    return `M${[...rib, ...teeth].join(' ')}Z`;
  };
  const fronds = (headings: Span, colour: string): string =>
    path(marks(headings, 0.58).map(frond).join(''), toneAt(stage, at, colour));
  const trunk = path(
    `M-.02 0Q-.012 .5 ${lean - 0.009} .85h.018Q.014 .5 .02 0Z`,
    toneAt(stage, at, '#86705a'),
  );
  stage.cutout(
    at,
    groundShadow(stage, 0.2) +
      trunk +
      fronds([-0.5, 3.64], '#1f5740') +
      fronds([0.15, 3], '#56964e'),
    height,
  );
}

/** A loose row of trees and palms, which sets a building in its neighbourhood. */
export function drawGrove(stage: Stage, across: Span, z: number, height: number): void {
  const { chance } = stage;
  for (const x of marks(across, height * 0.85)) {
    const at: Point = [x + chance.between(-2, 2), 0, z + chance.between(-1.5, 1.5)];
    if (chance.sometimes(0.25)) {
      drawPalm(stage, at, height * chance.between(1.1, 1.45));
    } else {
      drawTree(
        stage,
        at,
        height * chance.between(0.75, 1.15),
        chance.pick(['neem', 'mango', chance.pick(TREES)]),
      );
    }
  }
}

export function drawGrass(stage: Stage, [across, deep]: Rectangle, tufts: number): void {
  const { chance } = stage;
  for (const colour of ['#5c8a45', '#b4c46e']) {
    const blades = times(tufts, () => {
      const [x, z] = [chance.between(...across), chance.between(...deep)];
      return [-0.18, 0, 0.18].map((lean): Point[] => [
        [x - 0.06, 0, z],
        [x + lean, chance.between(0.15, 0.36), z],
        [x + 0.06, 0, z],
      ]);
    });
    stage.shapes(blades.flat(), stage.tone(colour));
  }
}

export function drawPotPlant(stage: Stage, at: Point, height: number): void {
  const { chance } = stage;
  const breadth = chance.pick([0.2, 0.36, 0.5]);
  const greenery = FOLIAGE.mango.map(colour => {
    const sprigs = marks([-1, 1], 0.5).map(side => ({
      x: side * chance.between(0.05, 0.14),
      y: chance.between(0.34, 0.78 - Math.abs(side) * 0.15),
      angle: Math.PI / 2 - side * chance.between(0.6, 1.3),
    }));
    const stems = sprigs.map(({ x, y }) => `M0 .2Q0 ${y - 0.08} ${pair(x, y)}`);
    const leaves = sprigs.map(({ x, y, angle }) => leaf(x, y, angle, 0.24, breadth));
    return (
      stroke(stems.join(''), stage.tone(colour), 0.008) + path(leaves.join(''), stage.tone(colour))
    );
  });
  const clay = chance.pick(['#c2693f', '#f1ebe0', '#3a3f42', '#c9a468']);
  const pot =
    path('M-.12 .24H.12L.095 .01Q0 -.02 -.095 .01Z', stage.tone(clay)) +
    path('M.05 .24H.12L.095 .01L.04 0Z', stage.tone(clay, 'side'));
  stage.cutout(at, groundShadow(stage, 0.17) + greenery.join('') + pot, height);
}
