import type { ReactElement, ReactNode } from 'react';

interface Props {
  title: string;
  /** Sits beside the title. */
  control?: ReactNode;
  children: ReactNode;
}

export default function Section({ title, control, children }: Props): ReactElement {
  return (
    <section className="section" aria-label={title}>
      <header>
        <h2>{title}</h2>
        {control}
      </header>
      {children}
    </section>
  );
}
