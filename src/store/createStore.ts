import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { rememberEnhancer, rememberReducer } from 'redux-remember';
import type { Services } from '../services/services';
import { api } from './api/api';
import { saveDrafts } from './effects/drafts';
import { sendLanguageToProfile } from './effects/language';
import { runOutbox } from './effects/outbox';
import { unregisterPushWhileSignedOut } from './effects/push';
import { runUploadQueue } from './effects/uploadQueue';
import { PERSISTED, rootReducer, type RootState } from './rootReducer';
import type { AppDispatch } from './storeTypes';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

const EFFECTS = [
  runOutbox,
  runUploadQueue,
  saveDrafts,
  sendLanguageToProfile,
  unregisterPushWhileSignedOut,
];

export function createStore(services: Services): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  for (const effect of EFFECTS) effect(listeners.startListening);

  return configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: defaults =>
      // The two development checks walk the whole state on each action, too slow for long results.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    enhancers: defaults =>
      // Outermost, so that effects see the saved state arrive.
      defaults().prepend(rememberEnhancer(services.storage, PERSISTED, { prefix: 'pakka.' })),
  });
}
