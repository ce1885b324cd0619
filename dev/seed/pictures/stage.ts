import { type Camera, HEIGHT, outline, project, WIDTH } from './camera';
import type { Chance } from './chance';
import { mix } from './colour';
import { type Box, level, type Point, type Rectangle } from './geometry';
import { type Facing, illuminate, type Light } from './light';

type Shape = readonly Point[];

/**
 * Paints shapes given in metres onto an SVG. Later shapes cover earlier ones, and cameras stand to
 * the right of their subject, so scenes paint from back to front and from left to right.
 */
export class Stage {
  private readonly gradients = new Map<string, { id: string; markup: string }>();
  private readonly layers: string[] = [];
  readonly chance: Chance;
  readonly light: Light;
  readonly camera: Camera;

  constructor(chance: Chance, light: Light, camera: Camera) {
    this.chance = chance;
    this.light = light;
    this.camera = camera;
  }

  tone(colour: string, facing: Facing = 'front'): string {
    return illuminate(this.light, colour, facing);
  }

  /** A fill that runs through the colours from top to bottom, or from the centre outwards. */
  gradient(colours: readonly string[], kind: 'linear' | 'radial' = 'linear'): string {
    const key = [kind, ...colours].join();
    const id = this.gradients.get(key)?.id ?? `g${this.gradients.size}`;
    const stops = colours.map(
      (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
    );
    const direction = kind === 'linear' ? ' x2="0" y2="1"' : '';
    const markup = `<${kind}Gradient id="${id}"${direction}>${stops.join('')}</${kind}Gradient>`;
    this.gradients.set(key, { id, markup });
    return `url(#${id})`;
  }

  /** Adds markup measured in pixels. */
  paint(markup: string): void {
    this.layers.push(markup);
  }

  /** Stands flat markup, measured in metres with y upwards, on a point. */
  cutout(at: Point, markup: string, size = 1): void {
    const { x, y, scale } = project(this.camera, at);
    const zoom = scale * size;
    if (scale > 0 && Math.abs(x - WIDTH / 2) < WIDTH / 2 + zoom) {
      this.paint(`<g transform="matrix(${zoom} 0 0 ${-zoom} ${x} ${y})">${markup}</g>`);
    }
  }

  shapes(shapes: readonly Shape[], fill: string, opacity = 1): void {
    const data = this.trace(shapes);
    if (data) {
      this.paint(`<path d="${data}" fill="${fill}" fill-opacity="${opacity}"/>`);
    }
  }

  lines(lines: readonly Shape[], colour: string, pixels: number): void {
    this.paint(
      `<path d="${this.trace(lines)}" fill="none" stroke="${colour}" stroke-width="${pixels}"/>`,
    );
  }

  /** Level patches of one material, which deepens towards the viewer. */
  ground(patches: readonly Rectangle[], colour: string): void {
    const lit = this.tone(colour, 'top');
    const fill = this.gradient([
      mix(lit, this.light.sky[2], 0.14),
      mix(lit, this.light.shade, 0.16),
    ]);
    this.shapes(
      patches.map(patch => level(patch)),
      fill,
    );
  }

  box(box: Box, colour: string): void {
    this.boxes([box], colour);
  }

  /** Boxes that don't hide one another share their paths, which keeps the SVG quick to draw. */
  boxes(boxes: readonly Box[], colour: string): void {
    const faces = boxes.flatMap(box => this.visibleFaces(box));
    for (const facing of ['under', 'top', 'side', 'front'] as const) {
      const shapes = faces.filter(face => face.facing === facing).map(face => face.shape);
      if (shapes.length > 0) {
        this.shapes(shapes, this.tone(colour, facing));
      }
    }
  }

  /** An upholstered box, which swells a little and has round corners. */
  softBox(box: Box, colour: string): void {
    const swell = project(this.camera, [box[0][0], 0, box[2][0]]).scale * 0.07;
    for (const { facing, shape } of this.visibleFaces(box)) {
      const lit = mix(this.tone(colour, facing), '#ffffff', facing === 'top' ? 0.1 : 0);
      const fill = this.gradient([lit, mix(lit, this.light.shade, facing === 'top' ? 0 : 0.2)]);
      this.paint(
        `<path d="${this.trace([shape])}" fill="${fill}" stroke="${fill}" stroke-width="${swell}" stroke-linejoin="round"/>`,
      );
    }
  }

  /** The shadow that a box throws on the ground, to its right. */
  shadow([[left, right], [, top], [near, far]]: Box): void {
    const reach = right + top * this.light.shadowLength;
    const drift = top * 0.15;
    this.shapes(
      [
        [
          [left, 0, near],
          [right, 0, near],
          [reach, 0, near - drift],
          [reach, 0, far],
          [left, 0, far],
        ],
      ],
      this.light.shade,
      0.3,
    );
  }

  glow(at: Point, radius: number, colour: string): void {
    const fill = this.gradient([`${colour}cc`, `${colour}38`, `${colour}00`], 'radial');
    this.cutout(at, `<circle r="1" fill="${fill}"/>`, radius);
  }

  toSvg(mirrored: boolean): string {
    const gradients = [...this.gradients.values()].map(({ markup }) => markup);
    const transform = mirrored ? ` transform="matrix(-1 0 0 1 ${WIDTH} 0)"` : '';
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}"><defs>${gradients.join('')}</defs><g${transform}>${this.layers.join('')}</g></svg>`;
  }

  private trace(shapes: readonly Shape[]): string {
    return shapes.map(shape => outline(this.camera, shape)).join('');
  }

  private visibleFaces([across, [bottom, top], deep]: Box): { facing: Facing; shape: Shape }[] {
    const [[left, right], [near, far], [x, y, z]] = [across, deep, this.camera.at];
    const edge = x > right ? right : left;
    const faces: { facing: Facing; shape: Shape }[] = [];
    if (x > right || x < left) {
      faces.push({
        facing: 'side',
        shape: [
          [edge, bottom, near],
          [edge, bottom, far],
          [edge, top, far],
          [edge, top, near],
        ],
      });
    }
    if (z < near) {
      faces.push({
        facing: 'front',
        shape: [
          [left, bottom, near],
          [right, bottom, near],
          [right, top, near],
          [left, top, near],
        ],
      });
    }
    if (y > top) {
      faces.push({ facing: 'top', shape: level([across, deep], top) });
    }
    if (y < bottom) {
      faces.push({ facing: 'under', shape: level([across, deep], bottom) });
    }
    return faces;
  }
}
