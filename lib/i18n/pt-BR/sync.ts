import type * as en from '../en';

export const sync: typeof en.sync = {
  title: 'Backup e sincronização',
};
