import type * as en from '../en';

export const profiles: typeof en.profiles = {
  title: 'Perfis',
};
