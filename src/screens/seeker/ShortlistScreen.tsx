import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/kit/ActionButton';
import CardList from '../../components/kit/CardList';
import Page from '../../components/kit/Page';
import RoundButton from '../../components/kit/RoundButton';
import Signpost from '../../components/kit/Signpost';
import ShortlistCard from '../../components/listing/ShortlistCard';
import { useCopies } from '../../hooks/useCopies';
import { useAppSelector } from '../../hooks/useStore';
import { selectShortlist } from '../../store/selectors';

export default function ShortlistScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isKnown = useAppSelector(state => state.kept.shortlist !== null);
  const { query, copies, at } = useCopies(useAppSelector(selectShortlist));
  const compare = (
    <RoundButton
      icon="git-compare-outline"
      label={t('compare.title')}
      onPress={() => navigation.navigate('Compare')}
    />
  );
  return (
    <Page isTab title={t('common.tabs.Shortlist')} action={compare}>
      <CardList
        query={query}
        items={isKnown ? copies : undefined}
        at={at}
        keyExtractor={copy => copy.id}
        renderItem={({ item }) => <ShortlistCard copy={item} />}
        empty={
          <Signpost
            icon="heart-outline"
            title={t('shortlist.empty')}
            text={t('shortlist.emptyText')}>
            <ActionButton
              label={t('shortlist.browse')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
            />
          </Signpost>
        }
      />
    </Page>
  );
}
