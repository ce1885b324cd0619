import type { Language } from './language';
import type { Millis } from './time';

export const PUSH_TOPICS = ['messages', 'reviews', 'reports', 'alerts'] as const;
export type PushTopic = (typeof PUSH_TOPICS)[number];

/** Plain text throughout. */
export interface PushMessage {
  /** The app ignores a push for anyone but the signed-in user. */
  userId: string;
  title: string;
  body: string;
  /** The `pakka://` URL that a tap opens. */
  url: string;
}

/** `users/{userId}/pushTokens/{URL-encoded token}` */
export interface PushToken<Time = Millis> {
  token: string;
  updatedAt: Time;
}

export interface Notification {
  topic: PushTopic;
  url: string;
  format: (lang: Language) => Pick<PushMessage, 'title' | 'body'>;
}
