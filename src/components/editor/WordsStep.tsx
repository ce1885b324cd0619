import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '../../../domain/listing/details';
import type { ListingEditor } from '../../hooks/useListingEditor';
import FormText from '../form/FormText';
import Slab from '../kit/Slab';

export default function WordsStep({ editor }: { editor: ListingEditor }): ReactElement {
  const { t } = useTranslation();
  const { control } = editor.form;
  const lengthOf = (field: 'title' | 'description'): string =>
    `${editor.details[field].length} / ${MAX_LENGTH[field]}`;
  return (
    <Slab gap="lg">
      <FormText
        control={control}
        name="details.title"
        label={t('listing.fields.title')}
        hint={lengthOf('title')}
      />
      <FormText
        multiline
        control={control}
        name="details.description"
        label={t('common.optional', { label: t('listing.fields.description') })}
        hint={lengthOf('description')}
      />
    </Slab>
  );
}
