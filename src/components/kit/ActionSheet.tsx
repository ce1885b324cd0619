import type { ReactElement } from 'react';
import type { Tone } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import type { IconName } from './Icon';
import MenuRow from './MenuRow';
import Sheet from './Sheet';

interface Action {
  icon: IconName;
  label: string;
  note?: string;
  tone?: Tone;
  needsNetwork?: boolean;
  /** For an action that puts another sheet in this one's place. */
  staysOpen?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  /** One that is `false` is left out. */
  actions: (Action | false)[];
  onClose: () => void;
}

export default function ActionSheet({ title, actions, onClose }: Props): ReactElement {
  const online = useOnline();
  return (
    <Sheet title={title} onClose={onClose}>
      {actions
        .filter(action => action !== false)
        .map(({ needsNetwork, staysOpen, onPress, ...row }) => (
          <MenuRow
            key={row.label}
            {...row}
            end={null}
            disabled={needsNetwork && !online}
            onPress={() => {
              if (!staysOpen) onClose();
              onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
