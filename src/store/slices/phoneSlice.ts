import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';
import type { AppLink } from '../../../domain/links';

/** How this run of the app stands. None of it is persisted. */
export const phoneSlice = createSlice({
  name: 'phone',
  initialState: { restored: false, online: true, pendingLink: null as AppLink | null },
  reducers: {
    /** A link waits here until a member is signed in. */
    pendingLinkChanged(phone, { payload }: PayloadAction<AppLink | null>) {
      phone.pendingLink = payload;
    },
    networkChanged(phone, { payload }: PayloadAction<boolean>) {
      phone.online = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(REMEMBER_REHYDRATED, phone => {
      phone.restored = true;
    }),
});

export const { networkChanged, pendingLinkChanged } = phoneSlice.actions;
