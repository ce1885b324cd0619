import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Toast {
  text: string;
  outcome: 'success' | 'warning' | 'error';
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_, { payload }: PayloadAction<Toast>) => payload,
    toastEnded: () => null,
  },
});

export const { toastShown, toastEnded } = toastSlice.actions;
