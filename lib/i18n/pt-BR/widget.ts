import type * as en from '../en';

export const widget: typeof en.widget = {
  caption: 'Total de {{month}}',
  nextDue: 'Próximo vencimento',
  emptyMessage: 'Toque para começar',
  errorMessage: 'Toque para abrir o Folga',
};
