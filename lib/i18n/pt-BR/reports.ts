import type * as en from '../en';

export const reports: typeof en.reports = {
  title: 'Exportar',
};
