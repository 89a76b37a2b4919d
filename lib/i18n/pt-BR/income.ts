import type * as en from '../en';

export const income: typeof en.income = {
  title: 'Renda mensal',
  takeHomePay: 'Sua renda líquida',
  none: 'Sem renda',
  optional: 'Opcional. Dá para informar depois.',
  clear: 'Limpar',
  profileChangedTitle: 'Agora você está em outro perfil',
  profileChangedMessage:
    'O perfil que você editava não está mais ativo ou foi excluído em outro aparelho.',
  period: {
    always: 'Vale para todos os meses, inclusive os passados.',
    from: 'Vale a partir de {{firstMonth}}.',
    until: 'Vale até {{lastMonth}}.',
    between: 'Vale de {{firstMonth}} a {{lastMonth}}.',
    single: 'Vale só para {{firstMonth}}.',
  },
  preview: {
    committed: 'da renda comprometida em {{month}}',
    noIncome: 'Sem a renda, o Folga mostra só os totais.',
  },
  overrideNotice: '{{month}} não usa o valor acima. A renda desse mês é {{amount}}.',
  editOverride: 'Alterar',
  entriesTitle: 'Renda por mês',
  kinds: {
    base: 'Até {{month}}',
    change: 'A partir de {{month}}',
    override: 'Em {{month}}',
  },
  sheetTitles: {
    base: 'Renda inicial',
    change: 'Nova renda',
    override: 'Renda do mês',
  },
  lockedAmount: 'Veja com o Premium',
  addTitle: 'Quando a renda muda',
  add: {
    override: {
      label: 'Um mês diferente',
      description: '13º salário, bônus, férias',
      question: 'Qual mês?',
    },
    change: {
      label: 'De um mês em diante',
      description: 'Aumento ou emprego novo',
      question: 'A partir de qual mês?',
    },
  },
  freeLimit: 'O plano grátis vai até {{month}}.',
  unlockMonths: 'Liberar mais meses',
  saveEntry: 'Salvar renda',
  zeroHint: 'Digite 0 se não entrar nada.',
  remove: {
    label: 'Remover: {{entry}}',
    title: 'Remover esta renda?',
    message: '{{entry}}, sua renda passa a ser {{amount}}.',
    messageWithoutIncome: '{{entry}}, você fica sem renda informada e vê apenas os totais.',
    messageWhenLocked: '{{entry}}, volta a valer a sua renda de sempre.',
    action: 'Remover',
  },
};
