import type { QuerySpec } from '../../../domain/queries/querySpec';
import { readPageAfter, watchQuery } from '../../services/documents';
import { api } from './api';
import { reading, watching } from './endpointKinds';

export interface HistoryRow {
  id: string;
}

/** A conversation's rows, newest first: a listener on the latest page, and older pages on demand. */
export const { useLatestRowsQuery, useLazyOlderPageQuery } = api.injectEndpoints({
  endpoints: build => ({
    latestRows: build.query<HistoryRow[], QuerySpec>(
      watching(({ firebase }, spec: QuerySpec) => watchQuery<HistoryRow>(firebase, spec)),
    ),
    olderPage: build.query({
      queryFn: reading(({ firebase }, { spec, afterId }: { spec: QuerySpec; afterId: string }) =>
        readPageAfter<HistoryRow>(firebase, spec, afterId),
      ),
      keepUnusedDataFor: 0,
    }),
  }),
});
