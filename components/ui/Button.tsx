import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, gradients } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, radius, shadows, spacing } from '@/constants/layout';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

const LABEL_COLORS = {
  primary: colors.textInverse,
  secondary: colors.text,
  danger: colors.textInverse,
  link: colors.link,
  dangerLink: colors.danger,
};

export type ButtonVariant = keyof typeof LABEL_COLORS;

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: Props): ReactElement {
  const isLink = variant === 'link' || variant === 'dangerLink';
  const color = isDisabled ? colors.textSecondary : LABEL_COLORS[variant];
  return (
    <AppPressable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      style={[
        styles.button,
        isLink ? styles.link : styles[variant],
        isDisabled && !isLink && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && !isDisabled && (
        <LinearGradient colors={gradients.button} style={styles.gradient} />
      )}
      {isLoading && <ActivityIndicator color={color} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <AppText
        variant={isLink ? 'body' : 'heading'}
        color={color}
        isBold
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  primary: { backgroundColor: colors.link, boxShadow: shadows.brand },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.danger },
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
  disabled: { backgroundColor: colors.border, boxShadow: 'none' },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radius.button },
  label: { flexShrink: 1 },
});
