import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radius } from '@/constants/layout';

/** Decorative: the figure that it draws is always written beside it. */
export function ProgressBar({ percent, color }: { percent: number; color: string }): ReactElement {
  return (
    <View style={styles.track}>
      <View
        style={[styles.fill, { width: `${Math.min(percent, 100)}%`, backgroundColor: color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    alignSelf: 'stretch',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radius.pill },
});
