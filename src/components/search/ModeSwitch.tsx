import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MODES } from '../../../domain/listing/details';
import { theme } from '../../constants/theme';
import { useFilters } from '../../hooks/useFilters';
import Row from '../kit/Row';
import Tappable from '../kit/Tappable';
import Words from '../kit/Words';

/** Buy or Rent, on the dark block. */
export default function ModeSwitch(): ReactElement {
  const { t } = useTranslation();
  const [filters, change] = useFilters();
  return (
    <Row role="radiogroup" aria-label={t('search.modeLabel')}>
      {MODES.map(mode => {
        const isChosen = mode === filters.mode;
        return (
          <Tappable
            key={mode}
            role="radio"
            aria-checked={isChosen}
            onPress={() => change({ mode })}
            style={[styles.mode, isChosen && styles.chosen]}>
            <Words type="label" color={isChosen ? 'ink' : 'onFill'} centered>
              {t(`search.modes.${mode}`)}
            </Words>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  mode: { flex: 1, borderRadius: theme.radius.tile, backgroundColor: theme.colors.nightRaised },
  chosen: { backgroundColor: theme.colors.brightGreen },
});
