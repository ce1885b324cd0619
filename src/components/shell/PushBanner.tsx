import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { parseLink } from '../../../domain/links';
import type { PushMessage } from '../../../domain/push';
import { SECOND } from '../../../domain/time';
import { theme } from '../../constants/theme';
import { useAppDispatch } from '../../hooks/useStore';
import { pendingLinkChanged } from '../../store/slices/phoneSlice';
import { bannerChanged } from '../../store/slices/pushSlice';
import Column from '../kit/Column';
import Icon from '../kit/Icon';
import RoundButton from '../kit/RoundButton';
import Tappable from '../kit/Tappable';
import Words from '../kit/Words';
import { FLOATING_BAR } from './floatingBar';

const DISPLAY_DURATION = 8 * SECOND;

/** Shows a push that arrives while the app is open. */
export default function PushBanner({ message }: { message: PushMessage }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.body}`);
    const timer = setTimeout(() => dispatch(bannerChanged(null)), DISPLAY_DURATION);
    return () => clearTimeout(timer);
  }, [dispatch, message]);

  const openLink = (): void => {
    dispatch(bannerChanged(null));
    dispatch(pendingLinkChanged(parseLink(message.url)));
  };

  return (
    <Animated.View entering={FadeInUp} style={[styles.banner, { top: top + theme.space.sm }]}>
      <Tappable testID="push-banner" onPress={openLink} style={styles.content}>
        <Icon name="notifications" color="brightGreen" />
        <Column fill>
          <Words type="smallStrong" color="onFill" numberOfLines={2}>
            {message.title}
          </Words>
          <Words type="small" color="onFill" numberOfLines={2}>
            {message.body}
          </Words>
        </Column>
      </Tappable>
      <RoundButton
        icon="close"
        color="onFill"
        label={t('common.dismiss')}
        onPress={() => dispatch(bannerChanged(null))}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: { ...FLOATING_BAR, paddingRight: theme.space.xs },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
});
