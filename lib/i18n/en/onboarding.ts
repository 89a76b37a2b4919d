export const onboarding = {
  skip: 'Skip',
  next: 'Next',
  position: 'Card {{number}} of {{total}}',
  cards: {
    commitments: {
      title: 'See next month before it arrives',
      message:
        'Hi, I’m Capi! Tell me your bills and installments and I’ll show how much of your income is still yours.',
    },
    gauge: {
      title: 'Know what fits before you buy',
      message:
        'I’ll show how much of each month is already committed, and when your budget gets room to breathe.',
    },
    reminders: {
      title: 'No more surprise due dates',
      message:
        'Rest easy: I’ll remind you before each bill is due. You need no account, and everything stays on your phone.',
    },
  },
  sample: {
    everyMonth: 'every month',
    phone: 'Phone',
    lastInstallment: 'Last installment!',
    freed: '+{{amount}} a month',
    reminder: 'Rent is due tomorrow',
    paid: 'Paid',
    private: 'Private',
    offline: 'works offline',
  },
  incomeTitle: 'What’s your monthly income?',
  incomeMessage: 'With your take-home pay I can show how much of it is already committed.',
  privacyNote: 'Stays on this phone. No account needed.',
  start: 'Start planning',
};
