import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PushMessage } from '../../../domain/push';

interface PushState {
  token: string | null;
  banner: PushMessage | null;
}

const initialState: PushState = { token: null, banner: null };

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushTokenReceived(push, { payload }: PayloadAction<string>) {
      push.token = payload;
    },
    bannerChanged(push, { payload }: PayloadAction<PushMessage | null>) {
      push.banner = payload;
    },
  },
});

export const { pushTokenReceived, bannerChanged } = pushSlice.actions;
