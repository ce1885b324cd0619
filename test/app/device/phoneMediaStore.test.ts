import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import express from 'express';
import { MEDIA_ROUTE } from '../../../dev/mediaClient';
import { createPhoneMediaStore } from '../../../dev/phone/mediaStore';
import { createMediaFolder } from '../../../dev/standIns/mediaFolder';
import { mediaRoutes } from '../../../dev/standIns/mediaRoutes';
import * as fs from './fakes/fs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakes/fs'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
// The server never sees a phone's bytes, so it has no format to read.
jest.mock('../../../dev/standIns/readFormat', () => ({}));

const folder = createMediaFolder(`${fs.CachesDirectoryPath}/server`);
const auth = { currentUser: { getIdToken: async () => 'seller' } };
let server, origin, store;

beforeAll(async () => {
  server = express()
    .use(
      MEDIA_ROUTE,
      mediaRoutes(folder, async token => token),
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
});

beforeEach(() => {
  fs.resetDisk();
  store = createPhoneMediaStore(auth, origin);
});

afterAll(() => {
  server.close();
  fs.removeDisk();
});

const putDeed = (signal = new AbortController().signal) =>
  store.put(
    { ...fs.pickedFile('deed.pdf', 'application/pdf', 'deed'), visibility: 'private', signal },
    () => {},
  );
const filesOnPhone = () => readdirSync(`${fs.DocumentDirectoryPath}/stand-in-media`);

describe("the phone's stand-in media store", () => {
  it('keeps the bytes and tells the dev server about them', async () => {
    const path = await putDeed();
    expect(await folder.inspect(path)).toMatchObject({
      uploaderId: 'seller',
      visibility: 'private',
      bytes: 4,
    });
    expect(String(fs.bytesAt(await folder.link(path, 1000)))).toBe('deed');
    expect(String(fs.bytesAt(store.urlOf(path)))).toBe('deed');
  });

  it('leaves sample photos to the dev server', () => {
    expect(store.urlOf('public/tower')).toBe(`${origin}/stand-ins/media/public/tower`);
  });

  it('removes a file from both places, also after a restart', async () => {
    const path = await putDeed();
    await createPhoneMediaStore(auth, origin).remove(path);
    expect(await folder.inspect(path)).toBeNull();
    expect(filesOnPhone()).toEqual([]);
  });

  it('refuses to remove a submitted file', async () => {
    const path = await putDeed();
    await folder.seal(path);
    await expect(store.remove(path)).rejects.toMatchObject({ facts: { code: 'forbidden' } });
    expect(filesOnPhone()).toHaveLength(1);
  });

  it('keeps nothing of a cancelled upload', async () => {
    await expect(putDeed(AbortSignal.abort())).rejects.toThrow();
    expect(filesOnPhone()).toEqual([]);
  });
});
