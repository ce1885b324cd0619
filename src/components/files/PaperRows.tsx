import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PrivateFile } from '../../navigation/routes';
import MenuRow from '../kit/MenuRow';

export default function PaperRows({ papers }: { papers: readonly PrivateFile[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {papers.map(({ kind, storagePath, contentType }) => (
        <MenuRow
          key={storagePath}
          icon="document-text-outline"
          label={t(`files.kinds.${kind}`)}
          onPress={() => navigation.navigate('Paper', { kind, storagePath, contentType })}
        />
      ))}
    </>
  );
}
