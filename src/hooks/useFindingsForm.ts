import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useStore } from 'react-redux';
import type { Listing } from '../../domain/listing/listing';
import { mapKeysTo } from '../../domain/lists';
import { TITLE_CHECKS } from '../../domain/titleReport/checks';
import { findingsSchema, type Findings } from '../../domain/titleReport/findings';
import type { RootState } from '../store/rootReducer';
import { findingDraftChanged, type FindingsForm } from '../store/slices/findingDraftsSlice';
import { useSchemaForm } from './useSchemaForm';
import { useAppDispatch } from './useStore';

const BLANK_FINDING = { result: null, note: '', source: '', checkedOn: null };

export type FindingsFormHandle = UseFormReturn<FindingsForm, unknown, Findings>;

interface FindingsEditor {
  form: FindingsFormHandle;
  /** Whether the listing changed after the reviewer's draft was made. */
  isDraftOutdated: boolean;
}

/** Starts from the reviewer's draft. An outdated draft or `earlier` findings lose their dates, to be rechecked. */
export function useFindingsForm(
  { id: listingId, revision }: Listing,
  earlier: Findings | undefined,
): FindingsEditor {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [draft] = useState(() => store.getState().findingDrafts[listingId]);
  const undated = mapKeysTo(TITLE_CHECKS, check => ({
    ...BLANK_FINDING,
    ...(draft?.values ?? earlier)?.[check],
    checkedOn: null,
  }));
  const initial: FindingsForm = draft?.revision === revision ? draft.values : undated;
  const form = useSchemaForm(findingsSchema, initial);

  useEffect(() => {
    const saveDraft = ({ values }: { values: FindingsForm }): void => {
      // Copied, because the form mutates its values and Redux freezes them.
      const copy = mapKeysTo(TITLE_CHECKS, check => ({ ...values[check] }));
      dispatch(findingDraftChanged({ listingId, draft: { revision, values: copy } }));
    };
    return form.subscribe({ formState: { values: true }, callback: saveDraft });
  }, [dispatch, form, listingId, revision]);
  return { form, isDraftOutdated: !!draft && draft.revision !== revision };
}
