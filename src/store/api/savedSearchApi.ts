import type { SavedSearch } from '../../../domain/search/savedSearch';
import { watchQuery, writeDocuments } from '../../services/documents';
import { api } from './api';
import { watching, writing } from './endpointKinds';

const getSearchPath = ({ userId, id }: SavedSearch): string =>
  `users/${userId}/savedSearches/${id}`;

export const { useSavedSearchesQuery, useStoreSearchMutation, useDeleteSearchMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      savedSearches: build.query<SavedSearch[], string>(
        watching(({ firebase }, userId: string) =>
          watchQuery<SavedSearch>(firebase, { from: `users/${userId}/savedSearches` }),
        ),
      ),
      storeSearch: build.mutation({
        queryFn: writing(({ firebase }, search: SavedSearch) =>
          writeDocuments(firebase, { [getSearchPath(search)]: search }),
        ),
      }),
      deleteSearch: build.mutation({
        queryFn: writing(({ firebase }, search: SavedSearch) =>
          writeDocuments(firebase, { [getSearchPath(search)]: null }),
        ),
      }),
    }),
  });
