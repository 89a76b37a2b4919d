import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { colors } from '@/constants/colors';
import { radius } from '@/constants/layout';

const CANVAS_SIZE = 390;
const HALO_SIZE = 290;
const MAX_SCALE = 1.15;

/** A decorative square that centres its children and scales, as one picture, to the space that is left. */
export function IllustrationCanvas({ children }: { children: ReactNode }): ReactElement {
  const [scale, setScale] = useState<number | null>(null);

  function fitCanvas({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / CANVAS_SIZE, layout.height / CANVAS_SIZE, MAX_SCALE));
  }

  return (
    <View aria-hidden onLayout={fitCanvas} style={styles.frame}>
      {scale !== null && (
        <View style={[styles.canvas, { transform: [{ scale }] }]}>
          <View style={styles.halo} />
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  canvas: {
    position: 'absolute',
    width: CANVAS_SIZE,
    height: CANVAS_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    opacity: 0.55,
  },
});
