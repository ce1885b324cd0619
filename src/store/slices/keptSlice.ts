import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Listing } from '../../../domain/listing/listing';
import { itemsOf } from '../../../domain/queries/querySpec';
import type { Search } from '../../../domain/queries/searchQueries';
import { filtersKey } from '../../../domain/search/filters';
import type { Millis } from '../../../domain/time';
import { searchApi } from '../api/searchApi';

const SEARCHES_KEPT = 2;
const RESULTS_KEPT = 40;

/** What the server last said of a listing. One that has gone keeps its last details, if any. */
export interface Copy {
  listing: Listing | null;
  isGone: boolean;
  at: Millis;
}

interface Kept {
  /** The latest first. */
  results: { key: string; ids: string[]; at: Millis }[];
  /** The latest first. Null until the server has answered once. */
  shortlist: string[] | null;
  compared: string[];
  copies: Record<string, Copy>;
}

const initialState: Kept = { results: [], shortlist: null, compared: [], copies: {} };

export const searchKey = ({ filters, sort }: Search): string => `${sort}|${filtersKey(filters)}`;

/** Records the server's answer about `ids`, and forgets the copies that nothing names. */
function learn(kept: Kept, ids: string[], found: (Listing | null)[], at: Millis): void {
  for (const id of ids) {
    const listing = found.find(each => each?.id === id && each.status === 'live');
    kept.copies[id] = {
      listing: listing ?? kept.copies[id]?.listing ?? null,
      isGone: !listing,
      at,
    };
  }
  const named = new Set([
    ...kept.results.flatMap(each => each.ids),
    ...(kept.shortlist ?? []),
    ...kept.compared,
  ]);
  for (const id of Object.keys(kept.copies)) if (!named.has(id)) delete kept.copies[id];
}

const { search, listing, liveListings } = searchApi.endpoints;

/** The listings that open offline. Only answers change it, so a failure overwrites nothing. */
export const keptSlice = createSlice({
  name: 'kept',
  initialState,
  reducers: {
    shortlistReceived(kept, { payload }: PayloadAction<string[]>) {
      kept.shortlist = payload;
    },
    shortlistChanged(
      kept,
      {
        payload,
      }: PayloadAction<{
        listingId: string;
        listing: Listing | null;
        isListed: boolean;
        at: Millis;
      }>,
    ) {
      const { listingId, isListed, at } = payload;
      const others = kept.shortlist?.filter(id => id !== listingId) ?? [];
      kept.shortlist = isListed ? [listingId, ...others] : others;
      learn(kept, kept.copies[listingId] ? [] : [listingId], [payload.listing], at);
    },
    comparisonJoined(kept, { payload }: PayloadAction<{ listing: Listing; at: Millis }>) {
      kept.compared.push(payload.listing.id);
      kept.copies[payload.listing.id] ??= { ...payload, isGone: false };
    },
    comparisonLeft(kept, { payload }: PayloadAction<string>) {
      kept.compared = kept.compared.filter(id => id !== payload);
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(search.matchFulfilled, (kept, { payload, meta }) => {
        // Fetching a later page says nothing new about the first ones.
        const isNextPage = 'direction' in meta.arg && !!meta.arg.direction;
        const at = meta.fulfilledTimeStamp;
        const key = searchKey(meta.arg.originalArgs);
        const listings = itemsOf(payload).slice(0, RESULTS_KEPT);
        const ids = listings.map(({ id }) => id);
        const earlier = isNextPage ? kept.results.find(each => each.key === key) : undefined;
        if (earlier?.ids.length === RESULTS_KEPT) return;
        const others = kept.results.filter(each => each.key !== key);
        kept.results = [{ key, ids, at: earlier?.at ?? at }, ...others].slice(0, SEARCHES_KEPT);
        learn(kept, ids.slice(earlier?.ids.length), listings, at);
      })
      .addMatcher(listing.matchFulfilled, (kept, { payload, meta }) =>
        learn(kept, [meta.arg.originalArgs], [payload], meta.fulfilledTimeStamp),
      )
      .addMatcher(liveListings.matchFulfilled, (kept, { payload, meta }) =>
        learn(kept, meta.arg.originalArgs, payload, meta.fulfilledTimeStamp),
      ),
});

export const { shortlistReceived, shortlistChanged, comparisonJoined, comparisonLeft } =
  keptSlice.actions;
