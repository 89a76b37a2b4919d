import { fonts } from './typography';

export const fontAssets: Record<string, number> = {
  [fonts.regular]: require('@/assets/fonts/Nunito-SemiBold.ttf'),
  [fonts.bold]: require('@/assets/fonts/Nunito-ExtraBold.ttf'),
};
