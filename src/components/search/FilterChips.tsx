import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PROPERTY_TYPES } from '../../../domain/listing/details';
import { localityLabel } from '../../../domain/localities/localities';
import { useFilters } from '../../hooks/useFilters';
import { useLanguage } from '../../hooks/useLanguage';
import { toggled } from '../../utils/lists';
import Chip from '../kit/Chip';
import Strip from '../kit/Strip';

export default function FilterChips(): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const [{ types, localities }, change] = useFilters();
  return (
    <Strip>
      {localities.map(name => (
        <Chip
          key={name}
          ground="mint"
          endIcon="close"
          label={localityLabel(name, lang)}
          onPress={() => change({ localities: toggled(localities, name) })}
        />
      ))}
      {PROPERTY_TYPES.map(type => (
        <Chip
          key={type}
          role="checkbox"
          ground="slab"
          label={t(`words.type.${type}`)}
          selected={types.includes(type)}
          onPress={() => change({ types: toggled(types, type) })}
        />
      ))}
    </Strip>
  );
}
