import { Refusal } from '../../../domain/refusal';
import {
  checkRoom,
  keepForUpload,
  partsOf,
  purposeOf,
  type Attachment,
  type AttachmentKind,
} from '../../services/attachments';
import type { PickedFile } from '../../services/device';
import { newId } from '../../services/documents';
import type { RootState } from '../rootReducer';
import { attachmentsAdded, attachmentsDropped } from '../slices/attachmentsSlice';
import type { AppThunk } from '../storeTypes';

export const attachmentsOf = ({ attachments }: RootState, formId: string): Attachment[] =>
  attachments.filter(attachment => attachment.formId === formId);

/** Queues each file that can be used. If any cannot, it rejects after adding the others. */
export const attach =
  (formId: string, kind: AttachmentKind, picked: PickedFile[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, { device, firebase }) => {
    let refusal: Refusal | undefined;
    // One at a time: thirty decoded photos would not fit in a small phone's memory.
    for (const file of picked) {
      try {
        checkRoom(purposeOf(kind), attachmentsOf(getState(), formId));
        const kept = await keepForUpload(device.files, file, kind);
        const id = newId(firebase);
        dispatch(
          attachmentsAdded([{ ...kept, id, formId, kind, uploadState: 'local', sealed: false }]),
        );
      } catch (error) {
        refusal = error instanceof Refusal ? error : new Refusal('fileRefused');
      }
    }
    if (refusal) throw refusal;
  };

/** Forgets files that the server now holds. */
export const release =
  (attachments: Attachment[]): AppThunk<Promise<unknown>> =>
  (dispatch, _, { device }) => {
    dispatch(attachmentsDropped(attachments));
    const parts = attachments.flatMap(partsOf);
    return Promise.allSettled(
      parts.map(({ keptName }) => keptName && device.files.discard(keptName)),
    );
  };

/** Throws files away, from the store too. */
export const detach =
  (attachments: Attachment[]): AppThunk<Promise<unknown>> =>
  (dispatch, _, { vendors }) => {
    const parts = attachments.filter(({ sealed }) => !sealed).flatMap(partsOf);
    return Promise.allSettled([
      dispatch(release(attachments)),
      ...parts.map(({ storagePath }) => storagePath && vendors.mediaStore?.remove(storagePath)),
    ]);
  };
