import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { JPEG } from '../../domain/files';
import { useServices } from '../contexts/ServicesContext';
import type { Attachment } from '../services/attachments';
import { detach } from '../store/effects/attachments';
import { uploadStateChanged } from '../store/slices/attachmentsSlice';
import { useMediaUrl } from './useMediaUrl';
import { useAppDispatch, useAppSelector } from './useStore';

interface AttachmentView {
  pictureUri: string | undefined;
  /** How the upload stands, in words. */
  status: string;
  retry: () => void;
  remove: () => void;
}

export function useAttachment(attachment: Attachment): AttachmentView {
  const { id, file, thumb, contentType, uploadState } = attachment;
  const { t } = useTranslation();
  const { files } = useServices().device;
  const dispatch = useAppDispatch();
  const urlOf = useMediaUrl();
  const percent = useAppSelector(state => state.progress[id] ?? 0);
  const [keptUri, setKeptUri] = useState<string>();
  const keptName = contentType === JPEG ? (thumb ?? file).keptName : null;

  useEffect(() => {
    if (keptName) files.uriOf(keptName).then(setKeptUri, () => setKeptUri(undefined));
  }, [files, keptName]);

  return {
    pictureUri: keptUri ?? urlOf(thumb?.storagePath),
    status: t(`files.states.${uploadState}`, { percent }),
    retry: () => dispatch(uploadStateChanged({ id, state: 'local' })),
    remove: () => dispatch(detach([attachment])),
  };
}
