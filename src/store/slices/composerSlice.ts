import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The unsent text of each conversation. */
export const composerSlice = createSlice({
  name: 'composer',
  initialState: {} as Record<string, string>,
  reducers: {
    composerTextChanged(
      texts,
      { payload }: PayloadAction<{ conversationId: string; text: string }>,
    ) {
      if (payload.text) texts[payload.conversationId] = payload.text;
      else delete texts[payload.conversationId];
    },
  },
});

export const { composerTextChanged } = composerSlice.actions;
