import { readdirSync, writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { keptFiles } from '../../../src/device/keptFiles';
import * as fs from './fakes/fs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakes/fs'));
jest.mock('react-native-nitro-image', () => require('./fakes/nitroImage'));

beforeEach(fs.resetDisk);
afterAll(fs.removeDisk);

const deed = () => fs.pickedFile('దస్తావేజు 100%.pdf', 'application/pdf', 'deed');

describe('kept files', () => {
  it('keeps a copy under a relative name, out of backups', async () => {
    const name = await keptFiles.keep(deed());
    await fs.unlink(fs.TemporaryDirectoryPath);

    expect(name).toMatch(/^[\w-]+\.pdf$/);
    expect(String(fs.bytesAt(await keptFiles.uriOf(name)))).toBe('deed');
    expect(fs.mkdir).toHaveBeenLastCalledWith(expect.any(String), {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('discards one of two copies, however often it is asked', async () => {
    const [first, second] = [await keptFiles.keep(deed()), await keptFiles.keep(deed())];
    await Promise.all([keptFiles.discard(first), keptFiles.discard(first)]);

    await expect(keptFiles.uriOf(first)).rejects.toThrow('is gone');
    await expect(keptFiles.uriOf(second)).resolves.toContain(second);
  });

  it('rejects when a file could not be discarded', async () => {
    const name = await keptFiles.keep(deed());
    fs.unlink.mockRejectedValueOnce(new Error('EPERM'));
    await expect(keptFiles.discard(name)).rejects.toThrow('EPERM');
  });

  it('discards the copies that pickers and viewers left too', async () => {
    await keptFiles.keep(deed());
    writeFileSync(`${fs.CachesDirectoryPath}/viewed.pdf`, 'deed');
    await keptFiles.discardAll();
    await keptFiles.discardAll();

    const folders = [fs.DocumentDirectoryPath, fs.CachesDirectoryPath, fs.TemporaryDirectoryPath];
    expect(folders.flatMap(folder => readdirSync(folder))).toEqual([]);
  });
});

describe.each(['android', 'ios'])('a photo kept on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  /** Three coloured corners and a transparent one, so that every turn and flip shows. */
  const corners = () =>
    sharp(
      Buffer.from(`<svg width="400" height="200">
      <rect width="200" height="100" fill="red"/>
      <rect x="200" width="200" height="100" fill="lime"/>
      <rect y="100" width="200" height="100" fill="blue"/>
    </svg>`),
    );

  async function coloursOf(image) {
    const pixels = await image.resize(2, 2, { fit: 'fill' }).raw().toBuffer();
    return [...pixels].map(level => Math.round(level / 255));
  }

  async function keep(bytes, maxEdge) {
    const name = await keptFiles.keepPhoto(
      fs.pickedFile('my flat.jpg', 'image/jpg', bytes),
      maxEdge,
    );
    return sharp(fs.bytesAt(await keptFiles.uriOf(name)));
  }

  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'is upright and has no GPS tag, from orientation %i',
    async orientation => {
      const taken = await corners()
        .withMetadata({ orientation })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '17/1 26/1 0/1' } })
        .jpeg()
        .toBuffer();
      const kept = await keep(taken, 100);

      const { format, width, height, exif } = await kept.metadata();
      expect([width, height]).toEqual(orientation > 4 ? [50, 100] : [100, 50]);
      expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
      expect(await coloursOf(kept)).toEqual(await coloursOf(sharp(taken).autoOrient()));
    },
  );

  it('is never enlarged, and is white where it was transparent', async () => {
    const kept = await keep(await corners().png().toBuffer(), 1600);
    expect(await kept.metadata()).toMatchObject({ format: 'jpeg', width: 400, height: 200 });
    expect((await coloursOf(kept)).slice(-3)).toEqual([1, 1, 1]);
  });

  it.each(['jpeg', 'png', 'webp', 'gif'])('can be a large %s', async format => {
    const noise = { type: 'gaussian', mean: 128, sigma: 60 };
    const grainy = sharp({ create: { width: 800, height: 600, channels: 3, noise } });
    const kept = await keep(await grainy.toFormat(format, { effort: 1 }).toBuffer(), 400);
    expect(await kept.metadata()).toMatchObject({ format: 'jpeg', width: 400, height: 300 });
  });

  it('is refused when it is no picture', async () => {
    await expect(keep('not a picture', 100)).rejects.toMatchObject({
      facts: { code: 'fileRefused' },
    });
  });
});
