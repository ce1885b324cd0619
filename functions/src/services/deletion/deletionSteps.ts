import type { Query } from 'firebase-admin/firestore';
import type { Block } from '../../../../domain/messaging/block';
import { buildBlocksOfUserQuery } from '../../../../domain/queries/maintenanceQueries';
import { getBillingKey } from '../../helpers/accountToken';
import { eraseAuditNotes } from '../../helpers/auditLog';
import { buildQuery, readRows } from '../../helpers/buildQuery';
import { timestampNow, type Context } from '../../helpers/context';
import { unless } from '../../helpers/failure';
import { processEach } from '../../helpers/processEach';
import { deleteMatching, writeInBatches } from '../../helpers/writeInBatches';
import { attachFiles, removeDroppedFiles } from '../attachments';
import { writeWithdrawal } from '../listings/writeWithdrawal';
import { tryAdvancePurchase } from '../reports/advancePurchase';
import { failPurchase, NO_REPORT } from '../reports/purchaseTransitions';
import { anonymizeThreads } from './anonymizeThreads';

type DeletionStep = (context: Context, userId: string) => Promise<unknown>;

export const deleteAuthUser: DeletionStep = ({ auth }, userId) =>
  unless('auth/user-not-found', auth.deleteUser(userId));

/** `purgeDeletedListings` removes them later, with their files. */
const hideListings: DeletionStep = async (context, userId) => {
  const { listings } = context.collections;
  const owned = await listings.where('sellerId', '==', userId).get();
  const deletedAt = timestampNow(context);
  await writeInBatches(context, owned.docs, (batch, doc) => {
    const listing = doc.data();
    if (listing.status === 'draft') batch.update(doc.ref, { deletedAt });
    else writeWithdrawal(context, batch, listing, { deletedAt, sellerName: '' });
  });
};

const closePurchases: DeletionStep = async (context, userId) => {
  const { purchases, getReportFile, retiredBillingKeys } = context.collections;
  await retiredBillingKeys.doc(getBillingKey(userId)).set({});
  await processEach(await readRows(purchases.where('userId', '==', userId)), async ({ id }) => {
    await failPurchase(context, id, 'accountDeleted');
    await tryAdvancePurchase(context, id);
    await getReportFile(id).delete();
    await purchases.doc(id).update({ ...NO_REPORT, listingId: null, listing: null });
  });
};

const removeIdentityPapers: DeletionStep = async (context, userId) => {
  const applicationRef = context.collections.sellerApplications.doc(userId);
  await context.db.runTransaction(async transaction => {
    await attachFiles(context, transaction, {
      holder: applicationRef.path,
      uploaderId: userId,
      uses: [],
    });
    transaction.delete(applicationRef);
  });
  await removeDroppedFiles(context, userId);
  await context.ports.media?.removeUnsealed(userId);
};

const removeRecords: DeletionStep = async (context, userId) => {
  const { users, flags, viewMarkers } = context.collections;
  const queries = [
    ...(await users.doc(userId).listCollections()),
    buildQuery<Block>(context, buildBlocksOfUserQuery(userId)),
    flags.where('reporterId', '==', userId),
    flags.where('accusedId', '==', userId),
    viewMarkers.where('userId', '==', userId),
  ];
  await processEach<Query>(queries, query => deleteMatching(context, query));
};

/** The most urgent first. Each is safe to repeat. docs/security.md lists the outcome by collection. */
export const DELETION_STEPS = [
  deleteAuthUser,
  hideListings,
  anonymizeThreads,
  closePurchases,
  removeIdentityPapers,
  removeRecords,
  eraseAuditNotes,
];
