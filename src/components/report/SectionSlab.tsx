import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SECTION_CHECKS, type ReportSection } from '../../../domain/titleReport/checks';
import type { Findings } from '../../../domain/titleReport/findings';
import { countPoints } from '../../../domain/titleReport/trustScore';
import { formatPoints, formatProvenance } from '../../../domain/wording/reportText';
import { useLanguage } from '../../hooks/useLanguage';
import Column from '../kit/Column';
import Pill from '../kit/Pill';
import Row from '../kit/Row';
import Slab from '../kit/Slab';
import Words from '../kit/Words';

const RESULT_TONES = {
  clear: 'good',
  concern: 'caution',
  serious: 'bad',
  unverified: 'caution',
  na: 'plain',
} as const;

export default function SectionSlab({
  section,
  findings,
}: {
  section: ReportSection;
  findings: Findings;
}): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const checks = SECTION_CHECKS[section];

  return (
    <Slab
      gap="lg"
      title={t(`reportWords.sections.${section}`)}
      note={`${t('reportWords.points')}: ${formatPoints(countPoints(findings, checks))}`}>
      {checks.map(check => {
        const finding = findings[check];
        return (
          <Column key={check} gap="xs">
            <Words type="label">{t(`reportWords.checks.${check}`)}</Words>
            <Row spread>
              <Pill
                dot
                tone={RESULT_TONES[finding.result]}
                label={t(`reportWords.results.${finding.result}`)}
              />
              <Words type="smallStrong">{formatPoints(countPoints(findings, [check]))}</Words>
            </Row>
            {!!finding.note && (
              <Words type="small" selectable>
                {finding.note}
              </Words>
            )}
            <Words type="caption" color="muted">
              {formatProvenance(finding, lang)}
            </Words>
          </Column>
        );
      })}
    </Slab>
  );
}
