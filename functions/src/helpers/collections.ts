import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';
import type { AdvisorTurn } from '../../../domain/advisor/turn';
import type { AuditEntry } from '../../../domain/audit';
import type { Flag } from '../../../domain/flags';
import type { Media, Paper, SellerListing, StoredOwnership } from '../../../domain/listing/listing';
import type { Review, Verification } from '../../../domain/listing/review';
import type { Submission } from '../../../domain/listing/submission';
import type { Block } from '../../../domain/messaging/block';
import type { Message } from '../../../domain/messaging/message';
import type { Thread } from '../../../domain/messaging/thread';
import type { MarketRates } from '../../../domain/pricing/marketRates';
import type { SellerApplication } from '../../../domain/sellerApplication';
import type { Millis } from '../../../domain/time';
import type { TitleFindings } from '../../../domain/titleReport/findings';
import type { ReportFile, ReportOrder, ReportPurchase } from '../../../domain/titleReport/purchase';
import type { User } from '../../../domain/user';
import type { WaterScreening, WaterZone } from '../../../domain/water/screening';
import type { AlertKind } from '../../../domain/wording/alerts';
import type { StoredFile, StorePayment } from '../ports';

/** `signInCodes/{keyed hash of the number}` */
export interface SignInRecord {
  /** Null once it is used, or the number is locked. */
  code: { hash: string; sentAt: Millis } | null;
  /** When each of the last day's codes went out, oldest first. */
  sendTimes: Millis[];
  wrongTries: number;
  lockedUntil: Millis;
  expiresAt: Timestamp;
}

/** `throttles/{id}`: how often something happened in one window of time. */
export interface Throttle {
  count: number;
  expiresAt: Timestamp;
}

/** `attachments/{hash of the storage path}`: which listing or application a file belongs to. */
export interface Attachment extends StoredFile {
  storagePath: string;
  /** The path of that document, or null while a dropped file waits to be removed. */
  holder: string | null;
}

/** `viewMarkers/{userId}.{listingId}`: until when that user's views are not counted again. */
export interface ViewMarker {
  userId: string;
  expiresAt: Timestamp;
}

/** `payments/{hash of storeTxnId}`: the ledger. Its purchase has the same id. */
export interface Payment extends Pick<StorePayment, 'storeTxnId' | 'price'> {
  userId: string;
  paidAt: Timestamp;
  refundedAt: Timestamp | null;
}

/** `waterLayers/current` */
export interface WaterLayerInfo extends Pick<WaterScreening, 'source' | 'sourceDate'> {
  layerId: string;
  chunkCount: number;
}

/** `waterChunks/{layerId}_{index}`: a slice of the layer's GeoJSON. */
export interface WaterChunk {
  bytes: Buffer;
}

/** `fingerprints/{listingId}`: hashes by which a duplicate of the listing is found. */
export interface Fingerprint {
  propertyHashes: string[];
  photoHashes: string[];
}

/** `lastReviews/{listingId}`: the submission that was last decided, and how. */
export interface LastReview extends Pick<Review, 'checks' | 'note'> {
  submission: Submission;
  waterZone: WaterZone | null;
}

/** `listingEvents/{listingId}_{revision}`: creating one triggers its alerts. */
export interface AlertEvent {
  id: string;
  kind: AlertKind;
  listingId: string;
  expiresAt: Timestamp;
}

export interface Collections {
  users: CollectionReference<User<Timestamp>>;
  sellerApplications: CollectionReference<SellerApplication<Timestamp>>;
  listings: CollectionReference<SellerListing<Timestamp>>;
  mediaOf(listingId: string): CollectionReference<Media>;
  papersOf(listingId: string): CollectionReference<Paper>;
  ownershipOf(listingId: string): DocumentReference<StoredOwnership>;
  /** An empty document for each listing that was purged. */
  retiredListings: CollectionReference;
  /** An empty document for the billing key of each deleted account. */
  retiredBillingKeys: CollectionReference;
  verifications: CollectionReference<Verification<Timestamp>>;
  auditLog: CollectionReference<AuditEntry<Timestamp>>;
  signInCodes: CollectionReference<SignInRecord>;
  throttles: CollectionReference<Throttle>;
  attachments: CollectionReference<Attachment>;
  viewMarkers: CollectionReference<ViewMarker>;
  threads: CollectionReference<Thread<Timestamp>>;
  getMessages(threadId: string): CollectionReference<Message<Timestamp>>;
  getBlocks(userId: string): CollectionReference<Block>;
  flags: CollectionReference<Flag<Timestamp>>;
  marketRates: CollectionReference<MarketRates>;
  listingEvents: CollectionReference<AlertEvent>;
  /** One for each user who has been alerted to an event. */
  alertMarkers: CollectionReference<Pick<AlertEvent, 'expiresAt'>>;
  waterLayers: CollectionReference<WaterLayerInfo>;
  waterChunks: CollectionReference<WaterChunk>;
  fingerprints: CollectionReference<Fingerprint>;
  lastReviews: CollectionReference<LastReview>;
  payments: CollectionReference<Payment>;
  purchases: CollectionReference<ReportPurchase<Timestamp>>;
  getReportFile(purchaseId: string): DocumentReference<ReportFile>;
  reportOrders: CollectionReference<ReportOrder<Timestamp>>;
  titleFindings: CollectionReference<TitleFindings<Timestamp>>;
  getAdvisorTurns(userId: string): CollectionReference<AdvisorTurn<Timestamp>>;
}

export function collectionsOf(db: Firestore): Collections {
  const at = <Data>(path: string) => db.collection(path) as CollectionReference<Data>;
  return {
    users: at('users'),
    sellerApplications: at('sellerApplications'),
    listings: at('listings'),
    mediaOf: listingId => at(`listings/${listingId}/media`),
    papersOf: listingId => at(`listings/${listingId}/papers`),
    ownershipOf: listingId => at<StoredOwnership>(`listings/${listingId}/private`).doc('ownership'),
    retiredListings: at('retiredListings'),
    retiredBillingKeys: at('retiredBillingKeys'),
    verifications: at('verifications'),
    auditLog: at('auditLog'),
    signInCodes: at('signInCodes'),
    throttles: at('throttles'),
    attachments: at('attachments'),
    viewMarkers: at('viewMarkers'),
    threads: at('threads'),
    getMessages: threadId => at(`threads/${threadId}/messages`),
    getBlocks: userId => at(`users/${userId}/blocks`),
    flags: at('flags'),
    marketRates: at('marketRates'),
    listingEvents: at('listingEvents'),
    alertMarkers: at('alertMarkers'),
    waterLayers: at('waterLayers'),
    waterChunks: at('waterChunks'),
    fingerprints: at('fingerprints'),
    lastReviews: at('lastReviews'),
    payments: at('payments'),
    purchases: at('purchases'),
    getReportFile: purchaseId => at<ReportFile>(`purchases/${purchaseId}/files`).doc('pdf'),
    reportOrders: at('reportOrders'),
    titleFindings: at('titleFindings'),
    getAdvisorTurns: userId => at(`users/${userId}/advisorTurns`),
  };
}
