import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TitleCheck } from '../../../domain/titleReport/checks';
import type { Finding, FindingResult } from '../../../domain/titleReport/findings';

export type FindingsForm = Record<
  TitleCheck,
  Omit<Finding, 'result' | 'checkedOn'> & { result: FindingResult | null; checkedOn: string | null }
>;

interface FindingDraft {
  /** The listing's revision when the checks were made. */
  revision: number;
  values: FindingsForm;
}

/** A reviewer's unsent findings, by listing id. A title check takes longer than the app stays open. */
export const findingDraftsSlice = createSlice({
  name: 'findingDrafts',
  initialState: {} as Record<string, FindingDraft>,
  reducers: {
    findingDraftChanged(
      drafts,
      { payload }: PayloadAction<{ listingId: string; draft: FindingDraft | null }>,
    ) {
      if (payload.draft) drafts[payload.listingId] = payload.draft;
      else delete drafts[payload.listingId];
    },
  },
});

export const { findingDraftChanged } = findingDraftsSlice.actions;
