import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PROPERTY_TYPES } from '../../../domain/listing/details';
import { toggled } from '../../../domain/lists';
import { groupDigits } from '../../../domain/money';
import { budgetSchema } from '../../../domain/search/budget';
import { BHK_BANDS, NO_FILTERS, type SearchFilters } from '../../../domain/search/filters';
import { wordRupees } from '../../../domain/wording/figures';
import { wordBand } from '../../../domain/wording/filters';
import { useFilters } from '../../hooks/useFilters';
import { useLanguage } from '../../hooks/useLanguage';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch } from '../../hooks/useStore';
import { echoRupees } from '../../i18n/echoes';
import { searchMade } from '../../store/slices/searchSlice';
import Field from '../form/Field';
import FormText from '../form/FormText';
import ActionButton from '../kit/ActionButton';
import CheckRow from '../kit/CheckRow';
import Choices from '../kit/Choices';
import Column from '../kit/Column';
import Row from '../kit/Row';
import Sheet from '../kit/Sheet';
import LocalitiesField from './LocalitiesField';

const BOUNDS = ['minPrice', 'maxPrice'] as const;
const EXAMPLES = {
  sale: { minPrice: 40_00_000, maxPrice: 1_20_00_000 },
  rent: { minPrice: 15_000, maxPrice: 30_000 },
};

const asTyped = (rupees: number | null): string => (rupees ? groupDigits(rupees) : '');

export default function FilterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const dispatch = useAppDispatch();
  const [applied] = useFilters();
  const [filters, setFilters] = useState(applied);
  const { mode, types, bhk } = filters;
  const budget = useSchemaForm(budgetSchema, {
    minPrice: asTyped(applied.minPrice),
    maxPrice: asTyped(applied.maxPrice),
  });

  const change = (part: Partial<SearchFilters>): void => setFilters({ ...filters, ...part });
  const apply = (chosen: SearchFilters): void => {
    onClose();
    dispatch(searchMade(chosen));
  };

  const buttons = (
    <>
      <ActionButton
        fill
        look="quiet"
        label={t('common.clear')}
        onPress={() => apply({ ...NO_FILTERS, mode })}
      />
      <ActionButton
        fill
        label={t('search.show')}
        onPress={budget.handleSubmit(bounds => apply({ ...filters, ...bounds }))}
      />
    </>
  );

  return (
    <Sheet tall title={t('search.filters')} onClose={onClose} footer={buttons}>
      <LocalitiesField
        chosen={filters.localities}
        onChange={localities => change({ localities })}
      />
      <Row top>
        {BOUNDS.map(bound => (
          <Column key={bound} fill>
            <FormText
              control={budget.control}
              name={bound}
              label={t(`search.${bound}`)}
              placeholder={wordRupees(EXAMPLES[mode][bound], lang)}
              hint={echoRupees(budget.watch(bound), lang)}
              autoCorrect={false}
            />
          </Column>
        ))}
      </Row>
      <Field label={t('listing.fields.bhk')}>
        <Choices
          label={t('listing.fields.bhk')}
          values={BHK_BANDS}
          labelOf={wordBand}
          segmented
          chosen={bhk}
          onChoose={band => change({ bhk: toggled(bhk, band) })}
        />
      </Field>
      <Field label={t('listing.fields.type')}>
        <Choices
          label={t('listing.fields.type')}
          values={PROPERTY_TYPES}
          labelOf={type => t(`words.type.${type}`)}
          chosen={types}
          onChoose={type => change({ types: toggled(types, type) })}
        />
      </Field>
      {mode === 'sale' && (
        <CheckRow
          label={t('search.launchesOnly')}
          checked={filters.launchesOnly}
          onChange={launchesOnly => change({ launchesOnly })}
        />
      )}
    </Sheet>
  );
}
