import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal } from '../../../domain/refusal';
import { filtersKey, type SearchFilters } from '../../../domain/search/filters';
import { createSavedSearch, findFreeSearchId } from '../../../domain/search/savedSearch';
import { useProfile } from '../../contexts/ProfileContext';
import { useToast } from '../../hooks/useToast';
import { useSavedSearchesQuery, useStoreSearchMutation } from '../../store/api/savedSearchApi';
import ActionButton from '../kit/ActionButton';

export default function SaveSearchButton({ filters }: { filters: SearchFilters }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const userId = useProfile().id;
  const { data: searches } = useSavedSearchesQuery(userId);
  const [storeSearch, { isLoading }] = useStoreSearchMutation();

  if (searches?.some(search => filtersKey(search.filters) === filtersKey(filters))) {
    return (
      <ActionButton
        look="link"
        icon="notifications"
        label={t('savedSearches.saved')}
        onPress={() => navigation.navigate('SavedSearches')}
      />
    );
  }

  const saveSearch = (): void => {
    const id = findFreeSearchId(searches ?? []);
    if (id === undefined) toast.failure(new Refusal('savedSearchLimit'));
    else
      void toast.outcome(
        storeSearch(createSavedSearch(userId, id, filters)),
        t('savedSearches.confirmation'),
      );
  };
  return (
    <ActionButton
      needsNetwork
      look="link"
      icon="notifications-outline"
      label={t('savedSearches.save')}
      busy={isLoading}
      disabled={!searches}
      onPress={saveSearch}
    />
  );
}
