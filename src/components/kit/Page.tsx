import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '../../constants/theme';
import { useSize } from '../../hooks/useSize';
import Column from './Column';
import RoundButton from './RoundButton';
import Row from './Row';
import Words from './Words';

interface Props {
  title: string;
  children: ReactNode;
  /** A tab has no way back, and the tab bar keeps it clear of the home bar. */
  isTab?: boolean;
  action?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Replaces leaving the screen. */
  onBack?: () => void;
}

export default function Page({
  title,
  children,
  isTab,
  action,
  footer,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [actionsSize, measureActions] = useSize();
  const bottom = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={frame.y} style={styles.page}>
      <Row style={[styles.bar, { paddingTop: insets.top + theme.space.sm }]}>
        {/* As wide as the actions, which centres the title. */}
        <View style={[styles.side, styles.backSide, { width: actionsSize.width }]}>
          {!isTab && (
            <RoundButton
              icon="chevron-back"
              label={t('common.back')}
              onPress={() => (onBack ?? navigation.goBack)()}
            />
          )}
        </View>
        <Words type="section" role="heading" centered numberOfLines={2} style={styles.title}>
          {title}
        </Words>
        <View style={styles.side} onLayout={measureActions}>
          {action}
        </View>
      </Row>
      <Column fill style={!footer && { paddingBottom: bottom }}>
        {children}
      </Column>
      {footer && (
        <Column gap="sm" style={[styles.footer, { paddingBottom: bottom + theme.space.md }]}>
          {footer}
        </Column>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: theme.colors.page },
  bar: {
    padding: theme.space.sm,
    borderBottomLeftRadius: theme.radius.slab,
    borderBottomRightRadius: theme.radius.slab,
    backgroundColor: theme.colors.slab,
  },
  side: { flexDirection: 'row', minWidth: theme.size.target, minHeight: theme.size.target },
  // Shrinks before the title does, so that centring never truncates a long title.
  backSide: { flexShrink: 1000 },
  title: { flexGrow: 1 },
  footer: {
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.slab,
  },
});
