import type * as en from '../en';

export const commitments: typeof en.commitments = {
  title: 'Compromissos',
};
