import type * as en from '../en';

export const income: typeof en.income = {
  title: 'Renda mensal',
};
