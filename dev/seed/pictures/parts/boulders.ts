import type { Point } from '../geometry';
import type { Stage } from '../stage';
import { path } from './flat';
import { drawShrub, groundShadow, toneAt } from './plants';

const STONE = 'M-.8 0Q-1.1 .3 -.95 .8Q-.75 1.35 -.1 1.4Q.65 1.42 .92 .9Q1.12 .3 .8 0Z';
const SUNLIT_FACE =
  'M-.86 .16Q-1.06 .4 -.95 .8Q-.75 1.35 -.1 1.4Q.3 1.41 .55 1.26Q.55 .6 .1 .3Q-.4 .1 -.86 .16Z';
const PILE = [
  { x: 0.02, y: 0.6, size: 0.17 },
  { x: 0.2, y: 0.3, size: 0.2 },
  { x: -0.12, y: 0.32, size: 0.24 },
  { x: 0.3, y: 0, size: 0.28 },
  { x: -0.25, y: 0, size: 0.3 },
  { x: 0.62, y: 0, size: 0.14 },
  { x: -0.62, y: 0, size: 0.12 },
];

/** A pile of the Deccan's balancing granite. */
export function drawBoulders(stage: Stage, at: Point, height: number): void {
  const { chance } = stage;
  const shade = toneAt(stage, at, '#7f6f6c');
  const sunlit = stage.gradient(['#ad9785', '#dfcab0'].map(colour => toneAt(stage, at, colour)));
  const stones = PILE.slice(chance.integer(0, 2)).map(
    ({ x, y, size }) =>
      `<g transform="translate(${x} ${y - 0.02}) rotate(${chance.integer(-9, 9)}) scale(${size * chance.between(0.9, 1.25)} ${size})">${path(STONE, shade)}${path(SUNLIT_FACE, sunlit)}</g>`,
  );
  stage.cutout(at, groundShadow(stage, 0.8) + stones.join(''), height);
  drawShrub(
    stage,
    [at[0] + height * chance.between(-0.4, 0.4), at[1], at[2] - 1],
    height * 0.45,
    'neem',
  );
}
