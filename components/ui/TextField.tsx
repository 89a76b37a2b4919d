import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type FocusEvent,
  type TextInputProps,
} from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { fonts, MAX_FONT_SCALE, textVariants } from '@/constants/typography';

import { Field, fieldStyles, type FieldProps } from './Field';
import { useAutoFocus } from './useAutoFocus';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A text input in the app's type, without a frame. */
export function AppTextInput({
  ref,
  autoFocus = false,
  selectTextOnFocus = false,
  onFocus,
  style,
  ...inputProps
}: InputProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const hasNativeAutoFocus = useAutoFocus(inputRef, autoFocus);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  // Android's `selectTextOnFocus` selects again on the next layout. In an input that grows with
  // its text that selects the first typed character, which the second then replaces.
  const isAndroid = Platform.OS === 'android';

  function handleFocus(event: FocusEvent): void {
    if (selectTextOnFocus && isAndroid)
      inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
    onFocus?.(event);
  }

  return (
    <TextInput
      ref={inputRef}
      autoFocus={hasNativeAutoFocus}
      selectTextOnFocus={selectTextOnFocus && !isAndroid}
      onFocus={handleFocus}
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
