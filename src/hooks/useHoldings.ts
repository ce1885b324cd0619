import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Listing, SellerListing } from '../../domain/listing/listing';
import { useProfile } from '../contexts/ProfileContext';
import { useSellerListingsQuery } from '../store/api/sellerApi';
import { closeOutdatedDrafts } from '../store/effects/drafts';
import type { Loadable } from './loadable';
import { useAppDispatch, useAppSelector } from './useStore';

export interface DraftSummary extends Pick<SellerListing, 'id' | 'title' | 'locality'> {
  status: 'draft';
}
export type Holding = Listing | DraftSummary;

/** A seller's listings, the latest first, after the drafts on this phone. */
export function useHoldings(): { query: Loadable; holdings: Holding[] | undefined } {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const query = useSellerListingsQuery(useProfile().id);
  const { data } = query;
  // While the editor covers this screen, its keystrokes need not draw it again.
  const drafts = useAppSelector(
    state => state.drafts,
    (a, b) => a === b || !isFocused,
  );

  useEffect(() => {
    if (data && isFocused) dispatch(closeOutdatedDrafts(data));
  }, [data, dispatch, isFocused]);

  const stored = (data ?? [])
    .filter(listing => (listing.status === 'draft' ? !drafts[listing.id] : !listing.deletedAt))
    .sort((a, b) => b.updatedAt - a.updatedAt);
  const onPhone = Object.values(drafts)
    .filter(({ submitted, listingId }) => !submitted && !stored.some(({ id }) => id === listingId))
    .map(({ listingId, values }): DraftSummary => ({
      ...values.details,
      id: listingId,
      status: 'draft',
    }))
    .reverse();
  return { query, holdings: data || onPhone.length > 0 ? [...onPhone, ...stored] : undefined };
}
