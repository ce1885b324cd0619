import { json, Router } from 'express';
import { FUNCTIONS_REGION } from '../../domain/calls/contract';
import { HOST, type StackAddress } from '../stack/addresses';
import { signPayload } from './signedPayload';
import { SAMPLE_PRICE, type StoreTransaction } from './storeApi';

/** An app store: it holds transactions, signs their receipts and tells the server of refunds. */
export function createStoreRoutes({ projectId, ports }: StackAddress): Router {
  const transactions = new Map<string, StoreTransaction>();
  const noticeUrl = `http://${HOST}:${ports.functions}/${projectId}/${FUNCTIONS_REGION}/onStoreNotice`;

  return Router()
    .get('/', (_request, response) =>
      response.set('Cache-Control', 'no-store').json([...transactions.values()]),
    )
    .post('/', json(), async ({ body }, response) => {
      const transaction: StoreTransaction = { ...transactions.get(body.id), ...body };
      const { id, accountToken, status } = transaction;
      transaction.receipt = signPayload({ storeTxnId: id, accountToken, price: SAMPLE_PRICE });
      transactions.set(id, transaction);
      if (status === 'refunded')
        await fetch(noticeUrl, { method: 'POST', body: signPayload({ refundedTxnId: id }) });
      response.json(transaction);
    });
}
