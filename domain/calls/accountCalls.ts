import { boolean, number, object, string } from 'yup';
import { choiceField, idField, nameField, problem, storagePathField, textField } from '../fields';
import { LANGUAGES } from '../language';
import { MAX_REASON_LENGTH } from '../listing/review';
import { applicationSchema } from '../sellerApplication';
import { CODE_LENGTH } from '../signInCode';
import { CHOSEN_ROLES, DELETE_CONFIRMATION } from '../user';
import { defineCall, returns } from './defineCall';

export const MAX_TYPED_PHONE_LENGTH = 40;

/** As it was typed: the server decides which countries it serves. */
const phone = string().defined().max(MAX_TYPED_PHONE_LENGTH);

export const newProfileSchema = object({
  name: nameField(),
  role: choiceField(CHOSEN_ROLES),
  acceptsTerms: boolean().required().oneOf([true], problem('consentNeeded')),
});

export const accountCalls = {
  requestCode: defineCall({
    access: 'anyone',
    input: object({ phone, lang: choiceField(LANGUAGES) }),
    result: returns<{ phone: string }>(),
    perHour: null,
  }),
  verifyCode: defineCall({
    access: 'anyone',
    input: object({ phone, code: string().required().length(CODE_LENGTH).matches(/^\d+$/) }),
    result: returns<{ token: string }>(),
    perHour: null,
  }),
  createProfile: defineCall({
    access: 'signedIn',
    input: newProfileSchema.shape({ lang: choiceField(LANGUAGES) }),
    result: returns(),
    perHour: 20,
  }),
  chooseRole: defineCall({
    access: 'member',
    input: object({ role: choiceField(CHOSEN_ROLES) }),
    result: returns(),
    perHour: 60,
  }),
  /** Once this resolves the account is closed. The server finishes whatever is left by itself. */
  deleteAccount: defineCall({
    access: 'member',
    input: object({ confirmation: choiceField([DELETE_CONFIRMATION]) }),
    result: returns(),
    perHour: 10,
  }),
  applyAsSeller: defineCall({
    access: 'member',
    input: applicationSchema,
    result: returns(),
    perHour: 10,
  }),
  decideSeller: defineCall({
    access: 'reviewer',
    input: object({
      userId: idField(),
      revision: number().required().integer(),
      verdict: choiceField(['verify', 'refuse'] as const),
      reason: textField(MAX_REASON_LENGTH).when('verdict', ([verdict], schema) =>
        verdict === 'refuse' ? schema.required(problem('reasonNeeded')) : schema,
      ),
    }),
    result: returns(),
    perHour: 600,
  }),
  /** A short-lived link to a private file, for its uploader or, once submitted, a reviewer. */
  linkToPaper: defineCall({
    access: 'member',
    input: object({ storagePath: storagePathField() }),
    result: returns<{ url: string }>(),
    perHour: 1200,
  }),
};
