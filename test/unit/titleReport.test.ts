import fc from 'fast-check';
import { LANGUAGES } from '../../domain/language';
import { mapKeysTo } from '../../domain/lists';
import { TITLE_CHECKS } from '../../domain/titleReport/checks';
import { FINDING_RESULTS } from '../../domain/titleReport/findings';
import { computeTrustScore } from '../../domain/titleReport/trustScore';
import {
  createAccountToken,
  getBillingKey,
  parseAccountToken,
} from '../../functions/src/helpers/accountToken';
import { MAX_INPUT_BYTES } from '../../functions/src/helpers/input';
import { renderReportPdf } from '../../functions/src/pdf/renderReportPdf';
import { createFindings, createReportContent } from '../support/findings';

const BEST_TO_WORST = ['clear', 'concern', 'unverified', 'serious'];
const createUniformFindings = result => createFindings(mapKeysTo(TITLE_CHECKS, () => ({ result })));

test.each([
  ['clear', 100],
  ['concern', 50],
  ['unverified', 0],
  ['na', 0],
])('twelve %s findings score %i', (result, expected) => {
  expect(computeTrustScore(createUniformFindings(result))).toBe(expected);
});

test.each([
  ['taxPaid', 'serious', 30],
  ['courts', 'unverified', 86],
  ['courts', 'na', 86],
  ['occupancyCertificate', 'na', 100],
])('%s alone being %s scores %i', (check, result, expected) => {
  expect(computeTrustScore(createFindings({ [check]: { result } }))).toBe(expected);
});

test('a worse finding never raises the score', () => {
  const changes = fc.record(
    mapKeysTo(TITLE_CHECKS, () => fc.record({ result: fc.constantFrom(...FINDING_RESULTS) })),
  );
  fc.assert(
    fc.property(changes, fc.constantFrom(...TITLE_CHECKS), (others, check) => {
      const scores = BEST_TO_WORST.map(result =>
        computeTrustScore(createFindings({ ...others, [check]: { result } })),
      );
      expect(scores).toEqual(scores.toSorted((a, b) => b - a));
    }),
  );
});

test('an account token is a UUID from which both keys can be read, in either case', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (userId, listingId) => {
      const token = createAccountToken(userId, listingId);
      expect(token).toMatch(/^[\da-f]{8}-[\da-f]{4}-8[\da-f]{3}-8[\da-f]{3}-[\da-f]{12}$/);
      expect(parseAccountToken(token.toUpperCase())).toEqual({
        userKey: getBillingKey(userId),
        listingKey: getBillingKey(listingId),
      });
    }),
  );
});

describe.each(LANGUAGES)('the longest findings in %s', lang => {
  const content = createReportContent(lang, true);

  test('give a PDF under 200 KB', async () => {
    expect((await renderReportPdf(content)).length).toBeLessThan(200_000);
  });

  test('fit a call, and so a Firestore document', () => {
    expect(Buffer.byteLength(JSON.stringify(content.findings))).toBeLessThan(MAX_INPUT_BYTES);
  });
});
