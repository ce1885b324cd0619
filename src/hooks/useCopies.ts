import { useIsFocused } from '@react-navigation/native';
import type { Millis } from '../../domain/time';
import { useLiveListingsQuery } from '../store/api/searchApi';
import type { Copy } from '../store/slices/keptSlice';
import type { Loadable } from './loadable';
import { useAppSelector } from './useStore';

export type NamedCopy = Copy & { id: string };

interface Copies {
  query: Loadable;
  /** Undefined while there are listings to show and none is known. */
  copies: NamedCopy[] | undefined;
  /** When the oldest of them was read. */
  at: Millis | undefined;
}

/** The kept copies of some listings, checked with the server each time the screen is opened. */
export function useCopies(ids: string[]): Copies {
  const query = useLiveListingsQuery(ids, { skip: !useIsFocused() });
  const kept = useAppSelector(state => state.kept.copies);
  const copies = ids.flatMap(id => (kept[id] ? { ...kept[id], id } : []));
  if (copies.length === 0)
    return { query, copies: ids.length === 0 ? [] : undefined, at: undefined };
  return { query, copies, at: Math.min(...copies.map(copy => copy.at)) };
}
