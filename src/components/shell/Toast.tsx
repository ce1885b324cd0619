import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND } from '../../../domain/time';
import { theme } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { toastEnded } from '../../store/slices/toastSlice';
import Icon from '../kit/Icon';
import Words from '../kit/Words';
import { FLOATING_BAR } from './floatingBar';

const SHOWN_FOR = { success: 3 * SECOND, warning: 6 * SECOND, error: 6 * SECOND };

export default function Toast(): ReactElement | null {
  const toast = useAppSelector(state => state.toast);
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    device.vibrate(toast.outcome);
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => dispatch(toastEnded()), SHOWN_FOR[toast.outcome]);
    return () => clearTimeout(timer);
  }, [device, dispatch, toast]);

  if (!toast) return null;
  const isGood = toast.outcome === 'success';
  return (
    <Animated.View entering={FadeInUp} style={[styles.toast, { top: top + theme.space.sm }]}>
      <Icon
        name={isGood ? 'checkmark-circle' : 'alert-circle'}
        color={isGood ? 'brightGreen' : 'brightAmber'}
      />
      <Words type="smallStrong" color="onFill" role="status">
        {toast.text}
      </Words>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: { ...FLOATING_BAR, pointerEvents: 'none' },
});
