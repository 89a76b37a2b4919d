import type Ionicons from '@expo/vector-icons/Ionicons';

import type { Band } from '@/lib/planning/band';
import type { Category, CommitmentType } from '@/lib/planning/records';

import { tones, type Tone } from './colors';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface TonedIcon {
  icon: IconName;
  tone: Tone;
}

export const typeIcons: Record<CommitmentType, TonedIcon> = {
  recurring: { icon: 'repeat', tone: tones.blue },
  installment: { icon: 'layers', tone: tones.violet },
  oneoff: { icon: 'flag', tone: tones.pink },
  variable: { icon: 'pulse', tone: tones.cyan },
};

export const categoryIcons: Record<Category, TonedIcon> = {
  housing: { icon: 'home', tone: tones.blue },
  utilities: { icon: 'flash', tone: tones.cyan },
  subscription: { icon: 'play-circle', tone: tones.coral },
  loan: { icon: 'cash', tone: tones.violet },
  card: { icon: 'card', tone: tones.yellow },
  education: { icon: 'school', tone: tones.pink },
  health: { icon: 'medkit', tone: tones.green },
  other: { icon: 'shapes', tone: tones.slate },
};

export const bandIcons: Record<Band, IconName> = {
  green: 'checkmark-circle',
  yellow: 'eye',
  coral: 'alert-circle',
  red: 'warning',
};
