import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MODES } from '../../../domain/listing/details';
import { theme } from '../../constants/theme';
import { useProfile } from '../../contexts/ProfileContext';
import { useFilters } from '../../hooks/useFilters';
import Avatar from '../kit/Avatar';
import Column from '../kit/Column';
import DarkSwitch from '../kit/DarkSwitch';
import Icon from '../kit/Icon';
import RoundButton from '../kit/RoundButton';
import Row from '../kit/Row';
import Tappable from '../kit/Tappable';
import Words from '../kit/Words';
import AppliedChips from './AppliedChips';
import FilterSheet from './FilterSheet';
import QuickChips from './QuickChips';
import ResultsBar from './ResultsBar';
import SearchSheet from './SearchSheet';

/** Home's dark block, and the chips under it. */
export default function SearchHeader(): ReactElement {
  const { t } = useTranslation();
  const { name } = useProfile();
  const [filters, change] = useFilters();
  const [sheet, setSheet] = useState<'search' | 'filters'>();
  const close = (): void => setSheet(undefined);
  return (
    <Column gap="sm" style={styles.header}>
      <Column gap="md" style={styles.block}>
        <Row gap="md">
          <Avatar name={name} />
          <Column fill>
            <Words type="section" color="onFill" role="heading" numberOfLines={1}>
              {t('search.greeting', { name })}
            </Words>
            <Words type="small" color="onNightMuted">
              {t('search.caption')}
            </Words>
          </Column>
        </Row>
        <Row>
          <Tappable onPress={() => setSheet('search')} style={styles.bar}>
            <Icon name="search" size={20} />
            <Words color="muted" numberOfLines={1}>
              {t('search.bar')}
            </Words>
          </Tappable>
          <RoundButton
            icon="options-outline"
            label={t('search.filters')}
            ground="nightRaised"
            color="onFill"
            onPress={() => setSheet('filters')}
          />
        </Row>
        <DarkSwitch
          label={t('search.modeLabel')}
          values={MODES}
          labelOf={mode => t(`search.modes.${mode}`)}
          chosen={filters.mode}
          onChoose={mode => change({ mode })}
        />
      </Column>
      <QuickChips />
      <AppliedChips />
      <ResultsBar />
      {sheet === 'search' && <SearchSheet onClose={close} />}
      {sheet === 'filters' && <FilterSheet onClose={close} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Reaches through the list's padding to the edges of the screen.
  header: { margin: -theme.space.lg, marginBottom: -theme.space.sm },
  block: {
    marginBottom: theme.space.xs,
    padding: theme.space.lg,
    borderBottomLeftRadius: theme.radius.slab,
    borderBottomRightRadius: theme.radius.slab,
    backgroundColor: theme.colors.night,
  },
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: theme.space.sm,
    minHeight: theme.size.button,
    paddingHorizontal: 14,
    borderRadius: theme.radius.tile,
    backgroundColor: theme.colors.slab,
  },
});
