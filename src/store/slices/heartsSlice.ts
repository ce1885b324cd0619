import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Shortlist changes that the server has not answered yet: whether each listing is wanted. */
export const heartsSlice = createSlice({
  name: 'hearts',
  initialState: {} as Record<string, boolean>,
  reducers: {
    heartTapped(hearts, { payload }: PayloadAction<{ listingId: string; wanted: boolean }>) {
      hearts[payload.listingId] = payload.wanted;
    },
    heartSettled(hearts, { payload }: PayloadAction<string>) {
      delete hearts[payload];
    },
  },
});

export const { heartTapped, heartSettled } = heartsSlice.actions;
