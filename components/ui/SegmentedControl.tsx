import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radius, shadows, spacing } from '@/constants/layout';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { SelectionProps } from './selection';

const TRACK_PADDING = 3;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <AppPressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          haptic="selection"
          hitSlop={TRACK_PADDING}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <AppText
            variant="secondary"
            isBold
            isCentered
            color={option.value === value ? colors.text : colors.textSecondary}
          >
            {option.label}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.raised },
});
