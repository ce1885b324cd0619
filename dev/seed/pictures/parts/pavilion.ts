import { type Box, divide, inset, type Rectangle, type Span } from '../geometry';
import type { Stage } from '../stage';
import { frontWall, sideWall } from '../wall';
import { drawLedges, drawSlats, drawWindows, TEAK } from './facade';

/** One glass-fronted storey under a thin, deep roof: the unit of villas and clubhouses. */
export function drawPavilion(stage: Stage, box: Box, plaster: string, trim: string): void {
  const { chance } = stage;
  const [[left, right], [bottom, top], [near, far]] = box;
  const front = frontWall(near);
  const glazing: Span = [bottom + 0.2, top - 0.4];
  const screen = (right - left) * chance.between(0.2, 0.34);
  const [timber, glass] = chance.pick<Rectangle>([
    [
      [left, left + screen],
      [left + screen, right],
    ],
    [
      [right - screen, right],
      [left, right - screen],
    ],
  ]);

  stage.box(
    [
      [left - 0.5, right + 0.5],
      [top, top + 0.35],
      [near - 1.1, far],
    ],
    trim,
  );
  stage.box(box, plaster);
  drawSlats(stage, front, [timber, [bottom, top]], TEAK);
  drawWindows(stage, front, [[inset(glass, 0.5), glazing]]);
  drawWindows(
    stage,
    sideWall(right),
    divide([near, far], 2, 1.2).map(bay => [bay, inset(glazing, 0.3)]),
  );
  drawLedges(
    stage,
    front,
    [
      [
        [left, right],
        [top, top],
      ],
    ],
    1.1,
    TEAK,
  );
}
