import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Search } from '../../../domain/queries/searchQueries';
import { NO_FILTERS, type SearchFilters } from '../../../domain/search/filters';

const initialState: Search = { filters: NO_FILTERS, sort: 'newest' };

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    filtersChanged(search, { payload }: PayloadAction<Partial<SearchFilters>>) {
      Object.assign(search.filters, payload);
    },
  },
});

export const { filtersChanged } = searchSlice.actions;
