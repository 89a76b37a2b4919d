import { Checkbox as CheckboxMark } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radius } from '@/constants/layout';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const MARK_SIZE = 26;
// The mark is only a picture. The 44-point control around it takes touches and focus.
const NON_INTERACTIVE_PROPS = { 'aria-hidden': true, inert: true };

interface Props {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
  isLabelVisible?: boolean;
}

export function Checkbox({ label, isChecked, onToggle, isLabelVisible }: Props): ReactElement {
  return (
    <AppPressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onToggle}
      style={styles.control}
    >
      <View {...NON_INTERACTIVE_PROPS} style={[styles.circle, !isChecked && styles.outline]}>
        {isChecked && <CheckboxMark value color={colors.selected} style={styles.mark} />}
      </View>
      {isLabelVisible && <AppText style={styles.label}>{label}</AppText>}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center' },
  circle: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    margin: (MIN_TOUCH_SIZE - MARK_SIZE) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.selected,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  outline: { borderWidth: 2, borderColor: colors.control, backgroundColor: colors.surface },
  mark: { width: 18, height: 18 },
  label: { flexShrink: 1 },
});
