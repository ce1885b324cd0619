import { object, string } from 'yup';
import { draftOptionsSchema, listingFactsSchema, type ListingText } from '../advisor/listingDraft';
import { MAX_TURN_LENGTH } from '../advisor/turn';
import { MAX_CLIP_BYTES } from '../advisor/voiceClip';
import { choiceField, idField, problem } from '../fields';
import { LANGUAGES } from '../language';
import { countCodePoints } from '../messaging/message';
import { defineCall, returns } from './defineCall';

const MAX_ENCODED_CLIP_LENGTH = Math.ceil(MAX_CLIP_BYTES / 3) * 4;

/** Null detects the language. */
const lang = choiceField(LANGUAGES).nullable();

export const advisorCalls = {
  /** Stores the turn and its reply. Sending the same `turnId` again changes nothing. */
  askAdvisor: defineCall({
    access: 'member',
    input: object({
      turnId: idField(),
      text: string()
        .trim()
        .required(problem('required'))
        .test('length', problem('tooLong'), text => countCodePoints(text) <= MAX_TURN_LENGTH),
      lang,
      /** `correction` replaces the last turn, and `suggestion` accepts the last reply's. */
      kind: choiceField(['message', 'correction', 'suggestion'] as const),
    }),
    result: returns(),
    perHour: 240,
  }),
  clearAdvisorHistory: defineCall({
    access: 'member',
    input: object({}),
    result: returns(),
    perHour: 60,
  }),
  /** `clip` is base64, and is not stored. */
  transcribeVoice: defineCall({
    access: 'member',
    input: object({ clip: string().required(), lang }),
    result: returns<{ text: string }>(),
    perHour: 60,
    maxBytes: MAX_ENCODED_CLIP_LENGTH,
  }),
  draftListing: defineCall({
    access: 'member',
    input: draftOptionsSchema.shape({ facts: listingFactsSchema.required() }),
    result: returns<ListingText>(),
    perHour: 240,
  }),
};
