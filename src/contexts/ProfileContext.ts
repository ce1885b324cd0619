import { createContext, use } from 'react';
import type { User } from '../../domain/user';

export const ProfileContext = createContext<User | null>(null);

/** The signed-in user, for the screens that exist only while there is one. */
export function useProfile(): User {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile must be called inside a member’s screen.');
  return profile;
}
