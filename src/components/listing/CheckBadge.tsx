import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Checks } from '../../../domain/listing/review';
import Pill from '../kit/Pill';

export type Badge = 'reraPass' | 'reraNa' | 'waterClear' | 'ownership';

export const reraBadge = ({ reraStatus }: Checks): Badge =>
  reraStatus === 'pass' ? 'reraPass' : 'reraNa';

const ICONS = {
  reraPass: undefined,
  reraNa: undefined,
  waterClear: 'water',
  ownership: 'document-text',
} as const;

/** One result of a live listing's free checks. */
export default function CheckBadge({ badge }: { badge: Badge }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill
      tone={badge === 'reraNa' ? 'plain' : 'good'}
      icon={ICONS[badge]}
      label={t(`listing.badges.${badge}`)}
    />
  );
}
