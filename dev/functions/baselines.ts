import { onDocumentCreated } from 'firebase-functions/firestore';
import { FUNCTIONS_REGION } from '../../domain/calls/contract';
import type { Ports } from '../../functions/src/ports';

/** The least that Firebase needs for a feature. `npm run bench` times them beside the real ones. */
export const createBaselines = ({ push }: Required<Ports>): object => ({
  baselineTrigger: onDocumentCreated(
    { region: FUNCTIONS_REGION, document: 'users/{userId}/blocks/baseline' },
    ({ params }) =>
      push.send(params.userId, { userId: params.userId, title: '', body: '', url: '' }),
  ),
});
