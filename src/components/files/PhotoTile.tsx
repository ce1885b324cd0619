import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useAttachment } from '../../hooks/useAttachment';
import type { Attachment } from '../../services/attachments';
import ActionButton from '../kit/ActionButton';
import Photo from '../kit/Photo';
import Pill from '../kit/Pill';
import Tappable from '../kit/Tappable';
import Words from '../kit/Words';

interface Props {
  photo: Attachment;
  number: number;
  onPress: () => void;
}

export default function PhotoTile({ photo, number, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { pictureUri, status, retry } = useAttachment(photo);
  const hasFailed = photo.uploadState === 'failed';
  return (
    <View style={styles.tile}>
      <Tappable aria-label={t('files.photoNumber', { number })} onPress={onPress}>
        <Photo uri={pictureUri} style={styles.picture}>
          {number === 1 && (
            <View style={styles.cover}>
              <Pill tone="good" label={t('files.cover')} />
            </View>
          )}
        </Photo>
      </Tappable>
      <Words type="caption" color={hasFailed ? 'red' : 'muted'} centered>
        {status}
      </Words>
      {hasFailed && <ActionButton look="link" label={t('common.retry')} onPress={retry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: '31%' },
  picture: { aspectRatio: 1, borderRadius: theme.radius.tile },
  cover: { position: 'absolute', top: theme.space.xs, left: theme.space.xs },
});
