import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MenuRow from '../kit/MenuRow';

export default function ReportRow({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="shield-checkmark-outline"
      tone="good"
      label={t('report.full')}
      note={t('report.fullText')}
      onPress={() => navigation.navigate('TitleReport', { listingId })}
    />
  );
}
