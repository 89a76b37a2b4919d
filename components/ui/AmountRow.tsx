import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '@/constants/colors';
import type { TonedIcon } from '@/constants/icons';
import { spacing } from '@/constants/layout';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { useIsCompact } from './useIsCompact';

interface Props {
  tile: TonedIcon;
  title: string;
  amountText: string;
  isDimmed?: boolean;
  isStruckThrough?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** The line below the title. */
  children: ReactNode;
}

/** The row of every list of money: a tile, a title with a second line, and an amount. */
export function AmountRow({
  tile,
  title,
  amountText,
  isDimmed,
  isStruckThrough,
  onPress,
  style,
  children,
}: Props): ReactElement {
  const isCompact = useIsCompact();
  const textProps = {
    isBold: true,
    color: isDimmed ? colors.textTertiary : colors.text,
    style: isStruckThrough && styles.struckThrough,
  };
  const amount = <AppText {...textProps}>{amountText}</AppText>;
  const content = (
    <>
      <IconTile {...tile} />
      <View style={styles.texts}>
        <AppText numberOfLines={2} {...textProps}>
          {title}
        </AppText>
        {children}
        {isCompact && amount}
      </View>
      {!isCompact && amount}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <AppPressable onPress={onPress} style={[styles.row, style]}>
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  texts: { flex: 1, marginLeft: spacing.md, marginRight: spacing.sm },
  struckThrough: { textDecorationLine: 'line-through' },
});
