import type { Page, TimeCursor } from '../../../domain/queries/querySpec';
import { buildPurchasesQuery } from '../../../domain/queries/reportQueries';
import { buildReportOrdersQuery } from '../../../domain/queries/reviewQueries';
import type { TitleFindings } from '../../../domain/titleReport/findings';
import type { ReportFile, ReportOrder, ReportPurchase } from '../../../domain/titleReport/purchase';
import { readDocument, watchQuery } from '../../services/documents';
import { buyReport, readPricedOffer } from '../../services/purchases';
import { api } from './api';
import { calling, createPageReader, pagedBy, reading, watching, writing } from './endpointKinds';

export const {
  usePurchasesQuery,
  useReportOfferQuery,
  useBuyReportMutation,
  useReportFileQuery,
  useReportOrdersInfiniteQuery,
  useTitleFindingsQuery,
  useRecordFindingsMutation,
  useDeclineOrderMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    purchases: build.query<ReportPurchase[], string>(
      watching(({ firebase }, userId: string) =>
        watchQuery<ReportPurchase>(firebase, buildPurchasesQuery(userId)),
      ),
    ),
    reportOffer: build.query({ queryFn: reading(readPricedOffer), keepUnusedDataFor: 0 }),
    buyReport: build.mutation({ queryFn: writing(buyReport) }),
    reportFile: build.query({
      queryFn: reading(({ firebase }, path: string) => readDocument<ReportFile>(firebase, path)),
      keepUnusedDataFor: 0,
    }),
    reportOrders: build.infiniteQuery<Page<ReportOrder>, void, TimeCursor | null>({
      infiniteQueryOptions: pagedBy(({ dueAt, id }) => ({ at: dueAt, id })),
      queryFn: createPageReader<ReportOrder>(buildReportOrdersQuery),
      keepUnusedDataFor: 0,
      providesTags: ['Orders'],
    }),
    titleFindings: build.query({
      queryFn: reading(({ firebase }, listingId: string) =>
        readDocument<TitleFindings>(firebase, `titleFindings/${listingId}`),
      ),
      keepUnusedDataFor: 0,
    }),
    recordFindings: build.mutation({
      queryFn: calling('recordFindings'),
      invalidatesTags: ['Orders', 'Listings'],
    }),
    declineOrder: build.mutation({ queryFn: calling('declineOrder'), invalidatesTags: ['Orders'] }),
  }),
});
