import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Submission } from '../../../domain/listing/submission';
import type { StoredDraft } from '../../services/drafts';
import type { ListingFormValues } from '../../services/listingForm';
import {
  attachmentsAdded,
  attachmentsDropped,
  attachmentsReordered,
  uploadFinished,
} from './attachmentsSlice';

/** Unsent work on a listing. */
export interface Draft {
  listingId: string;
  values: ListingFormValues;
  /** What was last submitted, if this is an edit. An edit is kept only on the phone. */
  submitted: Submission | null;
  stored: StoredDraft | null;
  /** How many changes to the values and the files the server does not have. */
  unsaved: number;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, Draft>,
  reducers: {
    draftOpened(drafts, { payload }: PayloadAction<Draft>) {
      drafts[payload.listingId] = payload;
    },
    draftChanged(drafts, { payload }: PayloadAction<Pick<Draft, 'listingId' | 'values'>>) {
      const draft = drafts[payload.listingId];
      if (!draft) return;
      draft.values = payload.values;
      draft.unsaved++;
    },
    /** `unsaved` is as it was when the saving began. */
    draftStored(
      drafts,
      { payload }: PayloadAction<Pick<Draft, 'listingId' | 'stored' | 'unsaved'>>,
    ) {
      const draft = drafts[payload.listingId];
      if (!draft) return;
      draft.stored = payload.stored;
      draft.unsaved -= payload.unsaved;
    },
    draftClosed(drafts, { payload }: PayloadAction<string>) {
      delete drafts[payload];
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(attachmentsAdded, attachmentsDropped, attachmentsReordered, uploadFinished),
      (drafts, { payload }) => {
        for (const { formId } of [payload].flat()) if (drafts[formId]) drafts[formId].unsaved++;
      },
    ),
});

export const { draftOpened, draftChanged, draftStored, draftClosed } = draftsSlice.actions;
