import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';
import type { UploadState } from '../../../domain/listing/listing';
import type { Attachment } from '../../services/attachments';

/** Every unsent form's files, in display order. This list is also the upload queue. */
export const attachmentsSlice = createSlice({
  name: 'attachments',
  initialState: [] as Attachment[],
  reducers: {
    attachmentsAdded: (all, { payload }: PayloadAction<Attachment[]>) => [...all, ...payload],
    attachmentsDropped: (all, { payload }: PayloadAction<Attachment[]>) =>
      all.filter(({ id }) => !payload.some(dropped => dropped.id === id)),
    attachmentsReordered: (all, { payload }: PayloadAction<Attachment[]>) => [
      ...all.filter(({ id }) => !payload.some(moved => moved.id === id)),
      ...payload.flatMap(moved => all.filter(({ id }) => id === moved.id)),
    ],
    uploadFinished(all, { payload }: PayloadAction<Attachment>) {
      const attachment = all.find(({ id }) => id === payload.id);
      if (attachment) attachment.uploadState = 'done';
    },
    uploadStateChanged(
      all,
      { payload }: PayloadAction<{ id: string; state: Exclude<UploadState, 'done'> }>,
    ) {
      const attachment = all.find(({ id }) => id === payload.id);
      if (attachment) attachment.uploadState = payload.state;
    },
    partStored(
      all,
      { payload }: PayloadAction<{ id: string; part: 'file' | 'thumb'; storagePath: string }>,
    ) {
      const part = all.find(({ id }) => id === payload.id)?.[payload.part];
      if (part) part.storagePath = payload.storagePath;
    },
  },
  extraReducers: builder =>
    builder.addCase(REMEMBER_REHYDRATED, all => {
      for (const interrupted of all.filter(({ uploadState }) => uploadState === 'uploading')) {
        interrupted.uploadState = 'local';
      }
    }),
});

export const {
  attachmentsAdded,
  attachmentsDropped,
  attachmentsReordered,
  uploadFinished,
  uploadStateChanged,
  partStored,
} = attachmentsSlice.actions;
