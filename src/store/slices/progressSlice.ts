import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { uploadStateChanged } from './attachmentsSlice';

/** Each running upload's percentage. It changes too often to be persisted with the queue. */
export const progressSlice = createSlice({
  name: 'progress',
  initialState: {} as Record<string, number>,
  reducers: {
    uploadProgressed(progress, { payload }: PayloadAction<{ id: string; fraction: number }>) {
      progress[payload.id] = Math.round(payload.fraction * 100);
    },
  },
  extraReducers: builder =>
    builder.addCase(uploadStateChanged, (progress, { payload }) => {
      delete progress[payload.id];
    }),
});

export const { uploadProgressed } = progressSlice.actions;
