import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localityLabel } from '../../../domain/localities/localities';
import { useFormField } from '../../hooks/useFormField';
import { useLanguage } from '../../hooks/useLanguage';
import type { ListingForm } from '../../hooks/useListingEditor';
import SelectTile from '../form/SelectTile';
import LocalitySheet from '../search/LocalitySheet';

export default function LocalityField({ form }: { form: ListingForm }): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const { field, error, choose } = useFormField({
    control: form.control,
    name: 'details.locality',
  });
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectTile
        label={t('listing.fields.locality')}
        value={localityLabel(String(field.value), lang)}
        error={error}
        onPress={() => setOpen(true)}
      />
      {open && <LocalitySheet onChoose={choose} onClose={() => setOpen(false)} />}
    </>
  );
}
