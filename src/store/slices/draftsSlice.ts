import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { ListingFormValues } from '../../services/listingForm';
import { attachmentsAdded, attachmentsDropped } from './attachmentsSlice';

/** Unsent work on a listing. */
export interface Draft {
  listingId: string;
  values: ListingFormValues;
  /** Whether the listing has been submitted before. */
  isEdit: boolean;
  /** How often the values or the files have changed since it was opened. */
  changes: number;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, Draft>,
  reducers: {
    draftOpened(drafts, { payload }: PayloadAction<Omit<Draft, 'changes'>>) {
      drafts[payload.listingId] = { ...payload, changes: 0 };
    },
    draftChanged(drafts, { payload }: PayloadAction<Pick<Draft, 'listingId' | 'values'>>) {
      const draft = drafts[payload.listingId];
      if (!draft) return;
      draft.values = payload.values;
      draft.changes++;
    },
    draftClosed(drafts, { payload }: PayloadAction<string>) {
      delete drafts[payload];
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(attachmentsAdded, attachmentsDropped), (drafts, { payload }) => {
      for (const { formId } of payload) if (drafts[formId]) drafts[formId].changes++;
    }),
});

export const { draftOpened, draftChanged, draftClosed } = draftsSlice.actions;
