import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { REPORT_SECTIONS } from '../../../domain/titleReport/checks';
import type { Findings } from '../../../domain/titleReport/findings';
import type { ReportPurchase } from '../../../domain/titleReport/purchase';
import { getScoreBand } from '../../../domain/titleReport/trustScore';
import { formatScoreBasis } from '../../../domain/wording/reportText';
import { useLanguage } from '../../hooks/useLanguage';
import ActionButton from '../kit/ActionButton';
import Page from '../kit/Page';
import Scroller from '../kit/Scroller';
import Slab from '../kit/Slab';
import Words from '../kit/Words';
import SnapshotLine from '../listing/SnapshotLine';
import ScoreRing from './ScoreRing';
import SectionSlab from './SectionSlab';

interface Props extends Pick<ReportPurchase, 'listing'> {
  findings: Findings;
  trustScore: number;
  pdfPath: string;
}

export default function ReadyReport({
  listing,
  findings,
  trustScore,
  pdfPath,
}: Props): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const navigation = useNavigation();

  return (
    <Page
      title={t('reportWords.title')}
      footer={
        <ActionButton
          icon="document-text-outline"
          label={t('report.openPdf')}
          onPress={() => navigation.navigate('ReportPdf', { pdfPath })}
        />
      }>
      <Scroller>
        <Slab>
          {listing && <SnapshotLine listing={listing} />}
          <ScoreRing score={trustScore} />
          <Words type="label" centered>
            {t(`reportWords.bands.${getScoreBand(trustScore)}`)}
          </Words>
          <Words type="small" color="muted" centered>
            {formatScoreBasis(findings, lang)}
          </Words>
        </Slab>
        {REPORT_SECTIONS.map(section => (
          <SectionSlab key={section} section={section} findings={findings} />
        ))}
        <Slab title={t('reportWords.rubricTitle')} note={t('reportWords.rubric')} />
        <Slab title={t('reportWords.limitsTitle')} note={t('reportWords.limits')} />
      </Scroller>
    </Page>
  );
}
