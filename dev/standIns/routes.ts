import { json, Router } from 'express';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { number, object } from 'yup';
import { createStoreRoutes } from '../billing/storeRoutes';
import type { Sms } from '../readInbox';
import type { StackAddress } from '../stack/addresses';
import { clockOf } from './clock';
import { answerErrors } from './httpErrors';
import { mediaFolderOf } from './mediaFolder';
import { mediaRoutes } from './mediaRoutes';
import { createPushRoutes } from './pushRoutes';
import { smsRoutes } from './smsRoutes';

const clockSchema = object({ offset: number().required().integer() });

/** The stand-in vendors' HTTP half. The process must already have the stack's `emulatorEnv`. */
export function standInRoutes(stack: StackAddress, onSms?: (sms: Sms) => void): Router {
  const auth = getAuth(initializeApp({ projectId: stack.projectId }, 'stand-ins'));
  const identify = async (token: string) => (await auth.verifyIdToken(token)).uid;
  return Router()
    .use('/sms', smsRoutes(onSms))
    .use('/push', createPushRoutes())
    .use('/store', createStoreRoutes(stack))
    .use('/media', mediaRoutes(mediaFolderOf(stack), identify))
    .post('/clock', json(), (request, response) => {
      clockOf(stack).setOffset(clockSchema.validateSync(request.body).offset);
      response.sendStatus(204);
    })
    .use(answerErrors);
}
