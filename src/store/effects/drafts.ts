import type { SellerListing } from '../../../domain/listing/listing';
import { SECOND } from '../../../domain/time';
import { newId } from '../../services/documents';
import { storeDraft } from '../../services/drafts';
import { BLANK_FORM, toAttachments, toFormValues } from '../../services/listingForm';
import type { Dossier } from '../../services/listings';
import type { RootState } from '../rootReducer';
import { attachmentsAdded } from '../slices/attachmentsSlice';
import { draftClosed, draftOpened, draftStored, type Draft } from '../slices/draftsSlice';
import type { AppThunk, Listen } from '../storeTypes';
import { attachmentsOf, detach, release } from './attachments';

const SAVE_DELAY = SECOND;
const MAX_RETRY_DELAY = 20 * SECOND;

/** Starts a listing, blank or with the details of another, and gives its id. */
export const startDraft =
  (like?: SellerListing): AppThunk<string> =>
  (dispatch, _, { firebase }) => {
    const listingId = newId(firebase);
    const values = like ? toFormValues(like, BLANK_FORM.ownership) : BLANK_FORM;
    dispatch(
      draftOpened({ listingId, values, submitted: null, stored: null, unsaved: like ? 1 : 0 }),
    );
    return listingId;
  };

export const openStoredListing =
  ({ listing, ownership, media, papers }: Dossier): AppThunk =>
  dispatch => {
    const { id: listingId, updatedAt } = listing;
    const parts = [
      ...media.map(({ id }) => `media/${id}`),
      ...papers.map(({ id }) => `papers/${id}`),
    ];
    const origin =
      listing.status === 'draft'
        ? { submitted: null, stored: { updatedAt, parts } }
        : { submitted: { details: listing, ownership, media, papers }, stored: null };
    dispatch(
      attachmentsAdded(toAttachments(listingId, { media, papers, sealed: !!origin.submitted })),
    );
    dispatch(
      draftOpened({ ...origin, listingId, values: toFormValues(listing, ownership), unsaved: 0 }),
    );
  };

/** Forgets the phone's copy of a draft, and leaves its uploads to the server. */
export const closeDraft =
  (listingId: string): AppThunk =>
  (dispatch, getState) => {
    dispatch(draftClosed(listingId));
    void dispatch(release(attachmentsOf(getState(), listingId)));
  };

export const discardDraft =
  (listingId: string): AppThunk =>
  (dispatch, getState) => {
    dispatch(draftClosed(listingId));
    void dispatch(detach(attachmentsOf(getState(), listingId)));
  };

export const closeIfUntouched =
  (listingId: string): AppThunk =>
  (dispatch, getState) => {
    const draft = getState().drafts[listingId];
    if (draft?.unsaved === 0 && !draft.stored) dispatch(closeDraft(listingId));
  };

/** Lets go of saved drafts that another phone has since changed, submitted or deleted. */
export const closeOutdatedDrafts =
  (listings: SellerListing[]): AppThunk =>
  (dispatch, getState) => {
    for (const { listingId, stored, unsaved } of Object.values(getState().drafts)) {
      const isUploaded = attachmentsOf(getState(), listingId).every(
        file => file.uploadState === 'done',
      );
      const updatedAt = listings.find(({ id }) => id === listingId)?.updatedAt ?? Infinity;
      if (stored && !unsaved && isUploaded && updatedAt > stored.updatedAt)
        dispatch(closeDraft(listingId));
    }
  };

const draftsToSave = ({ drafts, phone }: RootState): Draft[] =>
  phone.online ? Object.values(drafts).filter(draft => draft.unsaved && !draft.submitted) : [];

/** Copies new listings' drafts to Firestore, so that they outlive the phone. */
export function saveDrafts(listen: Listen): void {
  // Not `unsubscribe()`: a listener that already matched a nested dispatch would still run.
  let isSaving = false;
  listen({
    predicate: (_, state) => draftsToSave(state).length > 0,
    async effect(_, { dispatch, getState, extra, delay }) {
      const save = async (draft: Draft): Promise<void> => {
        const { listingId, unsaved } = draft;
        const sellerId = getState().session.userId ?? '';
        const content = { ...draft, sellerId, attachments: attachmentsOf(getState(), listingId) };
        const stored = await storeDraft(extra.firebase, content, draft.stored);
        dispatch(draftStored({ listingId, stored, unsaved }));
      };

      if (isSaving) return;
      isSaving = true;
      let saveDelay = SAVE_DELAY;
      while (draftsToSave(getState()).length > 0) {
        await delay(saveDelay);
        const outcomes = await Promise.allSettled(draftsToSave(getState()).map(save));
        const hasFailed = outcomes.some(({ status }) => status === 'rejected');
        saveDelay = hasFailed ? Math.min(2 * saveDelay, MAX_RETRY_DELAY) : SAVE_DELAY;
      }
      isSaving = false;
    },
  });
}
