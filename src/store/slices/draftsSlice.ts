import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Millis } from '../../../domain/time';
import type { ListingFormValues } from '../../services/listingForm';

/** Unsent work on a listing, whether it is new or an edit of one that was submitted. */
export interface Draft {
  listingId: string;
  values: ListingFormValues;
  changedAt: Millis;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, Draft>,
  reducers: {
    draftChanged(drafts, { payload }: PayloadAction<Draft>) {
      drafts[payload.listingId] = payload;
    },
    draftClosed(drafts, { payload }: PayloadAction<string>) {
      delete drafts[payload];
    },
  },
});

export const { draftChanged, draftClosed } = draftsSlice.actions;
