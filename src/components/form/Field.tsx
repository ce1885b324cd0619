import type { ReactElement, ReactNode } from 'react';
import Column from '../kit/Column';
import Words from '../kit/Words';

export interface FieldProps {
  label?: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
}

/** The label above a control, and the hint or error below it. */
export default function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      {!!label && <Words type="smallStrong">{label}</Words>}
      {children}
      {!!(error ?? hint) && (
        <Words
          type="small"
          color={error ? 'red' : 'muted'}
          role={error ? 'alert' : undefined}
          aria-live="polite">
          {error ?? hint}
        </Words>
      )}
    </Column>
  );
}
