import type { AuditAction, AuditEntry } from '../../../domain/audit';
import type { Flag } from '../../../domain/flags';
import type { Listing } from '../../../domain/listing/listing';
import { toPage, type Page, type TimeCursor } from '../../../domain/queries/querySpec';
import {
  buildAuditLogQuery,
  buildFlagsQuery,
  buildReportOrdersQuery,
  pendingListings,
  pendingSellers,
} from '../../../domain/queries/reviewQueries';
import type { SellerApplication } from '../../../domain/sellerApplication';
import { countMatches, readQuery } from '../../services/documents';
import { api } from './api';
import { calling, createPageReader, pagedBy, reading } from './endpointKinds';

const QUEUE_QUERIES = {
  listings: pendingListings,
  sellers: pendingSellers,
  orders: buildReportOrdersQuery,
  flags: buildFlagsQuery,
};

export const {
  useQueueCountsQuery,
  useReviewContextQuery,
  useLazyNextPendingListingQuery,
  useFlagsInfiniteQuery,
  useResolveFlagMutation,
  useAuditLogInfiniteQuery,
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
    queueCounts: build.query<Partial<Record<string, number>>, void>({
      queryFn: reading(async ({ firebase }) => {
        const entries = Object.entries(QUEUE_QUERIES).map(async ([name, buildSpec]) => [
          name,
          await countMatches(firebase, buildSpec(null)),
        ]);
        return Object.fromEntries(await Promise.all(entries));
      }),
      keepUnusedDataFor: 0,
      providesTags: ['Listings', 'Sellers', 'Orders', 'Flags'],
    }),
    reviewContext: build.query({ queryFn: calling('getReviewContext'), keepUnusedDataFor: 0 }),
    nextPendingListing: build.query({
      queryFn: reading(
        async ({ firebase }, { after, reviewerId }: { after: TimeCursor; reviewerId: string }) => {
          const listings = await readQuery<Listing>(firebase, pendingListings(after));
          return listings.find(({ sellerId }) => sellerId !== reviewerId) ?? null;
        },
      ),
      keepUnusedDataFor: 0,
    }),
    flags: build.infiniteQuery<Page<Flag>, void, TimeCursor | null>({
      infiniteQueryOptions: pagedBy(({ submittedAt, id }) => ({ at: submittedAt, id })),
      queryFn: createPageReader<Flag>(buildFlagsQuery),
      keepUnusedDataFor: 0,
      providesTags: ['Flags'],
    }),
    resolveFlag: build.mutation({
      queryFn: calling('resolveFlag'),
      invalidatesTags: ['Flags', 'Listings'],
    }),
    auditLog: build.infiniteQuery<Page<AuditEntry>, AuditAction | null, TimeCursor | null>({
      infiniteQueryOptions: pagedBy(({ createdAt, id }) => ({ at: createdAt, id })),
      queryFn: reading(async ({ firebase }, { queryArg, pageParam }) =>
        toPage(await readQuery<AuditEntry>(firebase, buildAuditLogQuery(queryArg, pageParam))),
      ),
      keepUnusedDataFor: 0,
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
