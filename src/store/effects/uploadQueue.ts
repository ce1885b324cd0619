import { FILE_RULES } from '../../../domain/files';
import { SECOND } from '../../../domain/time';
import { purposeOf, type Attachment } from '../../services/attachments';
import { uploadFile } from '../../services/uploadFile';
import type { MediaStore } from '../../services/vendors';
import type { RootState } from '../rootReducer';
import { partStored, uploadFinished, uploadStateChanged } from '../slices/attachmentsSlice';
import { uploadProgressed } from '../slices/progressSlice';
import type { AppThunk, Listen } from '../storeTypes';

/** As many requests as Android sends to one host at a time. */
export const PARALLEL_UPLOADS = 5;
/** The pause before each try. After the last, the upload fails and waits for Retry. */
export const PAUSES = [0, 1 * SECOND, 4 * SECOND];

const find = (state: RootState, id: string): Attachment | undefined =>
  state.attachments.find(attachment => attachment.id === id);

function nextInLine({ attachments, phone }: RootState): Attachment | undefined {
  const running = attachments.filter(({ uploadState }) => uploadState === 'uploading');
  if (!phone.online || running.length >= PARALLEL_UPLOADS) return undefined;
  return attachments.find(({ uploadState }) => uploadState === 'local');
}

/** Sends whichever of an attachment's parts the store does not have yet. */
const sendParts =
  (store: MediaStore, id: string, signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, { device }) => {
    for (const part of ['thumb', 'file'] as const) {
      const attachment = find(getState(), id);
      const unsent = attachment?.[part];
      if (!attachment || !unsent?.keptName || unsent.storagePath) continue;
      const uri = await device.files.uriOf(unsent.keptName);
      if (signal.aborted) return;
      const { visibility } = FILE_RULES[purposeOf(attachment.kind)];
      const upload = { uri, visibility, signal, contentType: attachment.contentType };
      const storagePath = await uploadFile(store, upload, fraction => {
        if (part === 'file') dispatch(uploadProgressed({ id, fraction }));
      });
      dispatch(partStored({ id, part, storagePath }));
    }
  };

export function runUploadQueue(listen: Listen): void {
  listen({
    predicate: (_, state) => !!nextInLine(state),
    async effect(_, { dispatch, getState, extra, fork, condition }) {
      const store = extra.vendors.mediaStore;
      const attachment = nextInLine(getState());
      if (!store || !attachment) return;
      const { id } = attachment;

      const sending = fork(async ({ delay, signal }) => {
        await extra.firebase.auth.authStateReady();
        for (const pause of PAUSES) {
          await delay(pause);
          const [attempt] = await Promise.allSettled([dispatch(sendParts(store, id, signal))]);
          if (attempt.status === 'fulfilled') return true;
        }
        return false;
      });
      dispatch(uploadStateChanged({ id, state: 'uploading' }));
      // Rejects when this effect ends first, and then there is nothing left to cancel.
      condition((__, state) => !state.phone.online || !find(state, id)).then(
        sending.cancel,
        () => {},
      );

      const result = await sending.result;
      if (result.status === 'ok' && result.value) dispatch(uploadFinished(attachment));
      else
        dispatch(
          uploadStateChanged({ id, state: result.status === 'cancelled' ? 'local' : 'failed' }),
        );
    },
  });
}
