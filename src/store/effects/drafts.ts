import { newId } from '../../services/documents';
import { BLANK_FORM, toAttachments, toFormValues } from '../../services/listingForm';
import type { Dossier } from '../../services/listings';
import { attachmentsAdded } from '../slices/attachmentsSlice';
import { draftClosed, draftOpened } from '../slices/draftsSlice';
import type { AppThunk } from '../storeTypes';
import { attachmentsOf, detach, release } from './attachments';

/** Gives the new listing's id. */
export const startDraft =
  (): AppThunk<string> =>
  (dispatch, _, { firebase }) => {
    const listingId = newId(firebase);
    dispatch(draftOpened({ listingId, values: BLANK_FORM, isEdit: false }));
    return listingId;
  };

export const openStoredListing =
  (dossier: Dossier): AppThunk =>
  dispatch => {
    const { listing, ownership } = dossier;
    const values = toFormValues(listing, ownership);
    dispatch(attachmentsAdded(toAttachments(listing.id, dossier)));
    dispatch(draftOpened({ listingId: listing.id, values, isEdit: listing.status !== 'draft' }));
  };

/** Forgets a draft of which the server holds everything. */
export const closeDraft =
  (listingId: string): AppThunk =>
  (dispatch, getState) => {
    dispatch(draftClosed(listingId));
    void dispatch(release(attachmentsOf(getState(), listingId)));
  };

export const closeIfUntouched =
  (listingId: string): AppThunk =>
  (dispatch, getState) => {
    if (getState().drafts[listingId]?.changes === 0) dispatch(closeDraft(listingId));
  };

export const discardDraft =
  (listingId: string): AppThunk =>
  (dispatch, getState) => {
    dispatch(draftClosed(listingId));
    void dispatch(detach(attachmentsOf(getState(), listingId)));
  };
