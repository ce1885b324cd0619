import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme, TONES, type Tone } from '../../constants/theme';
import Icon, { type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export default function IconDisc({ icon, tone = 'plain', size = 48 }: Props): ReactElement {
  const { ink, ground } = TONES[tone];
  const disc = { width: size, height: size, backgroundColor: theme.colors[ground] };
  return (
    <View style={[styles.disc, disc]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={tone === 'plain' ? 'ink' : ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius.round },
});
