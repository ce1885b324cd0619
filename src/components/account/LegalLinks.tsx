import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LEGAL_PAGES } from '../../navigation/routes';
import ActionButton from '../kit/ActionButton';
import Row from '../kit/Row';

export default function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap style={styles.links}>
      {LEGAL_PAGES.map(page => (
        <ActionButton
          key={page}
          look="link"
          label={t(`legal.titles.${page}`)}
          onPress={() => navigation.navigate('Legal', { page })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', rowGap: 0 },
});
