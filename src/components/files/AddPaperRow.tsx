import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormAttachments } from '../../hooks/useAttachments';
import type { AttachmentKind } from '../../services/attachments';
import Choices from '../kit/Choices';
import MenuRow from '../kit/MenuRow';
import Sheet from '../kit/Sheet';

interface Props {
  label: string;
  /** With more than one, the user says which it is. */
  kinds: readonly AttachmentKind[];
  needed?: boolean;
  attachments: FormAttachments;
}

export default function AddPaperRow({ label, kinds, needed, attachments }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formId, add, addFromGallery } = attachments;
  const [kind, setKind] = useState<AttachmentKind>();
  // The sheet stays until a picker answers: iOS cannot present one over a sheet that is closing.
  const close = (): void => setKind(undefined);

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
            icon="camera-outline"
            label={t('camera.shutter.photo')}
            onPress={() => {
              close();
              navigation.navigate('Camera', { formId, kind });
            }}
          />
          <MenuRow
            icon="image-outline"
            label={t('files.fromGallery')}
            onPress={() => addFromGallery(kind).then(close)}
          />
          <MenuRow
            icon="document-outline"
            label={t('files.fromPdf')}
            onPress={() => add(kind, pickers => pickers.pdf()).then(close)}
          />
        </Sheet>
      )}
    </>
  );
}
