import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TAB_BAR_HEIGHT } from '@/constants/layout';

/** Returns the gap between the floating tab bar and the bottom of the screen. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the bottom padding that keeps content clear of the tab bar and its raised button. */
export function useTabBarInset(): number {
  return useTabBarOffset() + TAB_BAR_HEIGHT + spacing.xxl;
}
