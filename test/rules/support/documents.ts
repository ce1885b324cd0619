import { serverTimestamp, Timestamp } from 'firebase/firestore';
import { DETAIL_FIELDS } from '../../../domain/listing/details';

export const EARLIER = Timestamp.fromDate(new Date('2026-01-01'));

export const text = length => 'x'.repeat(length);

export const without = (data, field) =>
  Object.fromEntries(Object.entries(data).filter(([name]) => name !== field));

export const userDocument = (id, changes = {}) => ({
  id,
  phone: '+919000000001',
  name: 'Ananya Rao',
  roles: ['seeker', 'seller'],
  sellerVerified: false,
  sellerKind: null,
  verifiedName: null,
  lang: 'en',
  mutedTopics: [],
  termsAcceptedAt: EARLIER,
  createdAt: EARLIER,
  deletedAt: null,
  ...changes,
});

export const draftDocument = (changes = {}) => ({
  ...Object.fromEntries(DETAIL_FIELDS.map(field => [field, null])),
  id: 'flat',
  sellerId: 'owner',
  status: 'draft',
  createdAt: serverTimestamp(),
  updatedAt: serverTimestamp(),
  ...changes,
});

export const mediaDocument = (changes = {}) => ({
  id: 'cover',
  listingId: 'flat',
  sellerId: 'owner',
  kind: 'photo',
  storagePath: 'public/cover.jpg',
  thumbPath: 'public/cover-small.jpg',
  durationSec: null,
  order: 0,
  uploadState: 'done',
  ...changes,
});

export const paperDocument = (changes = {}) => ({
  id: 'deed',
  sellerId: 'owner',
  kind: 'saleDeed',
  storagePath: 'private/deed.pdf',
  contentType: 'application/pdf',
  ...changes,
});

export const ownershipDocument = (changes = {}) => ({
  sellerId: 'owner',
  ownerName: 'Srinivas Reddy',
  surveyNumber: '41/2',
  doorNumber: '',
  ...changes,
});
