import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listingFactsSchema,
  type ListingFacts,
  type ListingText,
} from '../../../domain/advisor/listingDraft';
import { MAX_LENGTH } from '../../../domain/listing/details';
import type { ListingEditor } from '../../hooks/useListingEditor';
import { useToast } from '../../hooks/useToast';
import FormText from '../form/FormText';
import ActionButton from '../kit/ActionButton';
import Slab from '../kit/Slab';
import DraftSheet from './DraftSheet';

export default function WordsStep({ editor }: { editor: ListingEditor }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { control, setValue } = editor.form;
  const [facts, setFacts] = useState<ListingFacts>();
  const lengthOf = (field: 'title' | 'description'): string =>
    `${editor.details[field].length} / ${MAX_LENGTH[field]}`;
  const openDraftSheet = (): Promise<void> =>
    listingFactsSchema
      .validate(editor.details, { stripUnknown: true })
      .then(setFacts, () => toast.warning(t('advisor.factsNeeded')));

  const applyDraft = ({ title, description }: ListingText): void => {
    setValue('details.title', title, { shouldValidate: true });
    setValue('details.description', description, { shouldValidate: true });
  };

  return (
    <Slab gap="lg">
      <ActionButton
        needsNetwork
        look="dark"
        icon="sparkles"
        label={t('advisor.draft')}
        onPress={openDraftSheet}
      />
      {facts && (
        <DraftSheet
          facts={facts}
          hasText={!!(editor.details.title || editor.details.description)}
          onDrafted={applyDraft}
          onClose={() => setFacts(undefined)}
        />
      )}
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
