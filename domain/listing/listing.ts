import type { Point } from '../geo';
import { localityByName } from '../localities/localities';
import { pricePerSqft } from '../money';
import type { ApprovedPrice } from '../pricing/priceHistory';
import { keysOfListing, type SearchKeys } from '../search/searchKeys';
import type { Millis } from '../time';
import type { SellerKind } from '../user';
import type { WaterScreening } from '../water/screening';
import type { DetailField, ListingDetails } from './details';
import type { ListingStatus, WithdrawReason } from './lifecycle';
import type { Checks, Rejection } from './review';
import type { MediaKind, Ownership, PaperKind } from './submission';
import type { DailyViews } from './views';

export type UploadState = 'local' | 'uploading' | 'done' | 'failed';

/** A listing's own copy of one of its media, so that a card needs no second query. */
export interface ListingMedia {
  id: string;
  kind: MediaKind;
  storagePath: string;
  thumbPath: string | null;
  durationSec: number | null;
}

/** `listings/{listingId}/media/{id}` */
export interface Media extends ListingMedia {
  listingId: string;
  sellerId: string;
  order: number;
  uploadState: UploadState;
}

/** `listings/{listingId}/papers/{id}` */
export interface Paper {
  id: string;
  sellerId: string;
  kind: PaperKind;
  storagePath: string;
  contentType: string;
}

/** `listings/{listingId}/private/ownership` */
export interface StoredOwnership extends Ownership {
  sellerId: string;
}

interface DerivedFields extends Point {
  pricePerSqft: number;
  searchKeys: SearchKeys;
}

/** The fields that follow from the seller's details. */
export function deriveFields(details: ListingDetails): DerivedFields {
  const place = details.pin ?? localityByName(details.locality);
  if (!place) throw new Error(`Unknown locality: ${details.locality}`);
  return {
    lat: place.lat,
    lng: place.lng,
    pricePerSqft: pricePerSqft(details.price, details.areaSqft),
    searchKeys: keysOfListing(details),
  };
}

interface ListingIdentity<Time> {
  id: string;
  sellerId: string;
  createdAt: Time;
  updatedAt: Time;
}

export type DraftDetails = { [Field in DetailField]: ListingDetails[Field] | null };

/** `listings/{id}` until it is first submitted. The seller's app writes it. */
export interface DraftListing<Time = Millis> extends ListingIdentity<Time>, DraftDetails {
  status: 'draft';
  /** Set by the server while a deleted draft waits to be purged. */
  deletedAt?: Time;
}

/** `listings/{id}` from its first submission on. Only the server writes it. */
export interface Listing<Time = Millis>
  extends ListingIdentity<Time>, ListingDetails, DerivedFields {
  status: Exclude<ListingStatus, 'draft'>;
  /** Counts submissions. A decision names the one that the reviewer saw. */
  revision: number;
  sellerName: string;
  sellerKind: SellerKind;
  media: ListingMedia[];
  /** The results for this revision, or null while it waits. */
  checks: (Checks & { checkedAt: Time }) | null;
  rejection: Rejection | null;
  /** `rejection` in English. The app words `rejection` itself, in the reader's language. */
  rejectReason: string | null;
  withdrawReason: WithdrawReason | 'expired' | 'sellerRevoked' | null;
  /** Null if the pin was not screened. */
  water: WaterScreening | null;
  /** When the seller last submitted the listing or said that it is available. */
  confirmedAt: Time;
  isConfirmationDue: boolean;
  priceHistory: ApprovedPrice<Time>[];
  /** The listing's half of an account token, by which a receipt finds it. */
  billingKey: string;
  viewCount: number;
  dailyViews: DailyViews;
  enquiryCount: number;
  submittedAt: Time;
  /** When it first went live. "Newest" sorts by this, so an edit cannot bump a listing. */
  publishedAt: Time | null;
  /** Set while a deleted listing waits to be purged. */
  deletedAt: Time | null;
}

export type SellerListing<Time = Millis> = DraftListing<Time> | Listing<Time>;

export const coverOf = ({ media }: Pick<Listing, 'media'>): ListingMedia | undefined =>
  media.find(item => item.kind === 'photo');
