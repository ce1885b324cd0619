import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { theme, type Tone } from '../../constants/theme';
import Column from './Column';
import type { IconName } from './Icon';
import IconDisc from './IconDisc';
import Words from './Words';

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where content would be: an empty list, a failure, a finished task. */
export default function Signpost({ icon, title, text, tone, children }: Props): ReactElement {
  return (
    <Column gap="md" style={styles.signpost}>
      <IconDisc icon={icon} tone={tone} size={72} />
      <Words type="section" centered>
        {title}
      </Words>
      {!!text && (
        <Words color="muted" centered>
          {text}
        </Words>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  signpost: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: theme.space.xl,
  },
});
