import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone, icon, style }: Props): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: tone.tint }, style]}>
      {icon && <Icon name={icon} size={15} color={tone.text} />}
      <AppText variant="secondary" color={tone.text} isBold style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
