import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { RefusalFacts } from '../../../domain/refusal';

const FRESH_FOR_SEC = 60;
const KEPT_FOR_SEC = 600;

/** The one data layer. Each subject injects its endpoints from a file of its own. */
export const api = createApi({
  baseQuery: fakeBaseQuery<RefusalFacts>(),
  refetchOnMountOrArgChange: FRESH_FOR_SEC,
  keepUnusedDataFor: KEPT_FOR_SEC,
  refetchOnReconnect: true,
  tagTypes: ['Listings', 'Sellers', 'Orders', 'Flags'],
  endpoints: () => ({}),
});
