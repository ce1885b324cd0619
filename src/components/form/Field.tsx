import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { RevealContext } from '../../contexts/RevealContext';
import Words from '../kit/Words';

export interface FieldProps {
  label?: string;
  hint?: string;
  /** Takes the hint's place, and brings the field into sight. */
  error?: string;
}

/** The label above a control, and the hint or error below it. */
export default function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const reveal = use(RevealContext);
  const view = useRef<View>(null);
  const isWrong = !!error;

  useEffect(() => {
    if (isWrong && view.current) reveal(view.current);
  }, [isWrong, reveal]);

  return (
    <View ref={view} collapsable={false} style={styles.field}>
      {!!label && <Words type="smallStrong">{label}</Words>}
      {children}
      {!!(error ?? hint) && (
        <Words
          type="small"
          color={isWrong ? 'red' : 'muted'}
          role={isWrong ? 'alert' : undefined}
          aria-live="polite">
          {error ?? hint}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: theme.space.xs },
});
