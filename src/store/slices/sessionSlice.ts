import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../../domain/user';

interface Session {
  userId: string | null;
  /** Undefined until the server has answered, and null for someone who has no profile yet. */
  profile?: User | null;
}

const initialState: Session = { userId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** The root reducer also forgets everything that belonged to the user before. */
    userChanged: (_, { payload }: PayloadAction<string | null>) => ({ userId: payload }),
    profileReceived(session, { payload }: PayloadAction<User | null>) {
      session.profile = payload;
    },
  },
});

export const { userChanged, profileReceived } = sessionSlice.actions;
