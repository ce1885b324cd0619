import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND } from '../../../domain/time';
import { theme } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import Words from '../kit/Words';

const BACK_ONLINE_FOR = 2.5 * SECOND;

/** Takes room of its own, so that it covers no control. */
export default function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const online = useOnline();
  const [wasOffline, setWasOffline] = useState(false);

  useEffect(() => {
    if (!online) return setWasOffline(true);
    const timer = setTimeout(() => setWasOffline(false), BACK_ONLINE_FOR);
    return () => clearTimeout(timer);
  }, [online]);

  if (online && !wasOffline) return null;
  return (
    <View style={[styles.banner, online && styles.back, { paddingTop: top + theme.space.xs }]}>
      <StatusBar barStyle="dark-content" />
      <Words type="badge" role="status" aria-live="polite" centered>
        {t(online ? 'common.backOnline' : 'common.offlineBanner')}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: theme.space.lg,
    paddingBottom: theme.space.xs,
    backgroundColor: theme.colors.brightAmber,
  },
  back: { backgroundColor: theme.colors.brightGreen },
});
