import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import SelectDropdown from 'react-native-select-dropdown';

import { fieldStyles } from '@/components/ui/Field';
import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { ModalContext } from '@/components/ui/ModalProvider';
import { colors, tones } from '@/constants/colors';
import { LIST_PADDING, radius, shadows, spacing } from '@/constants/layout';

/** The library caps its menu at this share of the window, and needs the height to position it. */
const MAX_MENU_HEIGHT_RATIO = 0.4;

interface Props<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
  getOptionLabel: (value: Value) => string;
  renderOption: (value: Value) => ReactNode;
  optionHeight: number;
  isDisabled: boolean;
  style: StyleProp<ViewStyle>;
  /** The content of the closed button. */
  children: ReactNode;
}

export function Dropdown<Value extends string>({
  label,
  options,
  value,
  onChange,
  getOptionLabel,
  renderOption,
  optionHeight,
  isDisabled,
  style,
  children,
}: Props<Value>): ReactElement {
  const dropdownRef = useRef<SelectDropdown>(null);
  const { isSuspended } = use(ModalContext);
  const { height: windowHeight } = useWindowDimensions();
  const menuHeight = getMenuHeight(options.length, optionHeight, windowHeight);

  // The menu is a native modal, which would be drawn over the lock screen.
  useEffect(() => {
    if (isSuspended) dropdownRef.current?.closeDropdown();
  }, [isSuspended]);

  function selectOption(option: Value): void {
    playHaptic('selection');
    if (option !== value) onChange(option);
  }

  // The library copies the props and children of each rendered View onto a TouchableOpacity,
  // which forwards `accessibilityRole` but not `role`.
  return (
    <SelectDropdown
      ref={dropdownRef}
      data={[...options]}
      onSelect={selectOption}
      onFocus={() => Keyboard.dismiss()}
      disabled={isDisabled}
      disableAutoScroll
      statusBarTranslucent
      dropdownOverlayColor={colors.backdropLight}
      dropdownStyle={{ ...styles.menu, height: menuHeight }}
      renderButton={() => (
        <View
          accessibilityRole="button"
          aria-label={`${label}: ${getOptionLabel(value)}`}
          style={[styles.row, style, isDisabled && fieldStyles.disabled]}
        >
          {children}
          <Icon name={isDisabled ? 'lock-closed' : 'chevron-down'} size={16} />
        </View>
      )}
      renderItem={(option: Value) => (
        <View
          accessibilityRole="radio"
          aria-label={getOptionLabel(option)}
          aria-checked={option === value}
          style={[
            styles.row,
            styles.option,
            { minHeight: optionHeight },
            option === value && styles.selected,
          ]}
        >
          {renderOption(option)}
        </View>
      )}
    />
  );
}

/** A menu that has to scroll ends halfway through an option, which shows that more follow. */
function getMenuHeight(optionCount: number, optionHeight: number, windowHeight: number): number {
  const maxVisibleCount = (windowHeight * MAX_MENU_HEIGHT_RATIO) / optionHeight;
  if (optionCount <= maxVisibleCount) return optionCount * optionHeight;
  return (Math.round(maxVisibleCount) - 0.5) * optionHeight;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  menu: {
    borderRadius: radius.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  option: { paddingHorizontal: LIST_PADDING },
  selected: { backgroundColor: tones.green.tint },
});
