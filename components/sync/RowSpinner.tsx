import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/constants/colors';

/** Decorative: the row's text says what is in progress. */
export function RowSpinner(): ReactElement {
  return <ActivityIndicator color={colors.link} aria-hidden />;
}
