import { SECOND } from '../../domain/time';
import { STALL_LIMIT } from '../../src/services/uploadFile';
import { detach } from '../../src/store/effects/attachments';
import { PARALLEL_UPLOADS } from '../../src/store/effects/uploadQueue';
import { attachmentsAdded, uploadStateChanged } from '../../src/store/slices/attachmentsSlice';
import { networkChanged } from '../../src/store/slices/phoneSlice';
import { queuedPhoto, storeWithUploads } from '../support/uploads';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());
const pass = (time = 200) => jest.advanceTimersByTimeAsync(time);

/** One run of the app, with a media store whose every upload waits to be told how it ends. */
async function launch(options = {}) {
  const uploads = [];
  const held = new Set();
  const mediaStore = {
    put: ({ uri, signal }, progress) =>
      new Promise((resolve, fail) => {
        const finish = () => held.add(uri) && resolve(uri);
        uploads.push({ uri, signal, progress, finish, fail, at: Date.now() });
      }),
    remove: async path => held.delete(path),
  };
  const store = storeWithUploads({ mediaStore, ...options });
  await pass();
  return {
    ...store,
    uploads,
    held,
    states: () => store.getState().attachments.map(file => file.uploadState),
    add: (...files) => store.dispatch(attachmentsAdded(files)) && pass(),
  };
}
const single = id => ({ ...queuedPhoto(id), thumb: null });

test('after a restart, with the folder moved, it sends only what is left', async () => {
  const disk = new Map();
  const before = await launch({ disk, folder: '/old' });
  await before.add(queuedPhoto('hall'));
  before.uploads[0].finish();
  await pass();
  expect(before.states()).toEqual(['uploading']);

  const after = await launch({ disk: new Map(disk), folder: '/new' });
  expect(after.uploads.map(({ uri }) => uri)).toEqual(['/new/hall.jpg']);
  after.uploads[0].finish();
  await pass();
  expect(after.getState().attachments).toMatchObject([
    { uploadState: 'done', thumb: { storagePath: '/old/hall-small.jpg' } },
  ]);
});

test('a cut network pauses an upload for as long as it lasts, without failing it', async () => {
  const app = await launch();
  await app.add(single('hall'));
  app.dispatch(networkChanged(false));
  await pass(10 * STALL_LIMIT);
  expect([app.states(), app.uploads.map(({ signal }) => signal.aborted)]).toEqual([
    ['local'],
    [true],
  ]);

  app.dispatch(networkChanged(true));
  await pass();
  app.uploads[1].finish();
  await pass();
  expect(app.states()).toEqual(['done']);
});

test('it backs off, fails after three tries, and goes again on Retry', async () => {
  const app = await launch();
  await app.add(single('hall'));
  const pauses = [];
  for (const attempt of [0, 1, 2]) {
    const failedAt = Date.now();
    app.uploads[attempt].fail(new Error('503'));
    await pass(10 * SECOND);
    pauses.push(app.uploads[attempt + 1]?.at - failedAt);
  }
  expect([pauses, app.states()]).toEqual([[SECOND, 4 * SECOND, NaN], ['failed']]);
  app.dispatch(uploadStateChanged({ id: 'hall', state: 'local' }));
  await pass();
  expect(app.uploads).toHaveLength(4);
});

test('an upload that never answers blocks no other and fails, while a slow one goes on', async () => {
  const app = await launch();
  await app.add(...['stalled', 'slow', 'a', 'b', 'c', 'd'].map(single));
  expect(app.uploads).toHaveLength(PARALLEL_UPLOADS);
  for (const index of [2, 3, 4, 5]) {
    app.uploads[index].finish();
    await pass();
  }
  expect(app.states()).toEqual(['uploading', 'uploading', 'done', 'done', 'done', 'done']);

  for (let tenths = 1; tenths <= 8; tenths++) {
    app.uploads[1].progress(tenths / 10);
    await pass(STALL_LIMIT / 2);
  }
  expect([app.states().slice(0, 2), app.getState().progress.slow]).toEqual([
    ['failed', 'uploading'],
    80,
  ]);
});

test('removing a photo mid-upload leaves nothing, even if the store finishes anyway', async () => {
  const discarded = [];
  const app = await launch({ discard: async name => discarded.push(name) });
  await app.add(queuedPhoto('hall'));
  app.uploads[0].finish();
  await pass();
  expect(app.held.size).toBe(1);
  await app.dispatch(detach(app.getState().attachments));
  await pass();
  app.uploads[1].finish();
  await pass();
  expect([app.states(), [...app.held], discarded]).toEqual([
    [],
    [],
    ['hall.jpg', 'hall-small.jpg'],
  ]);
});
