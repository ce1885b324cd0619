import type { Listing } from '../../../domain/listing/listing';
import type { Page, TimeCursor } from '../../../domain/queries/querySpec';
import { pendingListings, pendingSellers } from '../../../domain/queries/reviewQueries';
import type { SellerApplication } from '../../../domain/sellerApplication';
import { api } from './api';
import { calling, createPageReader, pagedBy } from './endpointKinds';

export const {
  usePendingListingsInfiniteQuery,
  usePendingSellersInfiniteQuery,
  useDecideListingMutation,
  useDecideSellerMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    pendingListings: build.infiniteQuery<Page<Listing>, void, TimeCursor | null>({
      infiniteQueryOptions: pagedBy(({ submittedAt, id }) => ({ at: submittedAt, id })),
      queryFn: createPageReader<Listing>(pendingListings),
      keepUnusedDataFor: 0,
      providesTags: ['Listings'],
    }),
    pendingSellers: build.infiniteQuery<Page<SellerApplication>, void, TimeCursor | null>({
      infiniteQueryOptions: pagedBy(({ submittedAt, userId }) => ({ at: submittedAt, id: userId })),
      queryFn: createPageReader<SellerApplication>(pendingSellers),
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
