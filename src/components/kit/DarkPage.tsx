import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '../../constants/theme';
import LightStatusBar from '../shell/LightStatusBar';
import Column from './Column';
import RoundButton from './RoundButton';
import Row from './Row';
import Words from './Words';

interface Props {
  title: string;
  action?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A black page, for looking at pictures and taking them. */
export default function DarkPage({ title, action, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Column fill style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <LightStatusBar />
      <Row spread style={styles.bar}>
        <RoundButton
          icon="close"
          ground="nightRaised"
          color="onFill"
          label={t('common.close')}
          onPress={() => onClose()}
        />
        <Words type="label" color="onFill" role="heading">
          {title}
        </Words>
        <View style={styles.action}>{action}</View>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: theme.colors.black },
  bar: { padding: theme.space.sm },
  action: { minWidth: theme.size.target },
});
