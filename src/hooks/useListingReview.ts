import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Listing } from '../../domain/listing/listing';
import {
  failedChecks,
  getProblemField,
  judge,
  reviewSchema,
  type Checks,
  type Review,
} from '../../domain/listing/review';
import type { PreviousReview } from '../../domain/listing/reviewContext';
import { useProfile } from '../contexts/ProfileContext';
import { useDecideListingMutation, useLazyNextPendingListingQuery } from '../store/api/reviewApi';
import { useSchemaForm } from './useSchemaForm';
import { useToast } from './useToast';

interface Values extends Omit<Review, 'checks'> {
  checks: Partial<Checks>;
}

export interface ListingReview {
  form: UseFormReturn<Values, unknown, Review>;
  hasFailedCheck: boolean;
  decide: (verdict: Review['verdict']) => void;
  sending: boolean;
  error: unknown;
}

export function useListingReview(listing: Listing, previous: PreviousReview | null): ListingReview {
  const { id: listingId, revision, submittedAt } = listing;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const reviewerId = useProfile().id;
  const [findNextListing] = useLazyNextPendingListingQuery();
  const note = previous?.note ?? '';
  const initial: Values = {
    checks: previous?.checks ?? {},
    note,
    stockReasons: [],
    verdict: 'approve',
  };
  const form = useSchemaForm(reviewSchema, initial);
  const [decideListing, { isLoading, error }] = useDecideListingMutation();

  const send = async (review: Review): Promise<void> => {
    const judgement = judge(review, listing);
    if ('problem' in judgement)
      return form.setError(getProblemField(judgement.problem), { message: judgement.problem });
    const { data } = await decideListing({ ...review, listingId, revision });
    if (!data) return;
    toast.success(t(`review.outcomes.${data.status}`));
    const { data: next } = await findNextListing({
      after: { at: submittedAt, id: listingId },
      reviewerId,
    });
    if (next)
      navigation.dispatch(
        StackActions.replace('ReviewListing', { listingId: next.id, sellerId: next.sellerId }),
      );
    else navigation.goBack();
  };

  return {
    form,
    hasFailedCheck:
      failedChecks(form.watch('checks')).length > 0 || !!form.watch('stockReasons')?.length,
    decide(verdict) {
      form.setValue('verdict', verdict);
      void form.handleSubmit(send, () => toast.warning(t('review.checksNeeded')))();
    },
    sending: isLoading,
    error,
  };
}
