import type { ReactElement } from 'react';
import Column from '../components/kit/Column';

interface ScreenLayoutProps {
  route: { name: string };
  children: ReactElement;
}

/** Gives every screen the test ID `screen-<route name>`. */
export function renderScreenLayout({ route, children }: ScreenLayoutProps): ReactElement {
  return (
    <Column fill testID={`screen-${route.name}`}>
      {children}
    </Column>
  );
}
