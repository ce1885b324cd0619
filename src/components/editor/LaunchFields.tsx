import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldFits, MAX_LENGTH } from '../../../domain/listing/details';
import { useServices } from '../../contexts/ServicesContext';
import { useFormField } from '../../hooks/useFormField';
import { useLanguage } from '../../hooks/useLanguage';
import type { ListingEditor } from '../../hooks/useListingEditor';
import { wordMonth } from '../../i18n/dates';
import FormChoices from '../form/FormChoices';
import FormText from '../form/FormText';
import SelectTile from '../form/SelectTile';
import { bhkChoices } from './bhkChoices';

export default function LaunchFields({ editor }: { editor: ListingEditor }): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const { DayPicker } = useServices().device;
  const { details } = editor;
  const { control } = editor.form;
  const possession = useFormField({ control, name: 'details.possessionDate' });
  const [picking, setPicking] = useState(false);
  return (
    <>
      <FormText
        control={control}
        name="details.builderName"
        label={t('listing.fields.builderName')}
        maxLength={MAX_LENGTH.builderName}
        autoCapitalize="words"
      />
      <SelectTile
        label={t('listing.fields.possessionDate')}
        value={details.possessionDate && wordMonth(details.possessionDate, lang)}
        error={possession.error}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <DayPicker
          label={t('listing.fields.possessionDate')}
          value={details.possessionDate ? parseISO(details.possessionDate) : new Date()}
          onChoose={day => possession.choose(format(day, 'yyyy-MM-dd'))}
          onClose={() => setPicking(false)}
        />
      )}
      {fieldFits('configurations', details) && (
        <FormChoices
          control={control}
          name="details.configurations"
          label={t('listing.fields.configurations')}
          values={bhkChoices(details.configurations)}
          labelOf={size => `${size} BHK`}
        />
      )}
    </>
  );
}
