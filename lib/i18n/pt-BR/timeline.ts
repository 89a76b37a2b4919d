import type * as en from '../en';

export const timeline: typeof en.timeline = {
  title: 'Meses',
  today: 'Hoje',
  monthStrip: 'Meses',
  goToMonth: 'Ir para um mês',
  openYearPicker: '{{year}}: ir para um mês',
  showMonth: 'Ver {{month}}',
  stillToPay: 'Falta pagar {{amount}}',
  nothingToPay: 'Nada a pagar',
  emptyMonth: 'Nada comprometido em {{month}}.',
  overdue_one: '{{count}} atrasada',
  overdue_other: '{{count}} atrasadas',
  fromEarlierMonths: 'De meses anteriores',
  overIncome: 'Passa da sua renda em {{amount}}.',
  freed: '{{amount}} de folga por mês',
  oneEnding: '{{name}} termina em {{month}}.',
  severalEndings: '{{name}} e mais {{otherCount}} terminam em {{month}}.',
  locked: {
    label: 'Premium',
    title: '{{month}} em diante',
    message: 'Veja todos os próximos meses, até a sua última parcela.',
  },
  breakdown: {
    title: 'Para onde vai',
    ofIncome: '{{percent}} da renda',
    emptyTitle: 'Mês livre',
    income: 'Renda de {{month}}',
    installmentDebt: 'Parcelas a pagar',
    installmentDebtHint: 'Soma de todas as que faltam',
  },
};
