import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatMobile } from '../../../domain/phone';
import { theme } from '../../constants/theme';
import { useProfile } from '../../contexts/ProfileContext';
import Avatar from '../kit/Avatar';
import Column from '../kit/Column';
import Scroller from '../kit/Scroller';
import Slab from '../kit/Slab';
import Words from '../kit/Words';

const AVATAR = 88;

/** A page that starts with the user's name on a mint band. */
export default function ProfileBand({ children }: { children: ReactNode }): ReactElement {
  const { name, phone } = useProfile();
  const { top } = useSafeAreaInsets();
  return (
    <Column fill style={[styles.behindStatusBar, { paddingTop: top }]}>
      <Scroller style={styles.page}>
        <View style={styles.band} />
        <Slab gap="xs" style={styles.card}>
          <View style={styles.avatar}>
            <Avatar name={name} size={AVATAR} />
          </View>
          <Words type="title" role="heading" centered>
            {name}
          </Words>
          <Words color="muted">{formatMobile(phone)}</Words>
        </Slab>
        {children}
      </Scroller>
    </Column>
  );
}

const styles = StyleSheet.create({
  behindStatusBar: { backgroundColor: theme.colors.mint },
  page: { backgroundColor: theme.colors.page },
  band: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 130,
    backgroundColor: theme.colors.mint,
  },
  card: { alignItems: 'center', marginTop: AVATAR / 2 + theme.space.sm },
  avatar: { marginTop: -AVATAR / 2 - theme.space.lg },
});
