import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import type { Attachment } from '../../services/attachments';
import { detach } from '../../store/effects/attachments';
import { attachmentsReordered } from '../../store/slices/attachmentsSlice';
import ActionSheet from '../kit/ActionSheet';
import Row from '../kit/Row';
import PhotoTile from './PhotoTile';

export default function PhotoGrid({ photos }: { photos: Attachment[] }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [openId, setOpenId] = useState<string>();
  const place = photos.findIndex(({ id }) => id === openId);
  const open = photos[place];
  if (photos.length === 0) return null;

  const moveTo = (newPlace: number) => (): void => {
    const order = [...photos];
    order.splice(newPlace, 0, ...order.splice(place, 1));
    dispatch(attachmentsReordered(order));
  };

  return (
    <Row wrap top>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          number={index + 1}
          onPress={() => setOpenId(photo.id)}
        />
      ))}
      {open && (
        <ActionSheet
          title={t('files.photoNumber', { number: place + 1 })}
          onClose={() => setOpenId(undefined)}
          actions={[
            place > 0 && { icon: 'star-outline', label: t('files.makeCover'), onPress: moveTo(0) },
            place > 0 && {
              icon: 'arrow-back',
              label: t('files.moveEarlier'),
              onPress: moveTo(place - 1),
            },
            place < photos.length - 1 && {
              icon: 'arrow-forward',
              label: t('files.moveLater'),
              onPress: moveTo(place + 1),
            },
            {
              icon: 'trash-outline',
              tone: 'bad',
              label: t('common.remove'),
              onPress: () => dispatch(detach([open])),
            },
          ]}
        />
      )}
    </Row>
  );
}
