import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PHOTOS } from '../../../domain/listing/submission';
import type { FormAttachments } from '../../hooks/useAttachments';
import AttachmentRow from '../files/AttachmentRow';
import ActionButton from '../kit/ActionButton';
import Slab from '../kit/Slab';

export default function MediaSlab({ attachments }: { attachments: FormAttachments }): ReactElement {
  const { t } = useTranslation();
  const photos = attachments.all.filter(({ kind }) => kind === 'photo');
  const room = MAX_PHOTOS - photos.length;
  return (
    <Slab title={t('editor.photos')} note={t('editor.photosNote')}>
      {photos.map(photo => (
        <AttachmentRow key={photo.id} attachment={photo} />
      ))}
      <ActionButton
        look="quiet"
        icon="images-outline"
        label={t('editor.addPhotos')}
        busy={attachments.preparing}
        disabled={room <= 0}
        onPress={() => attachments.add('photo', pickers => pickers.photos(room))}
      />
    </Slab>
  );
}
