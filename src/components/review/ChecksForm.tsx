import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  OWNERSHIP_STATUSES,
  RERA_STATUSES,
  STOCK_REASONS,
  WATER_BODY_STATUSES,
} from '../../../domain/listing/review';
import type { ListingReview } from '../../hooks/useListingReview';
import FormChoices from '../form/FormChoices';
import FormText from '../form/FormText';
import Notice from '../kit/Notice';
import Slab from '../kit/Slab';

const CHECKS = [
  { check: 'rera', results: RERA_STATUSES },
  { check: 'waterBody', results: WATER_BODY_STATUSES },
  { check: 'ownership', results: OWNERSHIP_STATUSES },
] as const;

export default function ChecksForm({
  review,
  isFlagged,
}: {
  review: ListingReview;
  isFlagged: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { control } = review.form;
  return (
    <Slab gap="lg" title={t('review.checks')}>
      {CHECKS.map(({ check, results }) => (
        <FormChoices
          key={check}
          segmented
          control={control}
          name={`checks.${check}Status`}
          label={t(`review.${check}`)}
          values={results}
          labelOf={result => t(`review.results.${result}`)}
        />
      ))}
      <FormChoices
        control={control}
        name="stockReasons"
        label={t('review.stockReasonsLabel')}
        values={STOCK_REASONS}
        labelOf={reason => t(`review.stockReasons.${reason}`)}
      />
      {review.hasFailedCheck && <Notice tone="caution" text={t('review.willReject')} />}
      <FormText
        multiline
        control={control}
        name="note"
        label={t(isFlagged ? 'flags.reason' : 'review.reason')}
        hint={t(isFlagged ? 'review.waterReasonHint' : 'review.reasonHint')}
      />
    </Slab>
  );
}
