import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import Chip from './Chip';
import type { ChoiceProps } from './choiceProps';
import Strip from './Strip';

/** Chooses what a list shows. It reaches through the list's padding to the edges of the screen. */
export default function ChipTabs<Value extends string | number>({
  label,
  values,
  labelOf,
  chosen,
  onChoose,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.tabs}>
      <Strip>
        {values.map(value => (
          <Chip
            key={value}
            role="radio"
            ground="slab"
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
