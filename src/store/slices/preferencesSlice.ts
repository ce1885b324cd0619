import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../../domain/language';
import { profileReceived } from './sessionSlice';

interface Preferences {
  lang: Language;
  /** A choice made on this phone outranks the profile's until the profile has it too. */
  langUnsent: boolean;
}

const initialState: Preferences = { lang: 'en', langUnsent: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen: (_, { payload }: PayloadAction<Language>) => ({
      lang: payload,
      langUnsent: true,
    }),
  },
  extraReducers: builder =>
    builder.addCase(profileReceived, (preferences, { payload: profile }) =>
      profile && (!preferences.langUnsent || profile.lang === preferences.lang)
        ? { lang: profile.lang, langUnsent: false }
        : preferences,
    ),
});

export const { languageChosen } = preferencesSlice.actions;
