import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import Chip from '../kit/Chip';
import Signpost from '../kit/Signpost';

/** One in each language, whatever the app's, to show that all three are understood. */
const EXAMPLES = [
  '2 BHK in Kondapur under 1 crore',
  'मियापुर में 25 हज़ार तक किराए का फ़्लैट',
  'కోటిన్నర లోపు 3 BHK ఫ్లాట్ కావాలి',
];

export default function AdvisorIntro({
  onSelect,
}: {
  onSelect: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  return (
    <Signpost icon="sparkles" tone="good" title={t('advisor.intro')} text={t('advisor.introText')}>
      {EXAMPLES.map(text => (
        <Chip
          key={text}
          ground="slab"
          label={text}
          disabled={!isOnline}
          onPress={() => onSelect(text)}
        />
      ))}
    </Signpost>
  );
}
