import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AREA_BASES, FACINGS, fieldFits } from '../../../domain/listing/details';
import type { ListingEditor } from '../../hooks/useListingEditor';
import FormSelect from '../form/FormSelect';
import FormText from '../form/FormText';
import Slab from '../kit/Slab';

const COUNTS = ['floor', 'ageYears', 'parking'] as const;

export default function OptionalFields({ editor }: { editor: ListingEditor }): ReactElement {
  const { t } = useTranslation();
  const { details } = editor;
  const { control } = editor.form;
  return (
    <Slab gap="lg" title={t('editor.more')} note={t('editor.moreNote')}>
      {fieldFits('areaBasis', details) && (
        <FormSelect
          optional
          control={control}
          name="details.areaBasis"
          label={t('listing.fields.areaBasis')}
          values={AREA_BASES}
          labelOf={basis => t(`words.areaBasis.${basis}`)}
        />
      )}
      <FormSelect
        optional
        control={control}
        name="details.facing"
        label={t('listing.fields.facing')}
        values={FACINGS}
        labelOf={facing => t(`words.facing.${facing}`)}
      />
      {COUNTS.filter(field => fieldFits(field, details)).map(field => (
        <FormText
          key={field}
          control={control}
          name={`details.${field}`}
          label={t(`listing.fields.${field}`)}
          hint={field === 'floor' ? t('editor.floorHint') : undefined}
          inputMode="numeric"
        />
      ))}
    </Slab>
  );
}
