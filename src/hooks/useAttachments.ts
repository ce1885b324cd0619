import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Refusal } from '../../domain/refusal';
import { useServices } from '../contexts/ServicesContext';
import { roomFor, type Attachment, type AttachmentKind } from '../services/attachments';
import type { PickedFile, Pickers } from '../services/device';
import { attach, attachmentsOf } from '../store/effects/attachments';
import { useAppDispatch, useAppSelector } from './useStore';
import { useToast } from './useToast';

export interface FormAttachments {
  formId: string;
  all: Attachment[];
  /** True while picked files are being copied and resized. */
  preparing: boolean;
  /** Tells the user of any failure itself. */
  add: (kind: AttachmentKind, pick: (pickers: Pickers) => Promise<PickedFile[]>) => Promise<void>;
  addFromGallery: (kind: AttachmentKind) => Promise<void>;
}

export function useAttachments(formId: string): FormAttachments {
  const { device, vendors } = useServices();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [batches, setBatches] = useState(0);
  const all = useAppSelector(state => attachmentsOf(state, formId), shallowEqual);

  const add: FormAttachments['add'] = async (kind, pick) => {
    try {
      if (!vendors.mediaStore) throw new Refusal('mediaUnavailable');
      const picked = await pick(device.pickers);
      setBatches(count => count + 1);
      await dispatch(attach(formId, kind, picked)).finally(() => setBatches(count => count - 1));
    } catch (error) {
      toast.failure(error);
    }
  };

  return {
    formId,
    all,
    preparing: batches > 0,
    add,
    addFromGallery: kind =>
      add(kind, pickers =>
        kind === 'video'
          ? pickers.video()
          : pickers.photos(kind === 'photo' ? roomFor(kind, all) : 1),
      ),
  };
}
