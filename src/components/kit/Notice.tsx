import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { theme, TONES, type Tone } from '../../constants/theme';
import Column from './Column';
import Icon, { type IconName } from './Icon';
import Row from './Row';
import Words from './Words';

const ICONS: Record<Tone, IconName> = {
  good: 'checkmark-circle',
  bad: 'alert-circle',
  caution: 'warning',
  info: 'information-circle',
  plain: 'information-circle',
};

interface Props {
  tone: Tone;
  text: string;
  icon?: IconName;
  /** What to do about it. */
  children?: ReactNode;
}

export default function Notice({ tone, text, icon, children }: Props): ReactElement {
  const { ink, ground } = TONES[tone];
  return (
    <Column gap="sm" style={[styles.notice, { backgroundColor: theme.colors[ground] }]}>
      <Row top>
        <Icon name={icon ?? ICONS[tone]} size={20} color={ink} />
        <Words
          type="small"
          color={ink}
          role={tone === 'bad' ? 'alert' : undefined}
          aria-live="polite">
          {text}
        </Words>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: theme.space.md, borderRadius: theme.radius.tile },
});
