import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApprovedPrice } from '../../../domain/pricing/priceHistory';
import { wordPrice } from '../../../domain/wording/figures';
import { useLanguage } from '../../hooks/useLanguage';
import { wordDate } from '../../i18n/dates';
import AmountRow from '../kit/AmountRow';
import Slab from '../kit/Slab';

export default function PriceHistorySlab({
  history,
}: {
  history: ApprovedPrice[];
}): ReactElement | null {
  const { t } = useTranslation();
  const lang = useLanguage();
  if (history.length < 2) return null;
  return (
    <Slab title={t('pricing.history')}>
      {history
        .map((entry, index) => (
          <AmountRow
            key={index}
            label={wordDate(entry.approvedAt, lang)}
            amount={wordPrice(entry, lang)}
          />
        ))
        .reverse()}
    </Slab>
  );
}
