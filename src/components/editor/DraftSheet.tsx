import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  draftOptionsSchema,
  type ListingFacts,
  type ListingText,
} from '../../../domain/advisor/listingDraft';
import { LANGUAGES } from '../../../domain/language';
import { useLanguage } from '../../hooks/useLanguage';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { LANGUAGE_NAMES } from '../../i18n/i18n';
import { useDraftListingMutation } from '../../store/api/advisorApi';
import FormChoices from '../form/FormChoices';
import FormText from '../form/FormText';
import ActionButton from '../kit/ActionButton';
import Notice from '../kit/Notice';
import RefusalNotice from '../kit/RefusalNotice';
import Sheet from '../kit/Sheet';

interface Props {
  facts: ListingFacts;
  /** Whether the draft would replace text that the seller has written. */
  hasText: boolean;
  onDrafted: (text: ListingText) => void;
  onClose: () => void;
}

export default function DraftSheet({ facts, hasText, onDrafted, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(draftOptionsSchema, {
    notes: '',
    lang: useLanguage(),
  });
  const [draftListing, { isLoading, error }] = useDraftListingMutation();

  const requestDraft = handleSubmit(async options => {
    const { data } = await draftListing({ ...options, facts });
    if (!data) return;
    onDrafted(data);
    onClose();
  });

  return (
    <Sheet
      title={t('advisor.draft')}
      onClose={onClose}
      footer={
        <ActionButton
          fill
          needsNetwork
          label={t('advisor.write')}
          busy={isLoading}
          onPress={requestDraft}
        />
      }>
      <FormChoices
        segmented
        control={control}
        name="lang"
        label={t('profile.language')}
        values={LANGUAGES}
        labelOf={lang => LANGUAGE_NAMES[lang]}
      />
      <FormText
        multiline
        control={control}
        name="notes"
        label={t('advisor.notes')}
        hint={t('advisor.notesHint')}
      />
      {hasText && <Notice tone="caution" text={t('advisor.replacesText')} />}
      <RefusalNotice error={error} />
    </Sheet>
  );
}
