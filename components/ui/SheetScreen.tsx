import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';

import { Backdrop } from './AppModal';
import { closeScreen } from './navigation';
import { SheetPanel, type SheetPanelProps } from './Sheet';

const SLIDE_IN = SlideInDown.duration(220);

/** A route drawn as a sheet over the screen below. Unlike `Sheet`, it can open a modal of its own. */
export function SheetScreen(panelProps: Omit<SheetPanelProps, 'onClose'>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.lg }]}>
      <Backdrop onPress={closeScreen} />
      <Animated.View entering={SLIDE_IN} style={styles.panel}>
        <SheetPanel {...panelProps} onClose={closeScreen} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1 },
});
