import sharp from 'sharp';
import { drawPaper } from '../../dev/seed/pictures/drawPaper';
import { drawPicture, SCENES } from '../../dev/seed/pictures/drawPicture';

const SEEDS = Array.from({ length: 5 }, (_, seed) => seed);

describe.each(SCENES)('the %s picture', scene => {
  it('rasterises at 1200x800 to more than a flat colour', async () => {
    const image = sharp(Buffer.from(drawPicture(scene, 1)));
    const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
    expect(info).toMatchObject({ width: 1200, height: 800 });
    expect(new Set(data).size).toBeGreaterThan(100);
  });

  it('is the same for the same seed', () => {
    expect(drawPicture(scene, 7)).toBe(drawPicture(scene, 7));
  });

  it('differs by seed, with no text, filter or broken number', () => {
    const pictures = SEEDS.map(seed => drawPicture(scene, seed));
    expect(new Set(pictures).size).toBe(SEEDS.length);
    expect(pictures.join().match(/<text|<filter|NaN|Infinity|undefined/)?.[0]).toBeUndefined();
  });
});

it('draws an A4 paper marked SAMPLE, whose text stays text', async () => {
  const paper = drawPaper('Sale <deed>', ['Rao & Sons', '</text><script/>']);
  const { info } = await sharp(Buffer.from(paper)).jpeg().toBuffer({ resolveWithObject: true });
  expect(info.height / info.width).toBeCloseTo(297 / 210);
  expect(paper).toContain('>SAMPLE<');
  expect(paper).toContain('Rao &#38; Sons');
  expect(paper).not.toMatch(/<deed|<script/);
});
