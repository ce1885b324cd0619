/** As much of an RTK Query result as it takes to show loading, failure and retry. */
export interface Loadable {
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

export interface Paged extends Loadable {
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}
