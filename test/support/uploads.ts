import { createStore } from '../../src/store/createStore';

export const queuedPhoto = id => ({
  id,
  formId: 'flat',
  kind: 'photo',
  contentType: 'image/jpeg',
  durationSec: null,
  file: { keptName: `${id}.jpg`, storagePath: null },
  thumb: { keptName: `${id}-small.jpg`, storagePath: null },
  uploadState: 'local',
  sealed: false,
});

/** The app's real store, with as much of a phone around it as the upload queue needs. */
export const storeWithUploads = ({
  mediaStore,
  disk = new Map(),
  folder = '',
  discard = undefined,
}) =>
  createStore({
    firebase: { auth: { authStateReady: async () => {} } },
    device: { files: { uriOf: async name => `${folder}/${name}`, discard } },
    vendors: { mediaStore },
    storage: {
      getItem: async key => disk.get(key),
      setItem: async (key, value) => disk.set(key, value),
    },
  });
