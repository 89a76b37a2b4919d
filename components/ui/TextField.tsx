import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { fonts, MAX_FONT_SCALE, textVariants } from '@/constants/typography';

import { Field, fieldStyles, type FieldProps } from './Field';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A text input in the app's type, without a frame. */
export function AppTextInput({ style, ...inputProps }: InputProps): ReactElement {
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.selected}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

export function TextField({
  label,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FieldProps & Omit<InputProps, 'style'>): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <AppTextInput
        aria-label={label}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          fieldStyles.box,
          inputProps.multiline && styles.multiline,
          inputProps.readOnly && fieldStyles.disabled,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: fonts.regular,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
