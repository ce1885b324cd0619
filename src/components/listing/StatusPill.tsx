import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListingStatus } from '../../../domain/listing/lifecycle';
import type { Tone } from '../../constants/theme';
import Pill from '../kit/Pill';

const STATUS_TONES: Record<ListingStatus, Tone> = {
  draft: 'plain',
  pending: 'caution',
  live: 'good',
  rejected: 'bad',
  withdrawn: 'plain',
};

export default function StatusPill({ status }: { status: ListingStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill dot tone={STATUS_TONES[status]} label={t(`listing.statuses.${status}`)} />;
}
