import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Refusal } from '../../domain/refusal';
import { useServices } from '../contexts/ServicesContext';
import type { Attachment, AttachmentKind } from '../services/attachments';
import type { PickedFile, Pickers } from '../services/device';
import { attach, attachmentsOf } from '../store/effects/attachments';
import { useAppDispatch, useAppSelector } from './useStore';
import { useToast } from './useToast';

export type PickFiles = (pickers: Pickers) => Promise<PickedFile[]>;

export interface FormAttachments {
  all: Attachment[];
  /** True while picked files are being copied and resized. */
  preparing: boolean;
  add: (kind: AttachmentKind, pick: PickFiles) => Promise<void>;
}

export function useAttachments(formId: string): FormAttachments {
  const { device, vendors } = useServices();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [batches, setBatches] = useState(0);
  const all = useAppSelector(state => attachmentsOf(state, formId), shallowEqual);

  const add: FormAttachments['add'] = async (kind, pick) => {
    const picked = await pick(device.pickers);
    if (!vendors.mediaStore) throw new Refusal('mediaUnavailable');
    setBatches(count => count + 1);
    await dispatch(attach(formId, kind, picked)).finally(() => setBatches(count => count - 1));
  };

  return { all, preparing: batches > 0, add: (kind, pick) => add(kind, pick).catch(toast.failure) };
}
