import { onAuthStateChanged, signOut } from 'firebase/auth';
import type { User } from '../../../domain/user';
import { refreshClaims } from '../../services/account';
import { watchDocument } from '../../services/documents';
import { keepWatching, type Stop } from '../../services/keepWatching';
import { factsOf } from '../../services/refusals';
import { api } from '../api/api';
import type { RootState } from '../rootReducer';
import { profileReceived, userChanged } from '../slices/sessionSlice';
import type { AppThunk } from '../storeTypes';
import { watchUnfinishedPayments } from './payments';
import { subscribeToPush, unregisterPush } from './push';
import { followShortlist } from './shortlist';

/** What runs for as long as a member is signed in. The rules deny all of it without a profile. */
const FOLLOWERS = [followShortlist, subscribeToPush, watchUnfinishedPayments];

const followUser =
  (userId: string): AppThunk<Stop> =>
  (dispatch, _, { firebase }) => {
    let latest: User | null | undefined;
    let followers: Stop[] | undefined;

    const stopProfile = keepWatching(
      watchDocument<User>(firebase, `users/${userId}`),
      async profile => {
        latest = profile;
        // If the account was deleted on another phone, Auth signs out when this fails.
        if (!profile) await Promise.allSettled([firebase.auth.currentUser?.reload()]);
        // Screens that need a role open only once the token carries it.
        if (profile) await Promise.allSettled([refreshClaims(firebase, profile)]);
        if (latest !== profile) return;
        dispatch(profileReceived(profile));
        if (profile) followers ??= FOLLOWERS.map(follow => dispatch(follow(userId)));
      },
      error => {
        // The rules deny a user their own profile only once it is deleted.
        if (factsOf(error).code === 'forbidden') void signOut(firebase.auth);
      },
    );

    return () => {
      latest = undefined;
      stopProfile();
      followers?.forEach(stop => stop());
    };
  };

/** Keeps the session in step with Auth. Until Auth answers, the persisted session stands. */
export const followSession =
  (): AppThunk<Stop> =>
  (dispatch, getState, { firebase, device }) => {
    let stopUser: Stop | undefined;
    const stopAuth = onAuthStateChanged(firebase.auth, user => {
      stopUser?.();
      const userId = user?.uid ?? null;
      if (userId !== getState().session.userId) {
        dispatch(userChanged(userId));
        dispatch(api.util.resetApiState());
        void device.files.discardAll();
      }
      stopUser = userId ? dispatch(followUser(userId)) : undefined;
    });
    return () => {
      stopAuth();
      stopUser?.();
    };
  };

export const hasUnsentWork = ({ drafts, attachments, outbox, findingDrafts }: RootState): boolean =>
  Object.keys(findingDrafts).length > 0 ||
  outbox.some(({ status }) => status !== 'sent') ||
  Object.values(drafts).some(draft => draft.unsaved > 0) ||
  attachments.some(({ formId, uploadState }) => !drafts[formId] || uploadState !== 'done');

export const endSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { firebase }) => {
    await dispatch(unregisterPush());
    await signOut(firebase.auth);
  };
