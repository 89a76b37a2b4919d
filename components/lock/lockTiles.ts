import { tones } from '@/constants/colors';
import type { TonedIcon } from '@/constants/icons';

export const LOCK_TILE: TonedIcon = { icon: 'lock-closed', tone: tones.violet };
export const PIN_TILE: TonedIcon = { icon: 'keypad', tone: tones.violet };
export const BIOMETRICS_TILE: TonedIcon = { icon: 'finger-print', tone: tones.green };
export const NOTIFICATIONS_TILE: TonedIcon = { icon: 'notifications', tone: tones.yellow };
