import type { Listing } from '../../../domain/listing/listing';
import type { MarketRates } from '../../../domain/pricing/marketRates';
import type { Page } from '../../../domain/queries/querySpec';
import type { Search } from '../../../domain/queries/searchQueries';
import { searchPage } from '../../../domain/search/searchPage';
import { cursorAt, type SearchCursor } from '../../../domain/search/sortOrders';
import { readDocument, readQuery } from '../../services/documents';
import { readListing, readLiveListings } from '../../services/listings';
import { api } from './api';
import { calling, pagedBy, reading } from './endpointKinds';

export const searchApi = api.injectEndpoints({
  endpoints: build => ({
    search: build.infiniteQuery<Page<Listing>, Search, SearchCursor | null>({
      infiniteQueryOptions: pagedBy(cursorAt),
      queryFn: reading(({ firebase }, { queryArg, pageParam }) =>
        searchPage(spec => readQuery(firebase, spec), queryArg, pageParam),
      ),
      providesTags: ['Listings'],
    }),
    liveListings: build.query({
      queryFn: reading(({ firebase }, ids: string[]) => readLiveListings(firebase, ids)),
      keepUnusedDataFor: 0,
    }),
    marketRates: build.query({
      queryFn: reading(({ firebase }, marketKey: string) =>
        readDocument<MarketRates>(firebase, `marketRates/${marketKey}`),
      ),
      providesTags: ['Listings'],
    }),
    countView: build.mutation({ queryFn: calling('countView') }),
    listing: build.query({
      queryFn: reading(({ firebase }, id: string) => readListing(firebase, id)),
      providesTags: ['Listings'],
    }),
  }),
});

export const {
  useSearchInfiniteQuery,
  useListingQuery,
  useLiveListingsQuery,
  useCountViewMutation,
  useMarketRatesQuery,
} = searchApi;
