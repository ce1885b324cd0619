import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavedSearch } from '../../../domain/search/savedSearch';
import { wordFilters } from '../../../domain/wording/filters';
import ActionButton from '../../components/kit/ActionButton';
import ButtonRow from '../../components/kit/ButtonRow';
import CardList from '../../components/kit/CardList';
import Page from '../../components/kit/Page';
import Signpost from '../../components/kit/Signpost';
import Slab from '../../components/kit/Slab';
import SwitchRow from '../../components/kit/SwitchRow';
import { useProfile } from '../../contexts/ProfileContext';
import { useLanguage } from '../../hooks/useLanguage';
import { useOnline } from '../../hooks/useOnline';
import { useAppDispatch } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import {
  useDeleteSearchMutation,
  useSavedSearchesQuery,
  useStoreSearchMutation,
} from '../../store/api/savedSearchApi';
import { searchMade } from '../../store/slices/searchSlice';

export default function SavedSearchesScreen({
  navigation,
}: ScreenProps<'SavedSearches'>): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const isOnline = useOnline();
  const query = useSavedSearchesQuery(useProfile().id);
  const [storeSearch] = useStoreSearchMutation();
  const [deleteSearch] = useDeleteSearchMutation();

  const showResults = ({ filters }: SavedSearch): void => {
    dispatch(searchMade(filters));
    navigation.popTo('Tabs', { screen: 'Home' });
  };

  return (
    <Page title={t('savedSearches.title')}>
      <CardList
        query={query}
        items={query.data}
        keyExtractor={search => search.id}
        empty={
          <Signpost
            icon="notifications-outline"
            title={t('savedSearches.empty')}
            text={t('savedSearches.emptyText')}
          />
        }
        renderItem={({ item: search }) => (
          <Slab title={wordFilters(search.filters, lang)}>
            <SwitchRow
              label={t('savedSearches.notify')}
              isOn={!search.isMuted}
              disabled={!isOnline}
              onToggle={() => toast.outcome(storeSearch({ ...search, isMuted: !search.isMuted }))}
            />
            <ButtonRow>
              <ActionButton
                fill
                needsNetwork
                look="quiet"
                label={t('common.delete')}
                onPress={() => toast.outcome(deleteSearch(search))}
              />
              <ActionButton fill label={t('search.show')} onPress={() => showResults(search)} />
            </ButtonRow>
          </Slab>
        )}
      />
    </Page>
  );
}
