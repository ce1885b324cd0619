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
  bougainvillea: ['#2f5c3f', '#b3306c', '#e8709f'],
} as const;
type Species = keyof typeof FOLIAGE;
type Clump = { x: number; y: number; radius: number };

const TREES: Species[] = ['neem', 'neem', 'mango', 'gulmohar', 'gulmohar', 'laburnum'];
const SHRUBS: Species[] = ['neem', 'neem', 'mango', 'mango', 'bougainvillea'];

/** A colour as it looks through the air between the camera and a point. */
export function toneAt(stage: Stage, at: Point, colour: string): string {
  const pixelsPerMetre = Math.abs(project(stage.camera, at).scale);
  return mix(stage.tone(colour), stage.light.sky[1], Math.min(0.4, 1.5 / pixelsPerMetre));
}

export function groundShadow({ light }: Stage, radius: number): string {
  return oval(radius * light.shadowLength * 0.4, 0, radius, radius * 0.12, `${light.shade}40`);
}

function foliage(stage: Stage, at: Point, size: number, species: Species, clumps: Clump[]): string {
  const { chance } = stage;
  const zoom = Math.abs(project(stage.camera, at).scale) * size;
  // A ragged outline reads as leaves, and rasterises several times faster than leaves do.
  const ragged = ({ x, y, radius }: Clump): string => {
    const step = Math.min(0.7, Math.max(0.15, 6.5 / (radius * zoom)));
    const phase = chance.between(0, Math.PI * 2);
    const corners = marks([step, Math.PI * 2], step).map((heading, index) => {
      const angle = heading + chance.between(-0.8, 0.8) * step;
      const lobes = 0.17 * Math.sin(heading * 3 + phase) + 0.1 * Math.sin(heading * 7 + phase * 2);
      const reach = radius * (1 + lobes + (index % 2 ? 1 : -0.5) * chance.between(0, 0.2));
      return pair(x + Math.cos(angle) * reach * 1.1, y + Math.sin(angle) * reach * 0.62);
    });
    return `M${corners.join(' ')}Z`;
  };
  const layers = FOLIAGE[species].map((colour, layer) => {
    const shapes = clumps.map(({ x, y, radius }) =>
      ragged({
        x: x - layer * radius * chance.between(-0.08, 0.3),
        y: y + layer * radius * 0.21,
        radius: radius * (1.1 - layer * chance.between(0.14, 0.28)),
      }),
    );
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
  const boughs = clumps
    .slice(1, -1)
    .map(
      ({ x, y }) =>
        `M-.014 .27L${pair(x * 0.4 - 0.01, 0.44)} ${pair(x, y)} ${pair(x * 0.4 + 0.01, 0.44)} .014 .27Z`,
    );
  const trunk = path(`M-.028 0L-.016 .3H.016L.028 0Z${boughs.join('')}`, bark);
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
  const lean = chance.between(-0.08, 0.13);
  const leaflet = project(stage.camera, at).scale * height > 330 ? 0.1 : 0.22;
  const frond = (heading: number): string => {
    const angle = heading + chance.between(-0.15, 0.15);
    const spine = (share: number, drop = 0): string =>
      pair(
        lean +
          Math.cos(angle) * 0.32 * share +
          drop * Math.sin(angle) * Math.sign(Math.cos(angle)) * 0.7,
        0.85 + Math.sin(angle) * 0.3 * share - 0.12 * share ** 2 - drop,
      );
    const rib = marks([0, 1], 0.2).map(share => spine(share, -0.006));
    const teeth = marks([1, 0.08], leaflet).map(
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
  for (const x of marks(across, height * 1.15)) {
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
    const sprigs = marks([-1, 1], 0.66).map(side => ({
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
