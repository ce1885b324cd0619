import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { REPORT_SECTIONS, SECTION_CHECKS } from '../../../domain/titleReport/checks';
import type { ReportPurchase } from '../../../domain/titleReport/purchase';
import { useLanguage } from '../../hooks/useLanguage';
import { wordDate } from '../../i18n/dates';
import { factsOf } from '../../services/refusals';
import { useBuyReportMutation, useReportOfferQuery } from '../../store/api/reportApi';
import ActionButton from '../kit/ActionButton';
import Column from '../kit/Column';
import IconDisc from '../kit/IconDisc';
import Notice from '../kit/Notice';
import Page from '../kit/Page';
import RefusalNotice from '../kit/RefusalNotice';
import Row from '../kit/Row';
import Scroller from '../kit/Scroller';
import Slab from '../kit/Slab';
import Words from '../kit/Words';
import RefundNotice from './RefundNotice';

const SECTION_ICONS = {
  landRecords: 'map-outline',
  encumbrance: 'cash-outline',
  litigation: 'hammer-outline',
  approvals: 'ribbon-outline',
} as const;

interface Props {
  listingId: string;
  /** The user's last purchase of this report, which failed or was refunded. */
  lastPurchase: ReportPurchase | undefined;
}

export default function OfferPage({ listingId, lastPurchase }: Props): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const query = useReportOfferQuery(listingId);
  const [buyReport, { data: paymentStatus, error, isLoading }] = useBuyReportMutation();
  const offer = query.data;

  const footer = (
    <>
      <RefusalNotice error={error ?? query.error} />
      {paymentStatus === 'pending' && <Notice tone="info" text={t('report.paymentPending')} />}
      {query.error && factsOf(query.error).code !== 'listingNotLive' ? (
        <ActionButton
          needsNetwork
          look="dark"
          label={t('common.retry')}
          busy={query.isFetching}
          onPress={query.refetch}
        />
      ) : (
        <ActionButton
          needsNetwork
          label={offer ? t('report.buyFor', { price: offer.price }) : t('report.buy')}
          busy={isLoading || query.isLoading}
          disabled={!offer}
          onPress={() => buyReport(listingId)}
        />
      )}
    </>
  );

  return (
    <Page title={t('reportWords.title')} footer={footer}>
      <Scroller>
        {lastPurchase && <RefundNotice purchase={lastPurchase} />}
        <Slab gap="lg" title={t('report.covers')} note={t('report.coversText')}>
          <Notice
            tone="good"
            icon="time-outline"
            text={
              offer?.findingsRecordedAt
                ? t('report.readyNow', { date: wordDate(offer.findingsRecordedAt, lang) })
                : t('report.turnaround')
            }
          />
          {REPORT_SECTIONS.map(section => (
            <Row key={section} top gap="md">
              <IconDisc icon={SECTION_ICONS[section]} />
              <Column fill>
                <Words type="row">{t(`reportWords.sections.${section}`)}</Words>
                <Words type="small" color="muted">
                  {SECTION_CHECKS[section]
                    .map(check => t(`reportWords.checks.${check}`))
                    .join(' · ')}
                </Words>
              </Column>
            </Row>
          ))}
        </Slab>
        <Slab title={t('reportWords.limitsTitle')} note={t('reportWords.limits')} />
      </Scroller>
    </Page>
  );
}
