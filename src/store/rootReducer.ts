import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { api } from './api/api';
import { attachmentsSlice } from './slices/attachmentsSlice';
import { composerSlice } from './slices/composerSlice';
import { denialsSlice } from './slices/denialsSlice';
import { draftsSlice } from './slices/draftsSlice';
import { findingDraftsSlice } from './slices/findingDraftsSlice';
import { heartsSlice } from './slices/heartsSlice';
import { keptSlice } from './slices/keptSlice';
import { originSlice } from './slices/originSlice';
import { outboxSlice } from './slices/outboxSlice';
import { phoneSlice } from './slices/phoneSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { progressSlice } from './slices/progressSlice';
import { pushSlice } from './slices/pushSlice';
import { searchSlice } from './slices/searchSlice';
import { sessionSlice, userChanged } from './slices/sessionSlice';
import { toastSlice } from './slices/toastSlice';

/** The version of what is persisted. A release that changes its shape raises this and migrates. */
const STORED_FORMAT = 1;

const slices = combineSlices(
  { format: (stored: number = STORED_FORMAT) => stored },
  api,
  attachmentsSlice,
  composerSlice,
  denialsSlice,
  draftsSlice,
  findingDraftsSlice,
  heartsSlice,
  keptSlice,
  originSlice,
  outboxSlice,
  phoneSlice,
  preferencesSlice,
  progressSlice,
  pushSlice,
  searchSlice,
  sessionSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof slices>;

export const PERSISTED: (keyof RootState)[] = [
  'format',
  'attachments',
  'composer',
  'denials',
  'drafts',
  'findingDrafts',
  'kept',
  'outbox',
  'preferences',
  'search',
  'session',
];

/** State belongs to one user unless it is named here, so a new slice is wiped by default. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && userChanged.match(action)) {
    const { phone, preferences, denials } = state;
    return slices({ phone, preferences, denials, api: state.api }, action);
  }
  return slices(state, action);
}
