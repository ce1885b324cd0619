import type { SellerListing } from '../../../domain/listing/listing';
import { listingsOfSeller, type ListingKey } from '../../../domain/queries/sellerQueries';
import { watchQuery } from '../../services/documents';
import { readDossier } from '../../services/listings';
import { api } from './api';
import { calling, reading, watching } from './endpointKinds';

export const {
  useSellerListingsQuery,
  useDossierQuery,
  useRelistListingMutation,
  useConfirmAvailabilityMutation,
  useDeleteListingMutation,
  useSubmitListingMutation,
  useWithdrawListingMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    sellerListings: build.query<SellerListing[], string>(
      watching(({ firebase }, sellerId: string) =>
        watchQuery<SellerListing>(firebase, listingsOfSeller(sellerId)),
      ),
    ),
    // Nobody should edit or judge an old copy, so it is not kept.
    dossier: build.query({
      queryFn: reading(({ firebase }, key: ListingKey) => readDossier(firebase, key)),
      keepUnusedDataFor: 0,
    }),
    submitListing: build.mutation({
      queryFn: calling('submitListing'),
      invalidatesTags: ['Listings'],
    }),
    confirmAvailability: build.mutation({ queryFn: calling('confirmAvailability') }),
    relistListing: build.mutation({ queryFn: calling('relistListing') }),
    deleteListing: build.mutation({
      queryFn: calling('deleteListing'),
      invalidatesTags: ['Listings'],
    }),
    withdrawListing: build.mutation({
      queryFn: calling('withdrawListing'),
      invalidatesTags: ['Listings'],
    }),
  }),
});
