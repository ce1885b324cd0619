import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasFilters } from '../../../domain/search/filters';
import { SORT_ORDERS } from '../../../domain/search/sortOrders';
import { theme } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { sortChosen } from '../../store/slices/searchSlice';
import ActionButton from '../kit/ActionButton';
import OptionSheet from '../kit/OptionSheet';
import Row from '../kit/Row';
import SaveSearchButton from './SaveSearchButton';

export default function ResultsBar(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sort, filters } = useAppSelector(state => state.search.current);
  const [sorting, setSorting] = useState(false);
  return (
    <Row wrap spread style={styles.bar}>
      <ActionButton
        look="link"
        icon="swap-vertical"
        label={t(`search.sorts.${sort}`)}
        onPress={() => setSorting(true)}
      />
      {hasFilters(filters) && <SaveSearchButton filters={filters} />}
      {sorting && (
        <OptionSheet
          title={t('search.sort')}
          values={SORT_ORDERS}
          labelOf={order => t(`search.sorts.${order}`)}
          chosen={sort}
          onChoose={order => dispatch(sortChosen(order))}
          onClose={() => setSorting(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -theme.space.xs, paddingHorizontal: theme.space.md, rowGap: 0 },
});
