import { shallowEqual } from 'react-redux';
import type { Listing } from '../../domain/listing/listing';
import type { Millis } from '../../domain/time';
import { useListingQuery } from '../store/api/searchApi';
import { selectCopy } from '../store/selectors';
import type { Loadable } from './loadable';
import { useAppSelector } from './useStore';

interface KnownListing {
  query: Loadable;
  /** Null only when the server has said that it is gone. */
  listing: Listing | null | undefined;
  at: Millis | undefined;
}

/** What the phone knows of a listing at once, then what the server says. */
export function useListing(listingId: string): KnownListing {
  const query = useListingQuery(listingId, { refetchOnMountOrArgChange: true });
  const copy = useAppSelector(state => selectCopy(state, listingId), shallowEqual);
  const answeredAt = query.fulfilledTimeStamp;
  return copy && copy.at > (answeredAt ?? 0)
    ? { query, listing: copy.isGone ? null : copy.listing, at: copy.at }
    : { query, listing: query.currentData, at: answeredAt };
}
