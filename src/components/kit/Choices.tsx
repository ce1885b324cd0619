import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Chip from './Chip';
import type { ChoiceProps } from './choiceProps';
import Row from './Row';

/** One chosen value makes radio buttons, and a list makes checkboxes. */
export interface ChoicesProps<Value> extends ChoiceProps<
  Value,
  Value | readonly Value[] | null | undefined
> {
  /** Stretches the chips to fill each line, as segments. */
  segmented?: boolean;
}

export default function Choices<Value extends string | number>({
  label,
  values,
  labelOf,
  chosen,
  onChoose,
  segmented,
}: ChoicesProps<Value>): ReactElement {
  const several = Array.isArray(chosen);
  return (
    <Row wrap role={several ? 'group' : 'radiogroup'} aria-label={label}>
      {values.map(value => (
        <Chip
          key={value}
          role={several ? 'checkbox' : 'radio'}
          label={labelOf(value)}
          selected={several ? chosen.includes(value) : chosen === value}
          onPress={() => onChoose(value)}
          style={segmented && styles.segment}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flexGrow: 1 },
});
