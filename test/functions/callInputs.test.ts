import fc from 'fast-check';
import { listingFactsSchema } from '../../domain/advisor/listingDraft';
import { CALLS } from '../../domain/calls/contract';
import { Refusal } from '../../domain/refusal';
import { HOUR } from '../../domain/time';
import { createAccountToken } from '../../functions/src/helpers/accountToken';
import { MAX_INPUT_BYTES, validated } from '../../functions/src/helpers/input';
import { refusalOf, testBackend } from '../support/backend';
import { ALL_CLEAR, listingSteps } from '../support/backendListings';
import { createThread } from '../support/backendThreads';
import { createFindings } from '../support/findings';
import { injectCommitFailures } from '../support/injectFailure';

const backend = testBackend();
const { addSeller, call, clock } = backend;
const { submissionBy, pendingListing } = listingSteps(backend);

const SUBMISSION = submissionBy(
  { id: 'a' },
  {
    isNewLaunch: true,
    reraId: 'P02400001234',
    builderName: 'Stone Homes',
    possessionDate: '2031-06-30',
    configurations: [2, 3],
    pin: { lat: 17.46, lng: 78.36 },
    parking: 1,
  },
);
const LISTING = { listingId: 'a' };

const VALID_INPUTS = {
  requestCode: { phone: '9848022338', lang: 'en' },
  verifyCode: { phone: '9848022338', code: '123456' },
  createProfile: { name: 'Meera', role: 'seeker', acceptsTerms: true, lang: 'te' },
  chooseRole: { role: 'seller' },
  deleteAccount: { confirmation: 'DELETE' },
  applyAsSeller: {
    sellerKind: 'owner',
    name: 'Meera',
    idKind: 'pan',
    agentReraId: null,
    proofs: [{ kind: 'photoId', storagePath: 'a' }],
  },
  decideSeller: { userId: 'a', revision: 1, verdict: 'refuse', reason: 'Blurred' },
  linkToPaper: { storagePath: 'a' },
  submitListing: SUBMISSION,
  withdrawListing: { ...LISTING, reason: 'sold' },
  relistListing: LISTING,
  deleteListing: LISTING,
  countView: LISTING,
  confirmAvailability: LISTING,
  getReviewContext: LISTING,
  decideListing: { ...LISTING, revision: 1, checks: ALL_CLEAR, note: '', verdict: 'approve' },
  openThread: LISTING,
  markThreadRead: { threadId: 'a' },
  updateVisit: { threadId: 'a', action: 'propose', startsAt: 1 },
  submitFlag: { kind: 'thread', subjectId: 'a', reason: 'spam', note: '' },
  resolveFlag: { flagId: 'a', action: 'takeDown', reason: 'Sold' },
  askAdvisor: { turnId: 'a', text: '2bhk', lang: null, kind: 'message' },
  clearAdvisorHistory: {},
  transcribeVoice: { clip: 'AAAA', lang: 'te' },
  draftListing: {
    facts: listingFactsSchema.cast(SUBMISSION.details, { stripUnknown: true }),
    notes: '',
    lang: 'en',
  },
  getReportOffer: LISTING,
  submitReceipt: { receipt: 'a' },
  recordFindings: { ...LISTING, revision: 1, findings: createFindings() },
  declineOrder: { orderId: 'a', reason: 'No records' },
};

/** `value` with one of its parts replaced by each of `getReplacements(part)`, for every part at every depth. */
function listVariants(value, getReplacements) {
  const entries = value && typeof value === 'object' ? Object.entries(value) : [];
  const nested = entries.flatMap(([key, part]) =>
    listVariants(part, getReplacements).map(variant =>
      Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: variant }),
    ),
  );
  return [...getReplacements(value), ...nested];
}

/** The one commit that a refused call may make counts it against its hourly limit. */
async function expectRefusalWithoutWrites(name, input, caller, expectedCodes) {
  clock.advance(HOUR);
  const restoreCommits = injectCommitFailures(() => false);
  const refusal = await refusalOf(call(name, input, caller));
  expect(restoreCommits()).toBeLessThanOrEqual(1);
  expect(expectedCodes).toContain(refusal?.code);
}

describe.each(Object.keys(CALLS))('%s', name => {
  const validInput = VALID_INPUTS[name];

  function isAccepted(input) {
    try {
      return !!validated(CALLS[name].input, input);
    } catch (error) {
      if (error instanceof Refusal) return false;
      throw error;
    }
  }

  test('accepts its valid example', () => {
    expect(isAccepted(validInput)).toBe(true);
  });

  test('refuses an unknown key at any depth', () => {
    const addKey = value => (value?.constructor === Object ? [{ ...value, stray: 1 }] : []);
    expect(listVariants(validInput, addKey).filter(isAccepted)).toEqual([]);
  });

  test('refuses a missing key at any depth', () => {
    expect(listVariants(validInput, () => [undefined]).filter(isAccepted)).toEqual([]);
  });

  test('refuses a value of another type at any depth', () => {
    const listOtherTypes = value =>
      [7, 'x', true, [], [null], [[]], {}, { toString: 1 }].filter(
        other => other.constructor !== value?.constructor,
      );
    expect(listVariants(validInput, listOtherTypes).filter(isAccepted)).toEqual([]);
  });

  test('never crashes on arbitrary JSON', () => {
    fc.assert(
      fc.property(fc.jsonValue({ maxDepth: 2 }), json => {
        expect(() => listVariants(validInput, () => [json]).forEach(isAccepted)).not.toThrow();
      }),
      { numRuns: 10, examples: [[null], [[null]]] },
    );
  });

  test('writes nothing for huge, nested or extra values, or an id with a slash', async () => {
    const caller = await addSeller({ roles: ['seller', 'reviewer'] });
    const hugeText = 'x'.repeat((CALLS[name].maxBytes ?? MAX_INPUT_BYTES) + 1);
    const invalidInputs = [...Object.keys(validInput), 'stray'].flatMap(key =>
      [hugeText, [[[[[[[[]]]]]]]], ...(key.endsWith('Id') ? ['a/b/c', '..'] : [])].map(value => ({
        ...validInput,
        [key]: value,
      })),
    );
    for (const input of [null, [], ...invalidInputs])
      await expectRefusalWithoutWrites(name, input, caller, ['invalid', 'tooLarge']);
  });
});

describe("with another user's id", () => {
  let otherIds;

  beforeAll(async () => {
    const { input } = await pendingListing();
    const { threadId, buyer, sendMessage } = await createThread(backend);
    await sendMessage(buyer);
    const { storagePath } = input.papers[0];
    const receipt = backend.billing.createPayment(createAccountToken(buyer.id, input.listingId));
    otherIds = {
      listingId: input.listingId,
      threadId,
      subjectId: threadId,
      storagePath,
      receipt,
      proofs: [{ kind: 'photoId', storagePath }],
    };
  });

  const ID_FIELDS = ['listingId', 'threadId', 'subjectId', 'storagePath', 'receipt', 'proofs'];
  const findIdField = name => ID_FIELDS.find(field => field in CALLS[name].input.fields);

  // countView ignores a listing that the caller cannot see, which views.test.ts covers.
  test.each(Object.keys(CALLS).filter(name => findIdField(name) && name !== 'countView'))(
    '%s refuses and writes nothing',
    async name => {
      const field = findIdField(name);
      await expectRefusalWithoutWrites(
        name,
        { ...VALID_INPUTS[name], [field]: otherIds[field] },
        await addSeller({ sellerVerified: name !== 'applyAsSeller' }),
        ['forbidden', 'notFound', 'listingNotLive', 'fileRefused', 'receiptInvalid'],
      );
    },
  );
});
