import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/colors';
import type { TonedIcon } from '@/constants/icons';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/layout';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props extends Partial<TonedIcon> {
  label: string;
  onPress: () => void;
  /** When set, the chip is one radio option of a group. Otherwise it is a button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected, icon, tone }: Props): ReactElement {
  const color = isSelected ? colors.textInverse : colors.textSecondary;
  return (
    <AppPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      haptic="selection"
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={isSelected ? color : tone?.text} />}
      <AppText variant="secondary" color={color} isBold>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.link, borderColor: colors.link },
});
