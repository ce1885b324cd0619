import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { STEPS, type Step } from '../../services/listingGaps';
import Column from '../kit/Column';
import Row from '../kit/Row';
import Tappable from '../kit/Tappable';
import Words from '../kit/Words';

interface Props {
  step: Step;
  onChoose: (step: Step) => void;
}

export default function StepBar({ step, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const reached = STEPS.indexOf(step);
  return (
    <Column style={styles.bar}>
      <Row role="tablist">
        {STEPS.map((name, index) => (
          <Tappable
            key={name}
            role="tab"
            aria-selected={name === step}
            aria-label={t(`editor.steps.${name}`)}
            onPress={() => onChoose(name)}
            style={styles.tab}>
            <View style={[styles.track, index <= reached && styles.reached]} />
          </Tappable>
        ))}
      </Row>
      <Words type="small" color="muted">
        {t('editor.step', { number: reached + 1 })}
      </Words>
      <Words type="title" role="heading">
        {t(`editor.steps.${step}`)}
      </Words>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -theme.space.lg, paddingHorizontal: theme.space.xs },
  tab: { flex: 1 },
  track: { height: 6, borderRadius: theme.radius.round, backgroundColor: theme.colors.slab },
  reached: { backgroundColor: theme.colors.green },
});
