import {
  buildMatchingSearchesQuery,
  buildShortlistersQuery,
} from '../../../domain/queries/alertQueries';
import { createAlertNotification } from '../../../domain/wording/alerts';
import { buildQuery } from '../helpers/buildQuery';
import type { AlertEvent } from '../helpers/collections';
import type { Context } from '../helpers/context';
import { createOnce } from '../helpers/createOnce';
import { deriveId } from '../helpers/deriveId';
import { processEach } from '../helpers/processEach';
import { notifyUser } from './notifications';

/** Safe to repeat: a marker for each user keeps an event from alerting them twice. */
export async function sendAlerts(
  context: Context,
  { id, kind, listingId, expiresAt }: AlertEvent,
): Promise<void> {
  const listing = (await context.collections.listings.doc(listingId).get()).data();
  if (listing?.status !== 'live') return;

  const spec =
    kind === 'published' ? buildMatchingSearchesQuery(listing) : buildShortlistersQuery(listingId);
  const { docs } = await buildQuery(context, spec).select('userId').get();
  const userIds = new Set<string>(docs.map(doc => doc.get('userId')));
  userIds.delete(listing.sellerId);

  await processEach([...userIds], async userId => {
    const isFirstAlert = await createOnce(
      context.collections.alertMarkers.doc(deriveId(id, userId)),
      { expiresAt },
    );
    if (isFirstAlert) await notifyUser(context, userId, createAlertNotification(kind, listing));
  });
}
