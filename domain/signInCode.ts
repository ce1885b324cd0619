import { MINUTE, SECOND } from './time';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME = 5 * MINUTE;
export const RESEND_DELAY = 30 * SECOND;
export const MAX_WRONG_CODES = 5;
export const LOCK_DURATION = 15 * MINUTE;
