import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPin, parsePin } from '../../../domain/pin';
import { useFormField } from '../../hooks/useFormField';
import type { ListingEditor } from '../../hooks/useListingEditor';
import { useLocation } from '../../hooks/useLocation';
import SelectTile from '../form/SelectTile';
import TextField from '../form/TextField';
import ActionButton from '../kit/ActionButton';
import Sheet from '../kit/Sheet';
import MapStrip from '../listing/MapStrip';

export default function PinField({ editor }: { editor: ListingEditor }): ReactElement {
  const { t } = useTranslation();
  const { isDenied, locating, locate } = useLocation();
  const { error, choose } = useFormField({ control: editor.form.control, name: 'details.pin' });
  const stated = editor.details.pin && formatPin(editor.details.pin);
  /** Null while the sheet is closed. */
  const [typed, setTyped] = useState<string | null>(null);
  const [wasRefused, setRefused] = useState(false);
  const pin = parsePin(typed ?? '');
  const isUnreadable = !pin && !!typed?.trim();

  const finish = (): void => {
    setRefused(isUnreadable);
    if (isUnreadable) return;
    choose(pin);
    setTyped(null);
  };
  const takeLocation = async (): Promise<void> => {
    const here = await locate();
    if (here) setTyped(formatPin(here));
  };

  return (
    <>
      <SelectTile
        label={t('common.optional', { label: t('listing.fields.pin') })}
        value={stated}
        hint={t('editor.pinHint')}
        error={error}
        onPress={() => setTyped(stated ?? '')}
      />
      {typed !== null && (
        <Sheet
          title={t('listing.fields.pin')}
          onClose={() => setTyped(null)}
          footer={<ActionButton fill label={t('common.done')} onPress={finish} />}>
          {!isDenied && (
            <ActionButton
              look="quiet"
              icon="locate"
              label={t('editor.useLocation')}
              busy={locating}
              onPress={takeLocation}
            />
          )}
          <TextField
            label={t('editor.coordinates')}
            placeholder="17.4622, 78.3568"
            hint={t('editor.coordinatesHint')}
            error={wasRefused && isUnreadable ? t('problems.pinUnreadable') : undefined}
            autoCorrect={false}
            value={typed}
            onChangeText={setTyped}
          />
          {pin && <MapStrip point={pin} approximate={false} />}
        </Sheet>
      )}
    </>
  );
}
