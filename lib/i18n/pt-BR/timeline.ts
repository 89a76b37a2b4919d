import type * as en from '../en';

export const timeline: typeof en.timeline = {
  title: 'Linha do tempo',
};
