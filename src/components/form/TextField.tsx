import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { theme } from '../../constants/theme';
import Field, { type FieldProps } from './Field';

export interface TextFieldProps extends TextInputProps, FieldProps {
  label: string;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  hint,
  error,
  style,
  ...input
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.colors.muted}
        style={[styles.input, input.multiline && styles.tall, !!error && styles.wrong, style]}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: theme.size.field,
    paddingHorizontal: 14,
    paddingVertical: theme.space.md,
    borderWidth: 1,
    borderRadius: theme.radius.field,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.tile,
    color: theme.colors.ink,
    fontSize: theme.type.body.fontSize,
  },
  tall: { minHeight: 120, textAlignVertical: 'top' },
  wrong: { borderColor: theme.colors.red, backgroundColor: theme.colors.redTint },
});
