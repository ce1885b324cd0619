import { number, object, string } from 'yup';
import { idField, problem, textField } from '../fields';
import { MAX_REASON_LENGTH } from '../listing/review';
import type { Millis } from '../time';
import { findingsSchema } from '../titleReport/findings';
import { defineCall, returns } from './defineCall';

const MAX_RECEIPT_LENGTH = 20_000;

export interface ReportOffer {
  /** A UUID that the store puts in the receipt, which ties the payment to this user and listing. */
  accountToken: string;
  isAlreadyBought: boolean;
  /** When the findings were recorded, if a report can be made from them at once. */
  findingsRecordedAt: Millis | null;
}

export const reportCalls = {
  /** Writes nothing. */
  getReportOffer: defineCall({
    access: 'member',
    input: object({ listingId: idField() }),
    result: returns<ReportOffer>(),
    perHour: 300,
  }),
  /** Once this resolves the payment is recorded, and the app may finish it with the store. */
  submitReceipt: defineCall({
    access: 'member',
    input: object({ receipt: string().required().max(MAX_RECEIPT_LENGTH) }),
    result: returns(),
    perHour: 120,
  }),
  recordFindings: defineCall({
    access: 'reviewer',
    input: object({
      listingId: idField(),
      revision: number().required().integer(),
      findings: findingsSchema.required(),
    }),
    result: returns(),
    perHour: 120,
  }),
  declineOrder: defineCall({
    access: 'reviewer',
    input: object({
      orderId: idField(),
      reason: textField(MAX_REASON_LENGTH).required(problem('reasonNeeded')),
    }),
    result: returns(),
    perHour: 120,
  }),
};
