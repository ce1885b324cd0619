import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useAttachment } from '../../hooks/useAttachment';
import { purposeOf, type Attachment } from '../../services/attachments';
import ActionButton from '../kit/ActionButton';
import Column from '../kit/Column';
import Photo from '../kit/Photo';
import RoundButton from '../kit/RoundButton';
import Row from '../kit/Row';
import Words from '../kit/Words';

export default function AttachmentRow({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pictureUri, status, retry, remove } = useAttachment(attachment);
  const { kind, contentType, uploadState } = attachment;
  const { storagePath } = attachment.file;
  const name = t(`files.kinds.${kind}`);
  return (
    <Row gap="xs">
      <Photo uri={pictureUri} icon="document-text-outline" style={styles.thumb} />
      <Column fill>
        <Words type="row">{name}</Words>
        <Words type="small" color={uploadState === 'failed' ? 'red' : 'muted'}>
          {status}
        </Words>
      </Column>
      {uploadState === 'failed' && (
        <ActionButton look="link" label={t('common.retry')} onPress={retry} />
      )}
      {!!storagePath && purposeOf(kind) === 'paper' && (
        <RoundButton
          icon="eye-outline"
          label={t('files.open', { name })}
          onPress={() => navigation.navigate('Paper', { kind, contentType, storagePath })}
        />
      )}
      <RoundButton
        icon="trash-outline"
        label={t('common.removeNamed', { name })}
        onPress={remove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  thumb: { width: 48, height: 48, marginRight: theme.space.sm, borderRadius: theme.radius.button },
});
