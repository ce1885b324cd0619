import { useEffect, useState } from 'react';
import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { useProfile } from '../contexts/ProfileContext';
import {
  listingFormSchema,
  type ListingFormOutput,
  type ListingFormValues,
} from '../services/listingForm';
import { FIELDS_OF, findGaps, STEPS, type Gaps, type Step } from '../services/listingGaps';
import { draftChanged, type Draft } from '../store/slices/draftsSlice';
import { useAttachments, type FormAttachments } from './useAttachments';
import { useSchemaForm } from './useSchemaForm';
import { useAppDispatch } from './useStore';

export type ListingForm = UseFormReturn<ListingFormValues, unknown, ListingFormOutput>;

export interface ListingEditor {
  form: ListingForm;
  details: ListingFormValues['details'];
  attachments: FormAttachments;
  gaps: Gaps;
  /** True once the user has come from the preview to fill a gap. */
  isMending: boolean;
  step: Step | 'preview';
  goTo: (step: Step) => void;
  /** Opens a step with its faults marked. */
  mend: (step: Step) => void;
  next: () => void;
}

const pathsOf = (step: Step): FieldPath<ListingFormValues>[] =>
  step === 'files'
    ? FIELDS_OF[step].map(field => `ownership.${field}` as const)
    : FIELDS_OF[step].map(field => `details.${field}` as const);

export function useListingEditor({ listingId, values }: Draft): ListingEditor {
  const dispatch = useAppDispatch();
  const { sellerKind } = useProfile();
  const form = useSchemaForm(listingFormSchema, values);
  const attachments = useAttachments(listingId);
  const [step, goTo] = useState<ListingEditor['step']>('place');
  const [isMending, setMending] = useState(false);
  const { subscribe, trigger } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // A copy, because Redux freezes what it is given and the form changes its values in place.
        callback: state =>
          dispatch(draftChanged({ listingId, values: JSON.parse(JSON.stringify(state.values)) })),
      }),
    [dispatch, listingId, subscribe],
  );

  useEffect(() => {
    if (isMending && step !== 'preview') void trigger(pathsOf(step));
  }, [isMending, step, trigger]);

  return {
    form,
    details: values.details,
    attachments,
    gaps: findGaps(values, attachments.all, sellerKind),
    isMending,
    step,
    goTo,
    mend(faulty) {
      setMending(true);
      goTo(faulty);
    },
    async next() {
      if (step === 'preview') return;
      const following = STEPS[STEPS.indexOf(step) + 1];
      // The preview lists what is missing, so it can always be opened.
      if (!following) goTo('preview');
      else if (await trigger(pathsOf(step), { shouldFocus: true })) goTo(following);
    },
  };
}
