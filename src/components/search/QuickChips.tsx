import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PROPERTY_TYPES } from '../../../domain/listing/details';
import { toggled } from '../../../domain/lists';
import { useFilters } from '../../hooks/useFilters';
import Chip from '../kit/Chip';
import Strip from '../kit/Strip';
import NearMeChip from './NearMeChip';

export default function QuickChips(): ReactElement {
  const { t } = useTranslation();
  const [{ types }, change] = useFilters();
  return (
    <Strip>
      <NearMeChip />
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
