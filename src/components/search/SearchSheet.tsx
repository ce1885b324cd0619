import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchFilters } from '../../../domain/search/filters';
import { useFilters } from '../../hooks/useFilters';
import { useAppDispatch } from '../../hooks/useStore';
import { searchMade } from '../../store/slices/searchSlice';
import TextField from '../form/TextField';
import Sheet from '../kit/Sheet';
import LocalitySuggestions from './LocalitySuggestions';
import RecentSearches from './RecentSearches';

export default function SearchSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [filters] = useFilters();
  const [typed, setTyped] = useState('');
  const search = (chosen: SearchFilters): void => {
    onClose();
    dispatch(searchMade(chosen));
  };
  return (
    <Sheet tall title={t('search.title')} onClose={onClose}>
      <TextField
        autoFocus
        autoCorrect={false}
        label={t('search.bar')}
        value={typed}
        onChangeText={setTyped}
      />
      {!typed && <RecentSearches onChoose={search} />}
      <LocalitySuggestions
        typed={typed}
        onChoose={name => search({ ...filters, localities: [name] })}
      />
    </Sheet>
  );
}
