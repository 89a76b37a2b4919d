import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { GUTTER, LIST_PADDING, radius, spacing } from '@/constants/layout';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card. A virtualized list has no element around its rows that could draw the card. */
export function CardSegment({ isFirst, isLast, children }: Props): ReactElement {
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      <View style={!isFirst && styles.divider}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    marginHorizontal: GUTTER,
    paddingHorizontal: LIST_PADDING,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.inset },
});
