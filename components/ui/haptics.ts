import * as Haptics from 'expo-haptics';

import { logFailure } from '@/lib/logging';

const HAPTIC_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type Haptic = keyof typeof HAPTIC_PLAYERS;

export function playHaptic(haptic: Haptic): void {
  HAPTIC_PLAYERS[haptic]().catch((error: unknown) => logFailure('Haptic feedback', error));
}
