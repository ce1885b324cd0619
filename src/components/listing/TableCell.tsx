import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { theme } from '../../constants/theme';
import Words from '../kit/Words';

interface Props {
  label: string;
  value: string;
  isBest: boolean;
  style: StyleProp<ViewStyle>;
}

export default function TableCell({ label, value, isBest, style }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      testID={isBest ? 'best' : undefined}
      style={[styles.cell, isBest && styles.best, style]}>
      <Words type="caption" color={isBest ? 'green' : 'muted'}>
        {isBest ? `${label} · ${t('compare.best')}` : label}
      </Words>
      <Words type="smallStrong" color={isBest ? 'green' : 'ink'}>
        {value}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    padding: theme.space.sm,
    borderWidth: 1,
    borderColor: theme.colors.tile,
    borderRadius: theme.radius.button,
    backgroundColor: theme.colors.tile,
  },
  best: { borderColor: theme.colors.brightGreen, backgroundColor: theme.colors.greenTint },
});
