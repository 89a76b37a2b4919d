import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { fonts, textVariants } from '@/constants/typography';
import { useFormatter } from '@/lib/store/hooks';

import { AppText } from './AppText';
import { FieldMessage } from './Field';
import { AppTextInput } from './TextField';

const LONG_TEXT_LENGTH = 10;

interface Props extends Omit<ComponentProps<typeof AppTextInput>, 'style'> {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Defaults to the symbol of the active profile's currency. */
  currencySymbol?: string;
}

/** The large, centred amount field. Parse its text with `validateAmountText`. */
export function AmountInput({
  label,
  value,
  error,
  hint,
  currencySymbol,
  ...inputProps
}: Props): ReactElement {
  const formatter = useFormatter();
  const symbol = currencySymbol ?? formatter.currencySymbol;
  const placeholder = formatter.formatAmountInput(0);
  const variant = value.length > LONG_TEXT_LENGTH ? 'screenTitle' : 'amount';

  return (
    <View>
      <View style={styles.row}>
        {/* Pasted text can bring its own symbol. */}
        {!value.includes(symbol) && (
          <AppText variant="title" color={colors.textTertiary} aria-hidden>
            {symbol}
          </AppText>
        )}
        <View style={styles.inputFrame}>
          {/* An invisible copy of the text sizes the input, which keeps it beside the symbol. */}
          <AppText variant={variant} numberOfLines={1} aria-hidden style={styles.sizer}>
            {value || placeholder}
          </AppText>
          <AppTextInput
            aria-label={label}
            value={value}
            placeholder={placeholder}
            inputMode="decimal"
            selectTextOnFocus
            style={[styles.input, { fontSize: textVariants[variant].fontSize }]}
            {...inputProps}
          />
        </View>
      </View>
      <FieldMessage error={error} hint={hint} isCentered />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  inputFrame: { flexShrink: 1, minWidth: MIN_TOUCH_SIZE, minHeight: 52, justifyContent: 'center' },
  sizer: { opacity: 0, paddingRight: spacing.md },
  input: { ...StyleSheet.absoluteFill, width: '100%', padding: 0, fontFamily: fonts.bold },
});
