import type { Language } from './language';
import type { PushTopic } from './push';
import type { Millis } from './time';

export type Role = 'seeker' | 'seller' | 'reviewer';

/** The roles that people choose for themselves. A seller is also a seeker. */
export const CHOSEN_ROLES = ['seeker', 'seller'] as const;

export const SELLER_KINDS = ['owner', 'agent', 'builder'] as const;
export type SellerKind = (typeof SELLER_KINDS)[number];

export const MAX_NAME_LENGTH = 80;
export const DELETE_CONFIRMATION = 'DELETE';

/** `users/{id}` */
export interface User<Time = Millis> {
  id: string;
  phone: string;
  name: string;
  roles: Role[];
  sellerVerified: boolean;
  sellerKind: SellerKind | null;
  /** The name on the papers that a reviewer saw. Listings show this one, never `name`. */
  verifiedName: string | null;
  lang: Language;
  mutedTopics: PushTopic[];
  termsAcceptedAt: Time;
  createdAt: Time;
  deletedAt: Time | null;
}

export interface Claims {
  reviewer: boolean;
  sellerVerified: boolean;
}

export function claimsOf(user: Pick<User, 'roles' | 'sellerVerified'>): Claims {
  return { reviewer: user.roles.includes('reviewer'), sellerVerified: user.sellerVerified };
}
