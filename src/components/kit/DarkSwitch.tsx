import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import type { ChoiceProps } from './choiceProps';
import Row from './Row';
import Tappable from './Tappable';
import Words from './Words';

interface Props<Value> extends ChoiceProps<Value> {
  disabled?: boolean;
}

/** Segments for a dark ground, where black cannot mean selected. */
export default function DarkSwitch<Value extends string>({
  label,
  values,
  labelOf,
  chosen,
  disabled,
  onChoose,
}: Props<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label}>
      {values.map(value => (
        <Tappable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          disabled={disabled}
          onPress={() => onChoose(value)}
          style={[styles.segment, value === chosen && styles.chosen]}>
          <Words type="label" color={value === chosen ? 'ink' : 'onFill'} centered>
            {labelOf(value)}
          </Words>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, borderRadius: theme.radius.tile, backgroundColor: theme.colors.nightRaised },
  chosen: { backgroundColor: theme.colors.brightGreen },
});
