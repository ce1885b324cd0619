import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import Column from '../kit/Column';
import Icon from '../kit/Icon';
import Tappable from '../kit/Tappable';
import Words from '../kit/Words';
import Field, { type FieldProps } from './Field';

interface Props extends FieldProps {
  label: string;
  value: string | null;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export default function SelectTile({ label, value, onPress, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Field {...field}>
      <Tappable onPress={onPress} style={[styles.tile, !!field.error && styles.wrong]}>
        <Column fill>
          <Words type="small" color="muted">
            {label}
          </Words>
          <Words type="row" color={value ? 'ink' : 'green'}>
            {value || t('common.choose')}
          </Words>
        </Column>
        <Icon name="chevron-down" size={18} color="muted" />
      </Tappable>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.tile,
    backgroundColor: theme.colors.tile,
  },
  wrong: { backgroundColor: theme.colors.redTint },
});
