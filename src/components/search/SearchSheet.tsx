import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toSearchFilters } from '../../../domain/advisor/requestFilters';
import { MAX_TURN_LENGTH } from '../../../domain/advisor/turn';
import { understandRequest } from '../../../domain/advisor/understandRequest';
import { searchLocalities } from '../../../domain/localities/search';
import { hasFilters, type SearchFilters } from '../../../domain/search/filters';
import { wordFilters } from '../../../domain/wording/filters';
import { useFilters } from '../../hooks/useFilters';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch } from '../../hooks/useStore';
import { searchMade } from '../../store/slices/searchSlice';
import TextField from '../form/TextField';
import MenuRow from '../kit/MenuRow';
import Sheet from '../kit/Sheet';
import LocalitySuggestions from './LocalitySuggestions';
import RecentSearches from './RecentSearches';

export default function SearchSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [filters] = useFilters();
  const [typed, setTyped] = useState('');
  const lang = useLanguage();
  const parsed = toSearchFilters(understandRequest([typed]), filters.mode);
  const isRequest =
    hasFilters({ ...parsed, localities: parsed.localities.slice(1) }) ||
    parsed.mode !== filters.mode;
  const search = (chosen: SearchFilters): void => {
    onClose();
    dispatch(searchMade(chosen));
  };
  const searchLocality = (name: string): void => search({ ...filters, localities: [name] });
  const submitText = (): void => {
    const [locality] = searchLocalities(typed, 1);
    if (isRequest) search(parsed);
    else if (locality) searchLocality(locality.name);
  };

  return (
    <Sheet tall title={t('search.title')} onClose={onClose}>
      <TextField
        autoFocus
        autoCorrect={false}
        label={t('search.bar')}
        value={typed}
        onChangeText={setTyped}
        hint={t('search.barHint')}
        maxLength={MAX_TURN_LENGTH}
        returnKeyType="search"
        onSubmitEditing={submitText}
      />
      {!typed && <RecentSearches onChoose={search} />}
      {isRequest ? (
        <MenuRow
          icon="search"
          tone="good"
          label={wordFilters(parsed, lang)}
          end={null}
          onPress={() => search(parsed)}
        />
      ) : (
        <LocalitySuggestions typed={typed} onChoose={searchLocality} />
      )}
    </Sheet>
  );
}
