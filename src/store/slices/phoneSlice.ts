import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';

/** How this run of the app stands. None of it is persisted. */
export const phoneSlice = createSlice({
  name: 'phone',
  initialState: { restored: false, online: true },
  reducers: {
    networkChanged(phone, { payload }: PayloadAction<boolean>) {
      phone.online = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(REMEMBER_REHYDRATED, phone => {
      phone.restored = true;
    }),
});

export const { networkChanged } = phoneSlice.actions;
