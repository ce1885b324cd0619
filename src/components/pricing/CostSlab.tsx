import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listing } from '../../../domain/listing/listing';
import { formatRupees } from '../../../domain/money';
import { GST_PERCENT, listUpfrontCosts, REGISTRATION_PERCENT } from '../../../domain/pricing/costs';
import AmountRow from '../kit/AmountRow';
import Slab from '../kit/Slab';

export default function CostSlab({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const lines = listUpfrontCosts(listing);
  return (
    <Slab
      title={t(`pricing.costTitles.${listing.mode}`)}
      note={t(`pricing.costNotes.${listing.mode}`)}>
      {lines.map(({ kind, amount }) => (
        <AmountRow
          key={kind}
          label={t(`pricing.costs.${kind}`, {
            registration: REGISTRATION_PERCENT,
            gst: GST_PERCENT,
          })}
          amount={formatRupees(amount)}
        />
      ))}
      <AmountRow
        isTotal
        label={t('pricing.total')}
        amount={formatRupees(lines.reduce((sum, { amount }) => sum + amount, 0))}
      />
    </Slab>
  );
}
