import { onAuthStateChanged, signOut } from 'firebase/auth';
import { SECOND } from '../../../domain/time';
import type { User } from '../../../domain/user';
import { refreshClaims } from '../../services/account';
import { watchDocument } from '../../services/documents';
import { api } from '../api/api';
import type { RootState } from '../rootReducer';
import { profileReceived, userChanged } from '../slices/sessionSlice';
import type { AppThunk } from '../storeTypes';

type Stop = () => void;
const LISTEN_AGAIN_AFTER = 5 * SECOND;

const followProfile =
  (userId: string): AppThunk<Stop> =>
  (dispatch, _, { firebase }) => {
    let latest: User | null | undefined;
    let stop: Stop;

    const receive = async (profile: User | null): Promise<void> => {
      latest = profile;
      if (profile?.deletedAt) return signOut(firebase.auth);
      // Screens that need a role open only once the token carries it.
      if (profile) await Promise.allSettled([refreshClaims(firebase, profile)]);
      if (latest === profile) dispatch(profileReceived(profile));
    };
    const listen = (): void => {
      stop = watchDocument<User>(firebase, `users/${userId}`)(receive, () => {
        const timer = setTimeout(listen, LISTEN_AGAIN_AFTER);
        stop = () => clearTimeout(timer);
      });
    };

    listen();
    return () => {
      latest = undefined;
      stop();
    };
  };

/** Keeps the session in step with Auth. Until Auth answers, the persisted session stands. */
export const followSession =
  (): AppThunk<Stop> =>
  (dispatch, getState, { firebase, device }) => {
    let stopProfile: Stop | undefined;
    const stopAuth = onAuthStateChanged(firebase.auth, user => {
      stopProfile?.();
      const userId = user?.uid ?? null;
      if (userId !== getState().session.userId) {
        dispatch(userChanged(userId));
        dispatch(api.util.resetApiState());
        void device.files.discardAll();
      }
      stopProfile = userId ? dispatch(followProfile(userId)) : undefined;
    });
    return () => {
      stopAuth();
      stopProfile?.();
    };
  };

export const hasUnsentWork = ({ drafts, attachments }: RootState): boolean =>
  Object.keys(drafts).length > 0 || attachments.length > 0;

export const endSession =
  (): AppThunk<Promise<void>> =>
  (_, __, { firebase }) =>
    signOut(firebase.auth);
