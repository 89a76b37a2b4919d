import type { Band } from '@/lib/planning/band';
import type { MonthProjection } from '@/lib/planning/monthSummary';

import { ACCESSORIES, ARMS, BODY, EYEBROWS, EYES, HEAD, MOUTHS, SHADOW } from './parts';

export type Mood =
  'happy' | 'neutral' | 'worried' | 'alarmed' | 'greeting' | 'sleeping' | 'celebrating';

interface Pose {
  eyes: keyof typeof EYES;
  eyebrows?: keyof typeof EYEBROWS;
  mouth: keyof typeof MOUTHS;
  arms: keyof typeof ARM_LAYERS;
  accessory: keyof typeof ACCESSORIES;
}

const ARM_LAYERS = {
  resting: { back: '', front: ARMS.leftResting + ARMS.rightResting },
  waving: { back: ARMS.rightRaised, front: ARMS.leftResting },
  raised: { back: ARMS.leftRaised + ARMS.rightRaised, front: '' },
};

const POSES: Record<Mood, Pose> = {
  happy: { eyes: 'smiling', mouth: 'smile', arms: 'resting', accessory: 'fruit' },
  neutral: { eyes: 'open', mouth: 'flat', arms: 'resting', accessory: 'fruit' },
  worried: {
    eyes: 'open',
    eyebrows: 'worried',
    mouth: 'frown',
    arms: 'resting',
    accessory: 'tiltedFruit',
  },
  alarmed: {
    eyes: 'wide',
    eyebrows: 'raised',
    mouth: 'round',
    arms: 'raised',
    accessory: 'fallingFruit',
  },
  greeting: { eyes: 'open', mouth: 'grin', arms: 'waving', accessory: 'fruit' },
  sleeping: { eyes: 'closed', mouth: 'smile', arms: 'resting', accessory: 'sleepSymbol' },
  celebrating: { eyes: 'smiling', mouth: 'grin', arms: 'raised', accessory: 'crown' },
};

export const BAND_MOODS: Record<Band, Mood> = {
  green: 'happy',
  yellow: 'neutral',
  coral: 'worried',
  red: 'alarmed',
};

export function getMonthMood({ band, isFullyPaid }: MonthProjection): Mood {
  if (isFullyPaid) return 'celebrating';
  return band ? BAND_MOODS[band] : 'greeting';
}

/** Returns the mascot as an SVG document, for where it is not animated. */
export function buildMascotSvg(mood: Mood): string {
  return wrapInSvg(drawFigure(POSES[mood]) + EYES[POSES[mood].eyes]);
}

/** Returns the eyes as a document of their own, so that they can be animated. */
export function buildMascotLayers(mood: Mood): {
  figureSvg: string;
  eyesSvg: string;
  canBlink: boolean;
} {
  const pose = POSES[mood];
  return {
    figureSvg: wrapInSvg(drawFigure(pose)),
    eyesSvg: wrapInSvg(EYES[pose.eyes]),
    canBlink: pose.eyes === 'open' || pose.eyes === 'wide',
  };
}

function drawFigure({ eyebrows, mouth, arms, accessory }: Pose): string {
  const { back, front } = ARM_LAYERS[arms];
  return [
    SHADOW,
    back,
    BODY,
    HEAD,
    eyebrows && EYEBROWS[eyebrows],
    MOUTHS[mouth],
    front,
    ACCESSORIES[accessory],
  ].join('');
}

function wrapInSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="200" height="200" viewBox="0 0 200 200">${content}</svg>`;
}
