import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Point } from '../../../domain/geo';

/** Where the user is, while "Near me" is on. It is never persisted or sent. */
export const originSlice = createSlice({
  name: 'origin',
  initialState: null as Point | null,
  reducers: { originChanged: (_, { payload }: PayloadAction<Point | null>) => payload },
});

export const { originChanged } = originSlice.actions;
