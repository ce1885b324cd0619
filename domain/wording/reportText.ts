import type { Language } from '../language';
import { mapKeysTo } from '../lists';
import {
  REPORT_SECTIONS,
  SECTION_CHECKS,
  TITLE_CHECKS,
  type ReportSection,
  type TitleCheck,
} from '../titleReport/checks';
import { hasSeriousFinding, type Finding, type Findings } from '../titleReport/findings';
import { countPoints, type Points } from '../titleReport/trustScore';
import { REPORT_VOCABULARY } from './reportVocabulary';

export const formatPoints = ({ earned, possible }: Points): string =>
  possible ? `${earned} / ${possible}` : '–';

/** `isoDate` is YYYY-MM-DD. */
export const formatIsoDate = (isoDate: string): string => isoDate.split('-').reverse().join('/');

export function formatProvenance({ source, checkedOn }: Finding, lang: Language): string {
  const words = REPORT_VOCABULARY[lang];
  const date = `${words.checkedOn}: ${formatIsoDate(checkedOn)}`;
  return source ? `${words.source}: ${source} · ${date}` : date;
}

export function formatScoreBasis(findings: Findings, lang: Language): string {
  const words = REPORT_VOCABULARY[lang];
  const total = `${words.points}: ${formatPoints(countPoints(findings, TITLE_CHECKS))}`;
  return hasSeriousFinding(findings) ? `${total} · ${words.capped}` : total;
}

export function formatSections(findings: Findings, lang: Language): Record<ReportSection, string> {
  const words = REPORT_VOCABULARY[lang];
  const formatCheck = (check: TitleCheck): string => {
    const finding = findings[check];
    return [
      `${words.checks[check]}: ${words.results[finding.result]}`,
      finding.note,
      formatProvenance(finding, lang),
    ]
      .filter(Boolean)
      .join('\n');
  };
  return mapKeysTo(REPORT_SECTIONS, section =>
    SECTION_CHECKS[section].map(formatCheck).join('\n\n'),
  );
}
