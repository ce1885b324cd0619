import type { Listing, SellerListing } from '../../domain/listing/listing';
import { useProfile } from '../contexts/ProfileContext';
import { useSellerListingsQuery } from '../store/api/sellerApi';
import type { Loadable } from './loadable';
import { useAppSelector } from './useStore';

export interface DraftSummary extends Pick<SellerListing, 'id' | 'title' | 'locality'> {
  status: 'draft';
}
export type Holding = Listing | DraftSummary;

/** A seller's listings, the latest first, after the drafts on this phone. */
export function useHoldings(): { query: Loadable; holdings: Holding[] | undefined } {
  const query = useSellerListingsQuery(useProfile().id);
  const drafts = useAppSelector(state => state.drafts);
  const stored = (query.data ?? [])
    .filter(({ id, status }) => status !== 'draft' || !drafts[id])
    .sort((a, b) => b.updatedAt - a.updatedAt);
  const onPhone = Object.values(drafts)
    .filter(({ isEdit, listingId }) => !isEdit && !stored.some(({ id }) => id === listingId))
    .map(({ listingId, values }): DraftSummary => ({
      ...values.details,
      id: listingId,
      status: 'draft',
    }))
    .reverse();
  return {
    query,
    holdings: query.data || onPhone.length > 0 ? [...onPhone, ...stored] : undefined,
  };
}
