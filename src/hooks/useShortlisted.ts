import type { Listing } from '../../domain/listing/listing';
import { toggleShortlisted } from '../store/effects/shortlist';
import { selectShortlist } from '../store/selectors';
import { useAppDispatch, useAppSelector } from './useStore';
import { useToast } from './useToast';

/** Whether a listing is on the shortlist, and the way to change that. */
export function useShortlisted(id: string, listing: Listing | null): [boolean, () => void] {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const isListed = useAppSelector(state => selectShortlist(state).includes(id));
  return [isListed, () => dispatch(toggleShortlisted(id, listing)).catch(toast.failure)];
}
