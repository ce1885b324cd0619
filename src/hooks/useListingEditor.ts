import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { get, type FieldPath, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { papersMissing, PAPER_KINDS, type PaperKind } from '../../domain/listing/submission';
import { isOneOf } from '../../domain/lists';
import { useProfile } from '../contexts/ProfileContext';
import {
  listingFormSchema,
  toSubmittedFiles,
  type ListingFormOutput,
  type ListingFormValues,
} from '../services/listingForm';
import { useSubmitListingMutation } from '../store/api/sellerApi';
import { closeDraft } from '../store/effects/drafts';
import { draftChanged, type Draft } from '../store/slices/draftsSlice';
import { useAttachments, type FormAttachments } from './useAttachments';
import { useSchemaForm } from './useSchemaForm';
import { useAppDispatch } from './useStore';
import { useToast } from './useToast';

export const STEPS = ['place', 'figures', 'words', 'files'] as const;
export type Step = (typeof STEPS)[number];

// prettier-ignore
const FIELDS_OF: Record<Step, FieldPath<ListingFormValues>[]> = {
  place: ['details.type', 'details.mode', 'details.locality', 'details.address', 'details.pin'],
  figures: [
    'details.bhk', 'details.areaSqft', 'details.price', 'details.deposit', 'details.furnishing',
    'details.builderName', 'details.possessionDate', 'details.configurations', 'details.reraId',
    'details.floor', 'details.ageYears', 'details.parking',
  ],
  words: ['details.title', 'details.description'],
  files: ['ownership.ownerName', 'ownership.surveyNumber', 'ownership.doorNumber'],
};

export type ListingForm = UseFormReturn<ListingFormValues, unknown, ListingFormOutput>;

export interface ListingEditor {
  form: ListingForm;
  details: ListingFormValues['details'];
  attachments: FormAttachments;
  missingPapers: PaperKind[][];
  step: Step;
  goTo: (step: Step) => void;
  next: () => void;
  submit: () => void;
  sending: boolean;
  error: unknown;
}

export function useListingEditor({ listingId, values }: Draft): ListingEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { sellerKind } = useProfile();
  const form = useSchemaForm(listingFormSchema, values);
  const attachments = useAttachments(listingId);
  const [step, goTo] = useState<Step>('place');
  const [submitListing, { isLoading, error }] = useSubmitListingMutation();

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // A copy, because Redux freezes what it is given and the form changes its values in place.
        callback: state =>
          dispatch(
            draftChanged({
              listingId,
              values: JSON.parse(JSON.stringify(state.values)),
            }),
          ),
      }),
    [dispatch, form, listingId],
  );

  const papers = attachments.all.flatMap(({ kind }) =>
    isOneOf(PAPER_KINDS, kind) ? { kind } : [],
  );
  const missingPapers = papersMissing(values.details, sellerKind, papers);

  const send = async (output: ListingFormOutput): Promise<void> => {
    const { all } = attachments;
    if (!all.some(({ kind }) => kind === 'photo')) return toast.warning(t('problems.photoCount'));
    if (missingPapers.length > 0) return toast.warning(t('problems.paperMissing'));
    if (all.some(file => file.uploadState !== 'done')) return toast.warning(t('files.unfinished'));
    const { data } = await submitListing({ listingId, ...output, ...toSubmittedFiles(all) });
    if (!data) return;
    navigation.goBack();
    toast.success(t(`editor.sent.${data.status}`));
    dispatch(closeDraft(listingId));
  };

  return {
    form,
    details: values.details,
    attachments,
    missingPapers,
    step,
    goTo,
    async next() {
      const isValid = await form.trigger(FIELDS_OF[step], { shouldFocus: true });
      if (isValid) goTo(STEPS[STEPS.indexOf(step) + 1] ?? step);
    },
    submit: form.handleSubmit(send, errors =>
      goTo(STEPS.find(name => FIELDS_OF[name].some(field => get(errors, field))) ?? step),
    ),
    sending: isLoading,
    error,
  };
}
