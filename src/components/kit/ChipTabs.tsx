import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme, type ColorName } from '../../constants/theme';
import Chip from './Chip';
import type { ChoiceProps } from './choiceProps';
import Strip from './Strip';

interface Props<Value> extends ChoiceProps<Value> {
  /** The background of an unselected chip. */
  ground?: ColorName;
}

/** Chooses what a list shows. It reaches through the list's padding to the edges of the screen. */
export default function ChipTabs<Value extends string | number>({
  label,
  values,
  labelOf,
  chosen,
  onChoose,
  ground = 'slab',
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.tabs}>
      <Strip>
        {values.map(value => (
          <Chip
            key={value}
            role="radio"
            ground={ground}
            label={labelOf(value)}
            selected={value === chosen}
            onPress={() => onChoose(value)}
          />
        ))}
      </Strip>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: -theme.space.lg },
});
