import { serverTimestamp } from 'firebase/firestore';
import { parseLink } from '../../../domain/links';
import { SECOND } from '../../../domain/time';
import { runWithTimeout } from '../../../domain/timeout';
import { writeDocuments } from '../../services/documents';
import type { Stop } from '../../services/keepWatching';
import type { RootState } from '../rootReducer';
import { pendingLinkChanged } from '../slices/phoneSlice';
import { bannerChanged, pushTokenReceived } from '../slices/pushSlice';
import type { AppThunk, Listen } from '../storeTypes';

const REGISTER_RETRY_DELAY = 30 * SECOND;
const UNREGISTER_TIMEOUT = 3 * SECOND;

const getTokenPath = (userId: string, token: string): string =>
  `users/${userId}/pushTokens/${encodeURIComponent(token)}`;

export const subscribeToPush =
  (userId: string): AppThunk<Stop> =>
  (dispatch, _, { firebase, vendors: { pushService } }) => {
    if (!pushService) return () => {};
    let isStopped = false;

    const registerDevice = async (): Promise<void> => {
      try {
        const token = !isStopped && (await pushService.register());
        if (!token || isStopped) return;
        dispatch(pushTokenReceived(token));
        await writeDocuments(firebase, {
          [getTokenPath(userId, token)]: { token, updatedAt: serverTimestamp() },
        });
      } catch {
        setTimeout(registerDevice, REGISTER_RETRY_DELAY);
      }
    };
    void registerDevice();

    const stopListening = pushService.onMessage((message, wasTapped) => {
      if (message.userId !== userId) return;
      dispatch(wasTapped ? pendingLinkChanged(parseLink(message.url)) : bannerChanged(message));
    });
    return () => {
      isStopped = true;
      stopListening();
    };
  };

/** Never rejects. If the document cannot be deleted, the server drops the dead token later. */
export const unregisterPush =
  (): AppThunk<Promise<unknown>> =>
  (_, getState, { firebase, vendors: { pushService } }) => {
    const {
      session: { userId },
      push: { token },
    } = getState();
    const tasks = pushService ? [pushService.unregister()] : [];
    if (userId && token)
      tasks.push(writeDocuments(firebase, { [getTokenPath(userId, token)]: null }));
    return Promise.allSettled(tasks.map(task => runWithTimeout(task, UNREGISTER_TIMEOUT)));
  };

const isSignedOutOnline = ({ phone, session }: RootState): boolean =>
  phone.restored && phone.online && !session.userId;

/** Covers a sign-out that happened offline or on the server, which could not reach the vendor. */
export function unregisterPushWhileSignedOut(listen: Listen): void {
  listen({
    predicate: (_, state, previous) => isSignedOutOnline(state) && !isSignedOutOnline(previous),
    async effect(_, { dispatch }) {
      await dispatch(unregisterPush());
    },
  });
}
