import type * as en from '../en';

export const premium: typeof en.premium = {
  title: 'Folga Premium',
};
