import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '../../constants/theme';
import ButtonRow from './ButtonRow';
import RoundButton from './RoundButton';
import Row from './Row';
import Words from './Words';

const RISING: CSSAnimationProperties = {
  animationName: { from: { transform: [{ translateY: 80 }] } },
  animationDuration: 160,
  animationTimingFunction: 'ease-out',
};

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  /** Takes the full height, for content that grows and shrinks as the user types. */
  tall?: boolean;
}

/** A bottom sheet, open for as long as it is rendered. */
export default function Sheet({ title, onClose, children, footer, tall }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isStill = useReducedMotion();
  const clearOfBars = { marginTop: top + theme.space.xl, paddingBottom: bottom };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS drops a modal that is presented while another is still fading out.
      animationType="none"
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View style={[styles.sheet, tall && styles.tall, clearOfBars, !isStill && RISING]}>
          <View style={styles.handle} />
          <Row style={styles.head}>
            <Words type="section" role="heading" centered numberOfLines={2} style={styles.title}>
              {title}
            </Words>
            <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <ButtonRow style={styles.footer}>{footer}</ButtonRow>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: theme.colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: theme.radius.slab,
    borderTopRightRadius: theme.radius.slab,
    backgroundColor: theme.colors.slab,
  },
  tall: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 34,
    height: 4,
    marginTop: theme.space.sm,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.divider,
  },
  head: { paddingHorizontal: theme.space.sm },
  title: { flex: 1, marginLeft: theme.size.target + theme.space.sm },
  content: { gap: theme.space.md, padding: theme.space.lg, paddingTop: theme.space.sm },
  footer: { padding: theme.space.lg, paddingTop: theme.space.sm },
});
