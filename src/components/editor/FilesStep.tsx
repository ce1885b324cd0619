import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_OWNERSHIP_LENGTH } from '../../../domain/listing/submission';
import type { ListingEditor } from '../../hooks/useListingEditor';
import FormText from '../form/FormText';
import Slab from '../kit/Slab';
import MediaSlab from './MediaSlab';
import PapersSlab from './PapersSlab';

const NUMBERS = ['surveyNumber', 'doorNumber'] as const;

export default function FilesStep({ editor }: { editor: ListingEditor }): ReactElement {
  const { t } = useTranslation();
  const { control } = editor.form;
  return (
    <>
      <MediaSlab kind="photo" editor={editor} />
      <MediaSlab kind="video" editor={editor} />
      <PapersSlab editor={editor} />
      <Slab gap="lg" title={t('listing.fields.ownership')} note={t('editor.privateNote')}>
        <FormText
          control={control}
          name="ownership.ownerName"
          label={t('listing.fields.ownerName')}
          maxLength={MAX_OWNERSHIP_LENGTH.ownerName}
          autoCapitalize="words"
        />
        {NUMBERS.map(field => (
          <FormText
            key={field}
            control={control}
            name={`ownership.${field}`}
            label={t('common.optional', { label: t(`listing.fields.${field}`) })}
            maxLength={MAX_OWNERSHIP_LENGTH[field]}
            autoCorrect={false}
          />
        ))}
      </Slab>
    </>
  );
}
