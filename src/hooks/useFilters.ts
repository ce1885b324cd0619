import type { SearchFilters } from '../../domain/search/filters';
import { filtersChanged } from '../store/slices/searchSlice';
import { useAppDispatch, useAppSelector } from './useStore';

export function useFilters(): [SearchFilters, (change: Partial<SearchFilters>) => void] {
  const dispatch = useAppDispatch();
  const filters = useAppSelector(state => state.search.current.filters);
  return [filters, change => dispatch(filtersChanged(change))];
}
