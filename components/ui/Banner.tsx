import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import type { TonedIcon } from '@/constants/icons';
import { radius, spacing } from '@/constants/layout';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props extends TonedIcon {
  message: string;
  title?: string;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, tone, title, message, action }: Props): ReactElement {
  const content = (
    <View style={[styles.banner, { backgroundColor: tone.tint }]}>
      <Icon name={icon} color={tone.text} />
      <View style={styles.texts}>
        {title !== undefined && <AppText isBold>{title}</AppText>}
        <AppText variant="secondary" color={colors.textSecondary}>
          {message}
        </AppText>
        {action && (
          <AppText variant="secondary" color={tone.text} isBold>
            {action.label}
          </AppText>
        )}
      </View>
      {action && <Icon name="chevron-forward" size={18} color={tone.text} />}
    </View>
  );
  return action ? <AppPressable onPress={action.onPress}>{content}</AppPressable> : content;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.button,
  },
  texts: { flex: 1, gap: 2 },
});
