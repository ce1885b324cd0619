import { createSelector } from '@reduxjs/toolkit';
import { itemsOf } from '../../domain/queries/querySpec';
import { searchApi } from './api/searchApi';
import type { RootState } from './rootReducer';
import type { Copy } from './slices/keptSlice';

/** The shortlist's ids, with the changes that are on their way to the server. */
export const selectShortlist = createSelector(
  [(state: RootState) => state.kept.shortlist, (state: RootState) => state.hearts],
  (confirmed, hearts) =>
    [...new Set([...Object.keys(hearts), ...(confirmed ?? [])])].filter(id => hearts[id] !== false),
);

/** What the phone already knows of a listing: a kept copy, or its card in the current results. */
export function selectCopy(state: RootState, listingId: string): Copy | undefined {
  const kept = state.kept.copies[listingId];
  if (kept) return kept;
  const { data, fulfilledTimeStamp: at } = searchApi.endpoints.search.select(state.search.current)(
    state,
  );
  const listing = data && itemsOf(data).find(({ id }) => id === listingId);
  return listing && at ? { listing, isGone: false, at } : undefined;
}
