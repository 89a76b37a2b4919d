import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '@/constants/colors';
import { LIST_PADDING, radius, spacing } from '@/constants/layout';

import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above a control, and its error or hint below it. */
export function Field({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[fieldStyles.field, style]}>
      <AppText variant="secondary" color={colors.textSecondary} isBold aria-hidden>
        {label}
      </AppText>
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

export function FieldMessage({
  error,
  hint,
  isCentered,
}: Pick<FieldProps, 'error' | 'hint'> & { isCentered?: boolean }): ReactElement | null {
  if (!error && !hint) return null;
  return (
    <AppText
      role={error ? 'alert' : undefined}
      aria-live="polite"
      variant="secondary"
      color={error ? colors.danger : colors.textTertiary}
      isCentered={isCentered}
    >
      {error || hint}
    </AppText>
  );
}

export const fieldStyles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: 48,
    paddingHorizontal: LIST_PADDING,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pickerRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pickerValue: { flex: 1 },
  focused: { borderColor: colors.selected },
  invalid: { borderColor: colors.danger },
  disabled: { backgroundColor: colors.inset },
});
