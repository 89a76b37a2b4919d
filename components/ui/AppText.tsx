import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors } from '@/constants/colors';
import { fonts, MAX_FONT_SCALE, textVariants, type TextVariant } from '@/constants/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  isBold?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = colors.text,
  isBold,
  isCentered,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        { color },
        isBold && styles.bold,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  bold: { fontFamily: fonts.bold },
  centered: { textAlign: 'center' },
});
