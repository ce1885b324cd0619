import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useProfile } from '../../contexts/ProfileContext';
import { useFilters } from '../../hooks/useFilters';
import Avatar from '../kit/Avatar';
import Column from '../kit/Column';
import Icon from '../kit/Icon';
import Row from '../kit/Row';
import Tappable from '../kit/Tappable';
import Words from '../kit/Words';
import FilterChips from './FilterChips';
import LocalitySheet from './LocalitySheet';
import ModeSwitch from './ModeSwitch';

/** Home's dark block, and the chips under it. */
export default function SearchHeader(): ReactElement {
  const { t } = useTranslation();
  const { name } = useProfile();
  const [, change] = useFilters();
  const [searching, setSearching] = useState(false);
  return (
    <Column gap="md" style={styles.header}>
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
        <Tappable onPress={() => setSearching(true)} style={styles.bar}>
          <Icon name="search" size={20} />
          <Words color="muted" numberOfLines={1}>
            {t('search.bar')}
          </Words>
        </Tappable>
        <ModeSwitch />
      </Column>
      <FilterChips />
      {searching && (
        <LocalitySheet
          onChoose={locality => change({ localities: [locality] })}
          onClose={() => setSearching(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Reaches through the list's padding to the edges of the screen.
  header: { margin: -theme.space.lg, marginBottom: theme.space.md },
  block: {
    padding: theme.space.lg,
    borderBottomLeftRadius: theme.radius.slab,
    borderBottomRightRadius: theme.radius.slab,
    backgroundColor: theme.colors.night,
  },
  bar: {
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
