import { describeAccess } from './support/matrix';

const record = (collection, allowed) => ({
  path: `${collection}/owner`,
  data: { userId: 'owner', sellerId: 'owner', reviewerId: 'reviewer' },
  change: { note: 'Changed' },
  allowed,
});

for (const collection of ['verifications', 'auditLog', 'flags', 'reportOrders', 'titleFindings']) {
  describeAccess(collection, record(collection, { reviewer: ['read', 'list'] }));
}

for (const collection of [
  'signInCodes',
  'throttles',
  'attachments',
  'viewMarkers',
  'retiredListings',
  'payments',
  'fingerprints',
  'lastReviews',
  'waterLayers',
  'waterChunks',
  'listingEvents',
  'alertMarkers',
  'retiredBillingKeys',
  'anythingElse',
]) {
  describeAccess(collection, record(collection, {}));
}

describeAccess('an advisor turn', record('users/owner/advisorTurns', { owner: ['read', 'list'] }));

describeAccess('a purchase', {
  ...record('purchases', { owner: ['read', 'list'] }),
  listedBy: { userId: 'owner' },
});

describeAccess("a purchase's PDF", {
  path: 'purchases/first/files/pdf',
  data: { base64: 'JVBER' },
  change: { base64: '' },
  given: { 'purchases/first': { userId: 'owner' } },
  allowed: { owner: ['read'] },
});

describeAccess(
  'market rates',
  record('marketRates', { stranger: ['read'], owner: ['read'], reviewer: ['read'] }),
);
