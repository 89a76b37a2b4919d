import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the enclosing control carries the label. */
export function Icon({ name, size = 20, color = colors.textTertiary }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
