import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionName } from '../../services/device';

/** The permissions that the user has refused. Android says so only once, so it is remembered. */
export const denialsSlice = createSlice({
  name: 'denials',
  initialState: {} as Partial<Record<PermissionName, boolean>>,
  reducers: {
    permissionAnswered(
      denials,
      { payload }: PayloadAction<{ name: PermissionName; granted: boolean }>,
    ) {
      denials[payload.name] = !payload.granted;
    },
  },
});

export const { permissionAnswered } = denialsSlice.actions;
