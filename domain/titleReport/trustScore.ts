import { TITLE_CHECKS, type TitleCheck } from './checks';
import { hasSeriousFinding, type FindingResult, type Findings } from './findings';

/* docs/title-reports.md explains this rubric. */

const CHECK_POINTS: Record<TitleCheck, number> = {
  deedChain: 12,
  ownerMatch: 12,
  prohibitedList: 8,
  taxPaid: 4,
  encumbranceCertificate: 14,
  mortgageSearch: 10,
  courts: 14,
  tribunals: 6,
  layoutApproval: 4,
  buildingPermission: 6,
  occupancyCertificate: 4,
  lakeZone: 6,
};

const EARNED_SHARE: Record<FindingResult, number> = {
  clear: 1,
  concern: 0.5,
  unverified: 0,
  serious: 0,
  na: 0,
};

/** Only these leave the total when they do not apply. Any other check applies to every property. */
const OPTIONAL_CHECKS: TitleCheck[] = [
  'taxPaid',
  'tribunals',
  'layoutApproval',
  'buildingPermission',
  'occupancyCertificate',
];

export const MAX_TRUST_SCORE = 100;
export const SERIOUS_FINDING_CAP = 30;

export interface Points {
  earned: number;
  possible: number;
}

export function countPoints(findings: Findings, checks: readonly TitleCheck[]): Points {
  const points = { earned: 0, possible: 0 };
  for (const check of checks) {
    const { result } = findings[check];
    if (result === 'na' && OPTIONAL_CHECKS.includes(check)) continue;
    points.earned += CHECK_POINTS[check] * EARNED_SHARE[result];
    points.possible += CHECK_POINTS[check];
  }
  return points;
}

export function computeTrustScore(findings: Findings): number {
  const { earned, possible } = countPoints(findings, TITLE_CHECKS);
  const score = Math.floor((MAX_TRUST_SCORE * earned) / possible);
  return hasSeriousFinding(findings) ? Math.min(score, SERIOUS_FINDING_CAP) : score;
}

export type ScoreBand = 'high' | 'medium' | 'low';

export function getScoreBand(score: number): ScoreBand {
  if (score >= 95) return 'high';
  return score >= 60 ? 'medium' : 'low';
}
