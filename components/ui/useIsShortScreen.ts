import { useWindowDimensions } from 'react-native';

const SHORT_HEIGHT = 760;

/** True on a short phone or with large system text, where an illustration has to give up room. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_HEIGHT;
}
