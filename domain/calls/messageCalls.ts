import { object } from 'yup';
import { idField } from '../fields';
import { flagSchema } from '../flags';
import { defineCall, returns } from './defineCall';

export const messageCalls = {
  /** Returns the caller's thread about a listing, and creates it if there is none. */
  openThread: defineCall({
    access: 'member',
    input: object({ listingId: idField() }),
    result: returns<{ threadId: string }>(),
    perHour: 300,
  }),
  markThreadRead: defineCall({
    access: 'member',
    input: object({ threadId: idField() }),
    result: returns(),
    perHour: 2400,
  }),
  submitFlag: defineCall({ access: 'member', input: flagSchema, result: returns(), perHour: 20 }),
};
