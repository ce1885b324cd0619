import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_COMPARED, MIN_COMPARED } from '../../../domain/listing/comparison';
import ActionButton from '../../components/kit/ActionButton';
import AgeNotice from '../../components/kit/AgeNotice';
import Notice from '../../components/kit/Notice';
import Page from '../../components/kit/Page';
import Scroller from '../../components/kit/Scroller';
import Signpost from '../../components/kit/Signpost';
import ComparisonTable from '../../components/listing/ComparisonTable';
import GoneCard from '../../components/listing/GoneCard';
import { useCopies } from '../../hooks/useCopies';
import { useFilters } from '../../hooks/useFilters';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { comparisonLeft } from '../../store/slices/keptSlice';

export default function CompareScreen({ navigation }: ScreenProps<'Compare'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [, changeFilters] = useFilters();
  const { query, copies = [], at } = useCopies(useAppSelector(state => state.kept.compared));
  const launches = copies.flatMap(({ listing, isGone }) => (!isGone && listing) || []);
  const remove = (id: string): unknown => dispatch(comparisonLeft(id));

  const findLaunches = (): void => {
    changeFilters({ mode: 'sale', launchesOnly: true });
    navigation.popTo('Tabs', { screen: 'Home' });
  };

  return (
    <Page
      title={t('compare.title')}
      footer={
        copies.length < MAX_COMPARED && (
          <ActionButton icon="add" label={t('compare.find')} onPress={findLaunches} />
        )
      }>
      <Scroller>
        <AgeNotice query={query} at={at} />
        {copies
          .filter(copy => copy.isGone)
          .map(({ id, listing }) => (
            <GoneCard key={id} listing={listing} onRemove={() => remove(id)} />
          ))}
        {launches.length === 0 ? (
          <Signpost
            icon="git-compare-outline"
            title={t('compare.empty')}
            text={t('compare.emptyText')}
          />
        ) : (
          <>
            {launches.length < MIN_COMPARED && <Notice tone="info" text={t('compare.oneMore')} />}
            <ComparisonTable listings={launches} onRemove={remove} />
          </>
        )}
      </Scroller>
    </Page>
  );
}
