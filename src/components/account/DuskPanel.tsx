import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '../../constants/theme';
import Column from '../kit/Column';
import Icon from '../kit/Icon';
import Row from '../kit/Row';
import Words from '../kit/Words';
import LightStatusBar from '../shell/LightStatusBar';
import Skyline from './Skyline';

/** The way in: Pakka's promise over a skyline, and a white panel that holds the form. */
export default function DuskPanel({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={frame.y} style={styles.page}>
      <LightStatusBar />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <Column gap="xs" style={[styles.sky, { paddingTop: top + theme.space.xxl }]}>
          <Skyline />
          <Row>
            <Icon name="shield-checkmark" size={30} color="brightGreen" />
            <Words type="figure" color="onFill" role="heading">
              {t('signIn.appName')}
            </Words>
          </Row>
          <Words type="row" color="onFill">
            {t('signIn.promise')}
          </Words>
        </Column>
        <Column gap="lg" style={[styles.panel, { paddingBottom: bottom + theme.space.md }]}>
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: theme.colors.slab },
  content: { flexGrow: 1 },
  sky: {
    flexGrow: 1,
    paddingHorizontal: theme.space.xl,
    paddingBottom: 120,
    backgroundColor: theme.dusk.skyTop,
  },
  panel: {
    marginTop: -theme.radius.slab,
    padding: theme.space.xl,
    borderTopLeftRadius: theme.radius.slab,
    borderTopRightRadius: theme.radius.slab,
    backgroundColor: theme.colors.slab,
  },
});
