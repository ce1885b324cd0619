import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { Listing } from '../../domain/listing/listing';
import { itemsOf } from '../../domain/queries/querySpec';
import type { Millis } from '../../domain/time';
import { useSearchInfiniteQuery } from '../store/api/searchApi';
import { searchKey } from '../store/slices/keptSlice';
import type { Paged } from './loadable';
import { useAppSelector } from './useStore';

interface Results {
  query: Paged;
  listings: Listing[] | undefined;
  /** When the server gave them. */
  at: Millis | undefined;
}

/** The current search's results: the saved ones at once, then the server's. */
export function useResults(): Results {
  const search = useAppSelector(state => state.search.current);
  const query = useSearchInfiniteQuery(search);
  const { currentData } = query;
  const saved = useAppSelector(state =>
    state.kept.results.find(({ key }) => key === searchKey(search)),
  );
  const savedListings = useAppSelector(
    ({ kept: { copies } }) =>
      currentData
        ? undefined
        : saved?.ids.flatMap(id => (!copies[id]?.isGone && copies[id]?.listing) || []),
    shallowEqual,
  );
  // A listing whose price changed between two pages would be on both.
  const fresh = useMemo(
    () => currentData && [...new Map(itemsOf(currentData).map(each => [each.id, each])).values()],
    [currentData],
  );
  return {
    query: { ...query, refetch: () => query.refetch({ refetchCachedPages: false }) },
    listings: fresh ?? savedListings,
    at: saved?.at ?? (currentData && query.fulfilledTimeStamp),
  };
}
