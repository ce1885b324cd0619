import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Language } from '../../../domain/language';
import { useLanguage } from '../../hooks/useLanguage';
import { useOnline } from '../../hooks/useOnline';
import Chip from '../kit/Chip';
import Signpost from '../kit/Signpost';

/** All three show that each language is understood. The app's language comes first. */
const EXAMPLES: Record<Language, string> = {
  en: '2 BHK in Kondapur under 1 crore',
  hi: 'मियापुर में 25 हज़ार तक किराये का फ़्लैट',
  te: 'కోటిన్నర లోపు 3 BHK ఫ్లాట్ కావాలి',
};

export default function AdvisorIntro({
  onSelect,
}: {
  onSelect: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const lang = useLanguage();
  const examples = [...new Set([lang, ...LANGUAGES])].map(language => EXAMPLES[language]);
  return (
    <Signpost icon="sparkles" tone="good" title={t('advisor.intro')} text={t('advisor.introText')}>
      {examples.map(text => (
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
