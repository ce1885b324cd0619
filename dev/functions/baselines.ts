import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { FUNCTIONS_REGION } from '../../domain/calls/contract';
import { PAGE_LIMIT } from '../../domain/queries/querySpec';
import type { Ports } from '../../functions/src/ports';

/** The least that Firebase needs for a feature. `npm run bench` times them beside the real ones. */
export const createBaselines = ({ push }: Required<Ports>): object => ({
  baselineCall: onCall({ region: FUNCTIONS_REGION }, ({ data: documentCount }) => {
    const db = getFirestore();
    return db.runTransaction(async transaction => {
      await transaction.get(db.doc('bench/0'));
      for (let index = 0; index < documentCount; index++)
        transaction.set(db.doc(`bench/${index}`), { at: Date.now() });
    });
  }),
  baselineSearch: onCall({ region: FUNCTIONS_REGION }, async () => {
    const listings = getFirestore().collection('listings').where('status', '==', 'live');
    return (await listings.orderBy('publishedAt', 'desc').limit(PAGE_LIMIT).get()).size;
  }),
  baselineTrigger: onDocumentCreated(
    { region: FUNCTIONS_REGION, document: 'users/{userId}/blocks/baseline' },
    ({ params }) =>
      push.send(params.userId, { userId: params.userId, title: '', body: '', url: '' }),
  ),
});
