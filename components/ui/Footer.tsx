import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, spacing } from '@/constants/layout';

/** Holds the actions at the bottom of a screen or sheet, clear of the home bar. */
export function Footer({ style, ...viewProps }: ViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const paddingBottom = spacing.md + (isKeyboardVisible ? 0 : Math.max(insets.bottom, spacing.xs));
  return <View style={[styles.footer, { paddingBottom }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingTop: spacing.md },
});
