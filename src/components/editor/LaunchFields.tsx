import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldFits, MAX_LENGTH } from '../../../domain/listing/details';
import type { ListingEditor } from '../../hooks/useListingEditor';
import FormChoices from '../form/FormChoices';
import FormDate from '../form/FormDate';
import FormText from '../form/FormText';
import { bhkChoices } from './bhkChoices';

export default function LaunchFields({ editor }: { editor: ListingEditor }): ReactElement {
  const { t } = useTranslation();

  const { details } = editor;
  const { control } = editor.form;

  return (
    <>
      <FormText
        control={control}
        name="details.builderName"
        label={t('listing.fields.builderName')}
        maxLength={MAX_LENGTH.builderName}
        autoCapitalize="words"
      />
      <FormDate
        control={control}
        name="details.possessionDate"
        label={t('listing.fields.possessionDate')}
      />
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
