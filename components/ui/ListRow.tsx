import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import type { TonedIcon } from '@/constants/icons';
import { radius, spacing } from '@/constants/layout';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';

interface ContentProps {
  label: string;
  description?: string;
  value?: string;
  tile?: TonedIcon;
  isDestructive?: boolean;
  /** Drawn at the trailing edge, in place of a pressable row's chevron. */
  accessory?: ReactNode;
}

export function ListRow({
  onPress,
  ...content
}: ContentProps & { onPress?: () => void }): ReactElement {
  if (!onPress) return <RowContent {...content} />;
  return (
    <AppPressable onPress={onPress}>
      <RowContent
        {...content}
        accessory={content.accessory ?? <Icon name="chevron-forward" size={18} />}
      />
    </AppPressable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...content
}: ContentProps & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactElement {
  const track = (
    <View style={[styles.switchTrack, isOn && styles.switchTrackOn]}>
      <View style={styles.switchThumb} />
    </View>
  );
  return (
    <AppPressable
      role="switch"
      aria-checked={isOn}
      haptic="selection"
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...content} accessory={track} />
    </AppPressable>
  );
}

export function RadioRow({
  isSelected,
  onPress,
  ...content
}: ContentProps & { isSelected: boolean; onPress: () => void }): ReactElement {
  const mark = isSelected ? (
    <Icon name="checkmark-circle" size={26} color={colors.selected} />
  ) : (
    <Icon name="ellipse-outline" size={26} color={colors.control} />
  );
  return (
    <AppPressable role="radio" aria-checked={isSelected} haptic="selection" onPress={onPress}>
      <RowContent {...content} accessory={mark} />
    </AppPressable>
  );
}

function RowContent({
  label,
  description,
  value,
  tile,
  isDestructive,
  accessory,
}: ContentProps): ReactElement {
  return (
    <View style={styles.row}>
      {tile && <IconTile {...tile} size={32} />}
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <AppText color={isDestructive ? colors.danger : colors.text} style={styles.wrapping}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText variant="secondary" color={colors.textTertiary} style={styles.wrapping}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="secondary" color={colors.textTertiary}>
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  // The value drops below the label when both do not fit.
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrapping: { flexShrink: 1 },
  switchTrack: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
  },
  switchTrackOn: { alignItems: 'flex-end', backgroundColor: colors.selected },
  switchThumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
});
