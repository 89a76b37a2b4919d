import type { Band } from '@/lib/planning/band';

export const colors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  inset: '#F1F5F9',
  border: '#E2E8F0',
  /** The outline of an unchecked control. */
  control: '#8494AB',
  text: '#0F172A',
  textSecondary: '#475569',
  /** Reaches a contrast of 4.5:1 only on `surface` and `background`. */
  textTertiary: '#64748B',
  textInverse: '#FFFFFF',
  /** For fills only: white on it has a contrast of 2.5:1. */
  brand: '#10B981',
  /** The fill or outline of a checked or focused control. */
  selected: '#059669',
  link: '#047857',
  linkInverse: '#6EE7B7',
  danger: '#B91C1C',
  /** The part of a gauge or bar beyond 100%. */
  excess: '#7F1D1D',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  backdropLight: 'rgba(15, 23, 42, 0.12)',
  surfaceTranslucent: 'rgba(255, 255, 255, 0.78)',
} as const;

export type Gradient = readonly [string, string, ...string[]];

export const gradients = {
  button: ['#058760', '#047857'],
  addButton: ['#10B981', '#059669'],
  welcome: ['#C9F5E0', '#FEF6DC'],
  premium: ['#EDE9FE', '#FEF3C7'],
  lock: ['#E0E7FF', colors.background],
  fadeOut: [`${colors.background}00`, colors.background],
} as const satisfies Record<string, Gradient>;

/** `text` is readable on `tint` and on white. `fill` is for bars and icons. */
export interface Tone {
  fill: string;
  tint: string;
  text: string;
}

export const tones = {
  green: { fill: '#10B981', tint: '#D1FAE5', text: '#047857' },
  yellow: { fill: '#FBBF24', tint: '#FEF3C7', text: '#92400E' },
  coral: { fill: '#FF7F5C', tint: '#FFE8DF', text: '#B43D17' },
  red: { fill: '#DC2626', tint: '#FEE2E2', text: '#B91C1C' },
  blue: { fill: '#2563EB', tint: '#DBEAFE', text: '#1D58DC' },
  violet: { fill: '#7C3AED', tint: '#EDE9FE', text: '#7C3AED' },
  pink: { fill: '#DB2777', tint: '#FCE7F3', text: '#C41E68' },
  cyan: { fill: '#0E7490', tint: '#CFFAFE', text: '#0E7490' },
  slate: { fill: '#94A3B8', tint: colors.inset, text: colors.textSecondary },
} as const satisfies Record<string, Tone>;

export const bandGradients: Record<Band, Gradient> = {
  green: [tones.green.tint, '#FEF6DC'],
  yellow: [tones.yellow.tint, '#FFFBEB'],
  coral: [tones.coral.tint, '#FFF1DC'],
  red: [tones.red.tint, '#FFEDE3'],
};

/** A month without income has no band and is drawn in a neutral tone. */
export function getBandTone(band: Band | null): Tone {
  return tones[band ?? 'slate'];
}
