import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LISTING_STATUSES, type ListingStatus } from '../../../domain/listing/lifecycle';
import type { Holding } from '../../hooks/useHoldings';
import ChipTabs from '../kit/ChipTabs';

type Choice = ListingStatus | 'all';

interface Props {
  holdings: Holding[];
  chosen: Choice;
  onChoose: (status: Choice) => void;
}

export default function StatusFilter({ holdings, ...choice }: Props): ReactElement | null {
  const { t } = useTranslation();
  const countOf = (status: Choice): number =>
    holdings.filter(holding => status === 'all' || holding.status === status).length;
  const present = LISTING_STATUSES.filter(countOf);
  if (present.length < 2) return null;
  return (
    <ChipTabs<Choice>
      {...choice}
      label={t('dashboard.title')}
      values={['all', ...present]}
      labelOf={status =>
        `${t(status === 'all' ? 'common.all' : `listing.statuses.${status}`)} · ${countOf(status)}`
      }
    />
  );
}
