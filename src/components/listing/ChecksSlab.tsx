import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listing } from '../../../domain/listing/listing';
import { useLanguage } from '../../hooks/useLanguage';
import { wordDate } from '../../i18n/dates';
import Column from '../kit/Column';
import Slab from '../kit/Slab';
import Words from '../kit/Words';
import ReportRow from '../report/ReportRow';
import CheckBadge, { reraBadge, type Badge } from './CheckBadge';
import WaterFinding from './WaterFinding';

export default function ChecksSlab({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation();
  const lang = useLanguage();
  const { checks, status } = listing;
  if (status !== 'live' || !checks) return null;
  const badges: Badge[] = [reraBadge(checks), 'ownership', 'waterClear'];
  return (
    <Slab
      title={t('listing.checks')}
      note={t('listing.checkedOn', { date: wordDate(checks.checkedAt, lang) })}>
      {badges.map(badge => (
        <Column key={badge} gap="xs">
          <CheckBadge badge={badge} />
          <Words type="small" color="muted">
            {t(`listing.meanings.${badge}`)}
          </Words>
        </Column>
      ))}
      <WaterFinding water={listing.water} />
      <ReportRow listingId={listing.id} />{' '}
    </Slab>
  );
}
