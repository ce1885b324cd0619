import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Search } from '../../../domain/queries/searchQueries';
import {
  filtersKey,
  hasFilters,
  NO_FILTERS,
  type SearchFilters,
} from '../../../domain/search/filters';
import type { SortOrder } from '../../../domain/search/sortOrders';

const RECENT_KEPT = 5;

const initialState: { current: Search; recent: SearchFilters[] } = {
  current: { filters: NO_FILTERS, sort: 'newest' },
  recent: [],
};

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    filtersChanged({ current }, { payload }: PayloadAction<Partial<SearchFilters>>) {
      // A budget to buy with is no budget for a month's rent, and launches are not let.
      if (payload.mode && payload.mode !== current.filters.mode) {
        Object.assign(current.filters, { minPrice: null, maxPrice: null, launchesOnly: false });
      }
      Object.assign(current.filters, payload);
    },
    /** Unlike a tap on a chip, a whole search joins the recent ones. */
    searchMade(search, { payload }: PayloadAction<SearchFilters>) {
      search.current.filters = payload;
      if (!hasFilters(payload)) return;
      const others = search.recent.filter(each => filtersKey(each) !== filtersKey(payload));
      search.recent = [payload, ...others].slice(0, RECENT_KEPT);
    },
    sortChosen({ current }, { payload }: PayloadAction<SortOrder>) {
      current.sort = payload;
    },
    recentCleared(search) {
      search.recent = [];
    },
  },
});

export const { filtersChanged, searchMade, sortChosen, recentCleared } = searchSlice.actions;
