import { isAnyOf } from '@reduxjs/toolkit';
import { changeProfile } from '../../services/account';
import { languageChosen } from '../slices/preferencesSlice';
import { profileReceived } from '../slices/sessionSlice';
import type { Listen } from '../storeTypes';

/** The server words its messages in the profile's language. */
export function sendLanguageToProfile(listen: Listen): void {
  listen({
    matcher: isAnyOf(languageChosen, profileReceived),
    async effect(_, { getState, extra }) {
      const { session, preferences } = getState();
      if (!session.profile || !preferences.langUnsent) return;
      // A failure leaves the choice marked as unsent, so it is tried again at the next launch.
      await Promise.allSettled([
        changeProfile(extra.firebase, session.profile.id, { lang: preferences.lang }),
      ]);
    },
  });
}
