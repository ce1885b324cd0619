import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { mapKeysTo } from '../../domain/lists';
import { TITLE_CHECKS } from '../../domain/titleReport/checks';
import { findingsSchema, type Findings } from '../../domain/titleReport/findings';
import { findingDraftChanged, type FindingsForm } from '../store/slices/findingDraftsSlice';
import { useSchemaForm } from './useSchemaForm';
import { useAppDispatch, useAppSelector } from './useStore';

const BLANK_FINDING = { result: null, note: '', source: '', checkedOn: null };

export type FindingsFormHandle = UseFormReturn<FindingsForm, unknown, Findings>;

/** Starts from the reviewer's draft, or from `earlier` findings without their dates, to be rechecked. */
export function useFindingsForm(
  listingId: string,
  earlier: Findings | undefined,
): FindingsFormHandle {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(
    state => state.findingDrafts[listingId],
    () => true,
  );
  const initial: FindingsForm =
    draft ??
    mapKeysTo(TITLE_CHECKS, check => ({ ...BLANK_FINDING, ...earlier?.[check], checkedOn: null }));
  const form = useSchemaForm(findingsSchema, initial);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // Copied, because the form mutates its values and Redux freezes them.
        callback: ({ values }) =>
          dispatch(
            findingDraftChanged({
              listingId,
              values: mapKeysTo(TITLE_CHECKS, check => ({ ...values[check] })),
            }),
          ),
      }),
    [dispatch, form, listingId],
  );
  return form;
}
