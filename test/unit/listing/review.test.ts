import fc from 'fast-check';
import {
  judge,
  OWNERSHIP_STATUSES,
  RERA_STATUSES,
  WATER_BODY_STATUSES,
} from '../../../domain/listing/review';

const PASSED = { reraStatus: 'pass', waterBodyStatus: 'clear', ownershipStatus: 'pass' };
const FAILED = { reraStatus: 'fail', waterBodyStatus: 'restricted', ownershipStatus: 'fail' };
const PUBLISHED = { value: null };
const rejected = (grounds, note = '') => ({ value: { grounds, note } });

test.each([
  ['approve', {}, '', PUBLISHED],
  ['approve', { reraStatus: 'na' }, '', PUBLISHED],
  ['approve', { reraStatus: 'fail' }, '', rejected(['rera'])],
  ['approve', { waterBodyStatus: 'restricted' }, '', rejected(['waterBody'])],
  ['reject', { ownershipStatus: 'fail' }, 'Two owners', rejected(['ownership'], 'Two owners')],
  ['reject', FAILED, '', rejected(['rera', 'waterBody', 'ownership'])],
  ['reject', {}, 'Blurred deed', rejected([], 'Blurred deed')],
  ['reject', {}, '', { problem: 'reasonNeeded' }],
])('%s with %j and the note %j', (verdict, results, note, outcome) => {
  const checks = { ...PASSED, ...results };
  expect(judge({ checks, note, verdict }, { isNewLaunch: false })).toEqual(outcome);
});

test('a launch cannot be approved as outside RERA', () => {
  const review = { checks: { ...PASSED, reraStatus: 'na' }, note: '', verdict: 'approve' };
  expect(judge(review, { isNewLaunch: true })).toEqual({ problem: 'launchNeedsRera' });
});

test('only an approval with every check in order publishes', () => {
  const reviews = fc.record({
    checks: fc.record({
      reraStatus: fc.constantFrom(...RERA_STATUSES),
      waterBodyStatus: fc.constantFrom(...WATER_BODY_STATUSES),
      ownershipStatus: fc.constantFrom(...OWNERSHIP_STATUSES),
    }),
    note: fc.string(),
    verdict: fc.constantFrom('approve', 'reject'),
  });
  fc.assert(
    fc.property(reviews, fc.boolean(), (review, isNewLaunch) => {
      const { reraStatus, waterBodyStatus, ownershipStatus } = review.checks;
      const isInOrder =
        (reraStatus === 'pass' || (reraStatus === 'na' && !isNewLaunch)) &&
        waterBodyStatus === 'clear' &&
        ownershipStatus === 'pass';
      const isPublished = judge(review, { isNewLaunch }).value === null;
      expect(isPublished).toBe(isInOrder && review.verdict === 'approve');
    }),
  );
});
