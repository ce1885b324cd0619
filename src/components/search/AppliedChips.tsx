import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toggled } from '../../../domain/lists';
import { localityLabel } from '../../../domain/localities/localities';
import type { SearchFilters } from '../../../domain/search/filters';
import { wordBhk, wordBudget } from '../../../domain/wording/filters';
import { useFilters } from '../../hooks/useFilters';
import { useLanguage } from '../../hooks/useLanguage';
import Strip from '../kit/Strip';
import RemovableChip from './RemovableChip';

export default function AppliedChips(): ReactElement | null {
  const { t } = useTranslation();
  const lang = useLanguage();
  const [filters, change] = useFilters();
  const chip = (label: string | false | null, without: Partial<SearchFilters>): ReactElement[] =>
    label ? [<RemovableChip key={label} label={label} onRemove={() => change(without)} />] : [];

  const chips = [
    ...chip(wordBudget(filters, lang), { minPrice: null, maxPrice: null }),
    ...chip(filters.bhk.length > 0 && wordBhk(filters.bhk), { bhk: [] }),
    ...chip(filters.launchesOnly && t('words.launches'), { launchesOnly: false }),
    ...filters.localities.flatMap(name =>
      chip(localityLabel(name, lang), { localities: toggled(filters.localities, name) }),
    ),
  ];
  return chips.length > 0 ? <Strip>{chips}</Strip> : null;
}
