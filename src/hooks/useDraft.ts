import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useProfile } from '../contexts/ProfileContext';
import { useDossierQuery } from '../store/api/sellerApi';
import { closeIfUntouched, openStoredListing } from '../store/effects/drafts';
import type { Draft } from '../store/slices/draftsSlice';
import type { Loadable } from './loadable';
import { useAppDispatch, useAppSelector } from './useStore';

/** The phone's draft of a listing. If it has none, one is opened from the server's copy. */
export function useDraft(listingId: string): { draft: Draft | undefined; query: Loadable } {
  const dispatch = useAppDispatch();
  const sellerId = useProfile().id;
  const current = useAppSelector(state => state.drafts[listingId]);
  // A draft that has just been sent stays on the screen while the screen slides away.
  const [draft, setDraft] = useState(current);
  if (current && current !== draft) setDraft(current);

  const query = useDossierQuery(draft ? skipToken : { listingId, sellerId });
  const dossier = query.currentData;

  useEffect(() => {
    if (dossier) dispatch(openStoredListing(dossier));
  }, [dispatch, dossier]);
  useEffect(() => () => dispatch(closeIfUntouched(listingId)), [dispatch, listingId]);

  return { draft, query };
}
