import type * as en from '../en';

export const onboarding: typeof en.onboarding = {
  skip: 'Pular',
  next: 'Avançar',
  position: 'Cartão {{number}} de {{total}}',
  cards: {
    commitments: {
      title: 'Veja o mês antes de ele chegar',
      message:
        'Oi, eu sou a Capi! Me conte suas contas e parcelas e eu mostro quanto da sua renda ainda é seu.',
    },
    gauge: {
      title: 'Saiba se cabe antes de comprar',
      message:
        'Eu mostro quanto de cada mês já está comprometido e quando a folga começa a voltar.',
    },
    reminders: {
      title: 'Chega de susto no vencimento',
      message: 'Eu aviso antes de cada conta vencer. Sem cadastro: tudo fica no seu celular.',
    },
  },
  sample: {
    everyMonth: 'todo mês',
    phone: 'Celular',
    lastInstallment: 'Última parcela!',
    freed: '+{{amount}} por mês',
    reminder: 'O aluguel vence amanhã',
    paid: 'Paga',
    private: 'Só seu',
    offline: 'funciona offline',
  },
  incomeTitle: 'Quanto entra por mês?',
  incomeMessage: 'Com a sua renda líquida eu mostro quanto dela já está comprometido.',
  privacyNote: 'Fica neste celular. Sem cadastro.',
  start: 'Começar a planejar',
};
