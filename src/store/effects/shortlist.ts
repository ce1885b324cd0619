import type { Listing } from '../../../domain/listing/listing';
import { shortlistOf } from '../../../domain/queries/searchQueries';
import { Refusal } from '../../../domain/refusal';
import { MAX_SHORTLISTED, type ShortlistEntry } from '../../../domain/shortlist';
import { watchQuery } from '../../services/documents';
import { keepWatching, type Stop } from '../../services/keepWatching';
import { changeShortlist } from '../../services/shortlist';
import { selectShortlist } from '../selectors';
import { heartSettled, heartTapped } from '../slices/heartsSlice';
import { shortlistChanged, shortlistReceived } from '../slices/keptSlice';
import type { AppThunk } from '../storeTypes';

export const followShortlist =
  (userId: string): AppThunk<Stop> =>
  (dispatch, _, { firebase }) =>
    keepWatching(watchQuery<ShortlistEntry>(firebase, shortlistOf(userId)), entries =>
      dispatch(shortlistReceived(entries.map(entry => entry.listingId))),
    );

/** Shows at once. If the server refuses, it is taken back and the promise rejects. */
export const toggleShortlisted =
  (listingId: string, listing: Listing | null): AppThunk<Promise<void>> =>
  async (dispatch, getState, { firebase }) => {
    const { session, hearts } = getState();
    const shortlist = selectShortlist(getState());
    const wanted = !shortlist.includes(listingId);
    if (!session.userId) return;
    if (wanted && shortlist.length >= MAX_SHORTLISTED) throw new Refusal('shortlistFull');
    dispatch(heartTapped({ listingId, wanted }));
    // One write at a time, so that quick taps cannot arrive out of order.
    if (listingId in hearts) return;

    try {
      for (let isListed: boolean | undefined = wanted; isListed !== undefined;) {
        await changeShortlist(firebase, { userId: session.userId, listingId, isListed });
        const latest: boolean | undefined = getState().hearts[listingId];
        if (latest !== undefined)
          dispatch(shortlistChanged({ listingId, listing, isListed, at: Date.now() }));
        isListed = latest === isListed ? undefined : latest;
      }
    } finally {
      dispatch(heartSettled(listingId));
    }
  };
