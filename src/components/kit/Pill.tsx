import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme, TONES, type Tone } from '../../constants/theme';
import Icon, { type IconName } from './Icon';
import Words from './Words';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
  dot?: boolean;
}

export default function Pill({ label, tone, icon, dot }: Props): ReactElement {
  const { ink, ground } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: theme.colors[ground] }]}>
      {dot && <View style={[styles.dot, { backgroundColor: theme.colors[ink] }]} />}
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Words type="badge" color={ink}>
        {label}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.field,
  },
  dot: { width: 8, height: 8, borderRadius: theme.radius.round },
});
