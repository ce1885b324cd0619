import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MediaKind } from '../../../domain/listing/submission';
import type { ListingEditor } from '../../hooks/useListingEditor';
import { roomFor } from '../../services/attachments';
import AttachmentRow from '../files/AttachmentRow';
import PhotoGrid from '../files/PhotoGrid';
import Field from '../form/Field';
import ActionButton from '../kit/ActionButton';
import ButtonRow from '../kit/ButtonRow';
import Slab from '../kit/Slab';

interface Props {
  kind: MediaKind;
  editor: ListingEditor;
}

export default function MediaSlab({ kind, editor }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formId, all, preparing, addFromGallery } = editor.attachments;
  const items = all.filter(attachment => attachment.kind === kind);
  const isFull = roomFor(kind, all) <= 0;
  const isLacking = kind === 'photo' && editor.isMending && editor.gaps.lacksPhoto;
  return (
    <Slab title={t(`editor.${kind}s`)} note={t(`editor.${kind}sNote`)}>
      {kind === 'photo' ? (
        <PhotoGrid photos={items} />
      ) : (
        items.map(video => <AttachmentRow key={video.id} attachment={video} />)
      )}
      <Field error={isLacking ? t('problems.photoCount') : undefined}>
        <ButtonRow>
          <ActionButton
            fill
            look="quiet"
            icon={kind === 'photo' ? 'camera-outline' : 'videocam-outline'}
            label={t(`editor.capture.${kind}`)}
            disabled={isFull}
            onPress={() => navigation.navigate('Camera', { formId, kind })}
          />
          <ActionButton
            fill
            look="quiet"
            icon="images-outline"
            label={t(`editor.pick.${kind}`)}
            busy={preparing}
            disabled={isFull}
            onPress={() => addFromGallery(kind)}
          />
        </ButtonRow>
      </Field>
    </Slab>
  );
}
