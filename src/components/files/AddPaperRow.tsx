import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormAttachments, PickFiles } from '../../hooks/useAttachments';
import type { AttachmentKind } from '../../services/attachments';
import Choices from '../kit/Choices';
import MenuRow from '../kit/MenuRow';
import Sheet from '../kit/Sheet';

interface Props {
  label: string;
  /** With more than one, the user says which it is. */
  kinds: readonly AttachmentKind[];
  needed?: boolean;
  onAdd: FormAttachments['add'];
}

export default function AddPaperRow({ label, kinds, needed, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<AttachmentKind>();
  const close = (): void => setKind(undefined);

  // The sheet stays until the picker answers: iOS cannot present one over a sheet that is closing.
  const addFrom = (pick: PickFiles): unknown =>
    kind && onAdd(kind, pickers => pick(pickers).finally(close));

  return (
    <>
      <MenuRow
        icon={needed ? 'document-attach-outline' : 'add'}
        tone={needed ? 'caution' : 'plain'}
        label={label}
        note={needed ? t('files.photoOrPdf') : undefined}
        onPress={() => setKind(kinds[0])}
      />
      {kind && (
        <Sheet title={label} onClose={close}>
          {kinds.length > 1 && (
            <Choices
              label={label}
              values={kinds}
              labelOf={each => t(`files.kinds.${each}`)}
              chosen={kind}
              onChoose={setKind}
            />
          )}
          <MenuRow
            icon="image-outline"
            label={t('files.fromGallery')}
            onPress={() => addFrom(pickers => pickers.photos(1))}
          />
          <MenuRow
            icon="document-outline"
            label={t('files.fromPdf')}
            onPress={() => addFrom(pickers => pickers.pdf())}
          />
        </Sheet>
      )}
    </>
  );
}
