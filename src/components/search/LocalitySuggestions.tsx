import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LOCALITIES, localityLabel } from '../../../domain/localities/localities';
import { searchLocalities } from '../../../domain/localities/search';
import { useLanguage } from '../../hooks/useLanguage';
import MenuRow from '../kit/MenuRow';
import Notice from '../kit/Notice';

interface Props {
  /** While it is blank, the best-known localities are offered. */
  typed: string;
  limit?: number;
  onChoose: (name: string) => void;
}

export default function LocalitySuggestions({ typed, limit = 8, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const found = typed.trim() ? searchLocalities(typed, limit) : LOCALITIES.slice(0, limit);
  if (found.length === 0) return <Notice tone="plain" text={t('search.noLocality')} />;
  return (
    <>
      {found.map(({ name }) => (
        <MenuRow
          key={name}
          icon="location-outline"
          label={localityLabel(name, lang)}
          note={lang === 'en' ? undefined : name}
          end={null}
          onPress={() => onChoose(name)}
        />
      ))}
    </>
  );
}
