import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radius } from '@/constants/layout';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { SelectionProps } from './selection';

const CELL_PADDING = 3;

interface Props<Value> extends Omit<SelectionProps<Value>, 'value'> {
  value: Value | null;
  columnCount: number;
  isOptionDisabled?: (value: Value) => boolean;
}

/** A grid of short options such as days, months or years. An option's `description` is its spoken label. */
export function OptionGrid<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  columnCount,
  isOptionDisabled,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const isDisabled = isOptionDisabled?.(option.value);
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-label={option.description ?? option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
          >
            <View
              style={[styles.face, isSelected && styles.selected, isDisabled && styles.disabled]}
            >
              <AppText isBold color={isSelected ? colors.textInverse : colors.text}>
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  face: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.link, backgroundColor: colors.link },
  disabled: { opacity: 0.35 },
});
