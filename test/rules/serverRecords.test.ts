import { describeAccess } from './support/matrix';

const record = (collection, allowed) => ({
  path: `${collection}/owner`,
  data: { userId: 'owner', sellerId: 'owner', reviewerId: 'reviewer' },
  change: { note: 'Changed' },
  allowed,
});

for (const collection of ['verifications', 'auditLog', 'flags']) {
  describeAccess(collection, record(collection, { reviewer: ['read', 'list'] }));
}

for (const collection of [
  'signInCodes',
  'throttles',
  'attachments',
  'viewMarkers',
  'retiredListings',
  'anythingElse',
]) {
  describeAccess(collection, record(collection, {}));
}

describeAccess('an advisor turn', record('users/owner/advisorTurns', { owner: ['read', 'list'] }));
