import type { Millis } from '../time';

/** In code points, as firestore.rules counts them. */
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_NEW_THREADS_PER_DAY = 30;
const PREVIEW_LENGTH = 120;

/** `threads/{threadId}/messages/{id}` */
export interface Message<Time = Millis> {
  id: string;
  threadId: string;
  senderId: string;
  recipientId: string;
  text: string;
  sentAt: Time;
  readAt: Time | null;
  /** Set by the trigger, so that a second delivery of its event changes nothing. */
  isProcessed?: true;
}

export const countCodePoints = (text: string): number => [...text].length;

export function createPreview(text: string): string {
  const codePoints = [...text.replace(/\s+/g, ' ')];
  const suffix = codePoints.length > PREVIEW_LENGTH ? '…' : '';
  return codePoints.slice(0, PREVIEW_LENGTH).join('') + suffix;
}
