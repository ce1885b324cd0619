import { number, object } from 'yup';
import { choiceField, idField, problem, textField } from '../fields';
import { flagSchema } from '../flags';
import { MAX_REASON_LENGTH } from '../listing/review';
import { VISIT_ACTIONS } from '../messaging/visit';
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
  updateVisit: defineCall({
    access: 'member',
    input: object({
      threadId: idField(),
      action: choiceField(VISIT_ACTIONS),
      startsAt: number().required().integer(),
    }),
    result: returns(),
    perHour: 60,
  }),
  resolveFlag: defineCall({
    access: 'reviewer',
    input: object({
      flagId: idField(),
      action: choiceField(['dismiss', 'takeDown', 'revokeSeller'] as const),
      reason: textField(MAX_REASON_LENGTH).when('action', ([action], schema) =>
        action === 'dismiss' ? schema : schema.required(problem('reasonNeeded')),
      ),
    }),
    result: returns(),
    perHour: 600,
  }),
  submitFlag: defineCall({ access: 'member', input: flagSchema, result: returns(), perHour: 20 }),
};
