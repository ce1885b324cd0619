import type { Listing } from '../../../domain/listing/listing';
import { toPage, type Page, type TimeCursor } from '../../../domain/queries/querySpec';
import { pendingListings, pendingSellers } from '../../../domain/queries/reviewQueries';
import type { SellerApplication } from '../../../domain/sellerApplication';
import { readQuery } from '../../services/documents';
import { api } from './api';
import { calling, pagedBy, reading } from './endpointKinds';

export const {
  usePendingListingsInfiniteQuery,
  usePendingSellersInfiniteQuery,
  useDecideListingMutation,
  useDecideSellerMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    pendingListings: build.infiniteQuery<Page<Listing>, void, TimeCursor | null>({
      infiniteQueryOptions: pagedBy(({ submittedAt, id }) => ({ at: submittedAt, id })),
      queryFn: reading(async ({ firebase }, { pageParam }) =>
        toPage(await readQuery<Listing>(firebase, pendingListings(pageParam))),
      ),
      keepUnusedDataFor: 0,
      providesTags: ['Listings'],
    }),
    pendingSellers: build.infiniteQuery<Page<SellerApplication>, void, TimeCursor | null>({
      infiniteQueryOptions: pagedBy(({ submittedAt, userId }) => ({ at: submittedAt, id: userId })),
      queryFn: reading(async ({ firebase }, { pageParam }) =>
        toPage(await readQuery<SellerApplication>(firebase, pendingSellers(pageParam))),
      ),
      keepUnusedDataFor: 0,
      providesTags: ['Sellers'],
    }),
    decideListing: build.mutation({
      queryFn: calling('decideListing'),
      invalidatesTags: ['Listings'],
    }),
    decideSeller: build.mutation({
      queryFn: calling('decideSeller'),
      invalidatesTags: ['Sellers'],
    }),
  }),
});
