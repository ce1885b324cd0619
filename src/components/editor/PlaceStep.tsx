import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldFits, MAX_LENGTH, MODES, PROPERTY_TYPES } from '../../../domain/listing/details';
import type { ListingEditor } from '../../hooks/useListingEditor';
import FormCheck from '../form/FormCheck';
import FormChoices from '../form/FormChoices';
import FormText from '../form/FormText';
import Slab from '../kit/Slab';
import LocalityField from './LocalityField';
import PinField from './PinField';

export default function PlaceStep({ editor }: { editor: ListingEditor }): ReactElement {
  const { t } = useTranslation();
  const { control } = editor.form;
  return (
    <>
      <Slab gap="lg">
        <FormChoices
          segmented
          control={control}
          name="details.mode"
          label={t('listing.fields.mode')}
          values={MODES}
          labelOf={mode => t(`words.mode.${mode}`)}
        />
        <FormChoices
          control={control}
          name="details.type"
          label={t('listing.fields.type')}
          values={PROPERTY_TYPES}
          labelOf={type => t(`words.type.${type}`)}
        />
        {fieldFits('isNewLaunch', editor.details) && (
          <FormCheck control={control} name="details.isNewLaunch" label={t('editor.isNewLaunch')} />
        )}
      </Slab>
      <Slab gap="lg">
        <LocalityField form={editor.form} />
        <FormText
          control={control}
          name="details.address"
          label={t('listing.fields.address')}
          hint={t('editor.addressHint')}
          maxLength={MAX_LENGTH.address}
          autoCapitalize="words"
        />
        <PinField editor={editor} />
      </Slab>
    </>
  );
}
