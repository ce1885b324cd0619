import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseArea } from '../../../domain/area';
import { fieldFits, FURNISHINGS } from '../../../domain/listing/details';
import { parsePrice } from '../../../domain/money';
import { getExactRate } from '../../../domain/pricing/marketRates';
import { useLanguage } from '../../hooks/useLanguage';
import type { ListingEditor } from '../../hooks/useListingEditor';
import { echoArea, echoPrice, echoRupees } from '../../i18n/echoes';
import FormChoices from '../form/FormChoices';
import FormText from '../form/FormText';
import Slab from '../kit/Slab';
import MarketSlab from '../pricing/MarketSlab';
import { bhkChoices } from './bhkChoices';
import LaunchFields from './LaunchFields';
import OptionalFields from './OptionalFields';

export default function FiguresStep({ editor }: { editor: ListingEditor }): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const { details } = editor;
  const { control } = editor.form;
  const isLaunch = fieldFits('builderName', details);
  const { mode, type, locality } = details;
  const price = parsePrice(details.price);
  const areaSqft = parseArea(details.areaSqft);
  const reraLabel = t('listing.fields.reraId');
  return (
    <>
      <Slab gap="lg">
        {fieldFits('bhk', details) && (
          <FormChoices
            control={control}
            name="details.bhk"
            label={t('listing.fields.bhk')}
            hint={isLaunch ? t('editor.launchBhkHint') : undefined}
            values={bhkChoices([details.bhk ?? 0])}
            labelOf={String}
          />
        )}
        <FormText
          control={control}
          name="details.areaSqft"
          label={t('listing.fields.areaSqft')}
          hint={echoArea(details.areaSqft, lang) ?? t('editor.areaHint')}
          autoCorrect={false}
        />
        <FormText
          control={control}
          name="details.price"
          label={t(details.mode === 'rent' ? 'listing.monthlyRent' : 'listing.fields.price')}
          hint={echoPrice(details, lang) ?? t('editor.priceHint')}
          autoCorrect={false}
        />
        {fieldFits('deposit', details) && (
          <FormText
            control={control}
            name="details.deposit"
            label={t('common.optional', { label: t('listing.fields.deposit') })}
            hint={echoRupees(details.deposit, lang)}
            autoCorrect={false}
          />
        )}
        {fieldFits('furnishing', details) && (
          <FormChoices
            control={control}
            name="details.furnishing"
            label={t('listing.fields.furnishing')}
            values={FURNISHINGS}
            labelOf={furnishing => t(`words.furnishing.${furnishing}`)}
          />
        )}
        {fieldFits('reraId', details) && (
          <FormText
            control={control}
            name="details.reraId"
            label={isLaunch ? reraLabel : t('common.optional', { label: reraLabel })}
            hint={t('problems.reraProjectFormat')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
        {isLaunch && <LaunchFields editor={editor} />}
      </Slab>
      {mode && type && !!locality && (
        <MarketSlab
          listingId={editor.attachments.formId}
          segment={{ mode, type, locality }}
          rate={price && areaSqft ? getExactRate({ price, areaSqft }) : null}
        />
      )}
      <OptionalFields editor={editor} />
    </>
  );
}
