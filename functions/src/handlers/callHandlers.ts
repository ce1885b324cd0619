import type { CallInput, CallName, CallResult, CALLS } from '../../../domain/calls/contract';
import { composeListingText } from '../../../domain/wording/listingText';
import type { Context } from '../helpers/context';
import { chooseRole, createProfile } from '../services/accounts';
import { askAdvisor, clearAdvisorHistory } from '../services/advisor/askAdvisor';
import { transcribeVoice } from '../services/advisor/transcribeVoice';
import { linkToPaper } from '../services/attachments';
import { deleteAccount } from '../services/deletion/deleteAccount';
import { resolveFlag } from '../services/flags/resolveFlag';
import { submitFlag } from '../services/flags/submitFlag';
import { confirmAvailability } from '../services/listings/availability';
import { countView } from '../services/listings/countView';
import { decideListing } from '../services/listings/decideListing';
import { deleteListing } from '../services/listings/deleteListing';
import { relistListing, submitListing } from '../services/listings/submitListing';
import { withdrawListing } from '../services/listings/withdrawListing';
import { markThreadRead } from '../services/messaging/markThreadRead';
import { openThread } from '../services/messaging/openThread';
import { updateVisit } from '../services/messaging/visits';
import { declineOrder, recordFindings } from '../services/reports/reportDesk';
import { getReportOffer, submitReceipt } from '../services/reports/submitReceipt';
import { getReviewContext } from '../services/review/getReviewContext';
import { applyAsSeller, decideSeller } from '../services/sellers';
import { requestCode, verifyCode } from '../services/signIn';
import type { Callers } from './admit';

export type CallerOf<Name extends CallName> = Callers[(typeof CALLS)[Name]['access']];

type Handler<Name extends CallName> = (
  context: Context,
  caller: CallerOf<Name>,
  input: CallInput<Name>,
) => Promise<CallResult<Name> extends null ? void : CallResult<Name>>;

/** The service behind each call. It is reached only by an admitted caller with valid input. */
export const CALL_HANDLERS: { [Name in CallName]: Handler<Name> } = {
  requestCode,
  verifyCode: (context, _caller, input) => verifyCode(context, input),
  createProfile,
  chooseRole,
  deleteAccount,
  applyAsSeller,
  decideSeller,
  linkToPaper,
  submitListing,
  withdrawListing,
  relistListing,
  deleteListing,
  countView,
  decideListing,
  openThread,
  markThreadRead,
  updateVisit,
  submitFlag,
  resolveFlag,
  confirmAvailability,
  getReviewContext,
  askAdvisor,
  clearAdvisorHistory,
  transcribeVoice,
  getReportOffer,
  submitReceipt,
  recordFindings,
  declineOrder,
  draftListing: async (_context, _caller, { facts, notes, lang }) =>
    composeListingText(facts, notes, lang),
};
