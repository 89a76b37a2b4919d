import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, type Gradient } from '@/constants/colors';
import { radius, shadows, spacing } from '@/constants/layout';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[cardStyles.card, style]} {...viewProps} />;
}

export function GradientCard({
  gradient,
  style,
  ...viewProps
}: ViewProps & { gradient: Gradient }): ReactElement {
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[cardStyles.gradientCard, { borderColor: gradient[0] }, style]}
      {...viewProps}
    />
  );
}

export const cardStyles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  gradientCard: {
    padding: spacing.lg,
    borderRadius: radius.hero,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
