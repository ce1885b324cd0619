import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { theme } from '../../constants/theme';
import Words from './Words';

const MAX_SHOWN = 99;

export default function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('messages.unread', { total: count })}
      style={[styles.badge, style]}>
      <Words type="tab" color="onFill" maxFontSizeMultiplier={1.2} centered>
        {count > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 19,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.green,
  },
});
