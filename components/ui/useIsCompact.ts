import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 345;

/** True on a narrow phone or with large system text, where side-by-side content has to stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
