import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, radius } from '@/constants/layout';

import { AppPressable } from './AppPressable';
import { Icon } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled }: Props): ReactElement {
  return (
    <AppPressable onPress={onPress} aria-label={label} disabled={isDisabled} style={styles.button}>
      <Icon name={icon} size={22} color={isDisabled ? colors.border : colors.textSecondary} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
