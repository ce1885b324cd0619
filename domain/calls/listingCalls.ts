import { number, object } from 'yup';
import { choiceField, idField } from '../fields';
import { WITHDRAW_REASONS } from '../listing/lifecycle';
import { reviewSchema } from '../listing/review';
import type { ReviewContext } from '../listing/reviewContext';
import { submissionSchema } from '../listing/submission';
import { defineCall, returns } from './defineCall';

export const listingCalls = {
  /** Submits a new listing, or saves an edit. Sending the same content again changes nothing. */
  submitListing: defineCall({
    access: 'verifiedSeller',
    input: submissionSchema.shape({ listingId: idField() }),
    result: returns<{ status: 'pending' | 'live' }>(),
    perHour: 120,
  }),
  withdrawListing: defineCall({
    access: 'member',
    input: object({ listingId: idField(), reason: choiceField(WITHDRAW_REASONS) }),
    result: returns(),
    perHour: 120,
  }),
  relistListing: defineCall({
    access: 'verifiedSeller',
    input: object({ listingId: idField() }),
    result: returns(),
    perHour: 120,
  }),
  deleteListing: defineCall({
    access: 'member',
    input: object({ listingId: idField() }),
    result: returns(),
    perHour: 120,
  }),
  countView: defineCall({
    access: 'member',
    input: object({ listingId: idField() }),
    result: returns(),
    perHour: 1200,
  }),
  confirmAvailability: defineCall({
    access: 'member',
    input: object({ listingId: idField() }),
    result: returns(),
    perHour: 600,
  }),
  getReviewContext: defineCall({
    access: 'reviewer',
    input: object({ listingId: idField() }),
    result: returns<ReviewContext>(),
    perHour: 1200,
  }),
  decideListing: defineCall({
    access: 'reviewer',
    input: reviewSchema.shape({ listingId: idField(), revision: number().required().integer() }),
    result: returns<{ status: 'live' | 'rejected' }>(),
    perHour: 600,
  }),
};
