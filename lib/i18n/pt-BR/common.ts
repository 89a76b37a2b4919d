import type * as en from '../en';

export const common: typeof en.common = {
  back: 'Voltar',
  cancel: 'Cancelar',
  close: 'Fechar',
  delete: 'Excluir',
  retry: 'Tentar de novo',
  save: 'Salvar',
  undo: 'Desfazer',
  amount: 'Valor',
  addCommitment: 'Adicionar compromisso',
  defaultProfileName: 'Eu',
  previousYear: 'Ano anterior',
  nextYear: 'Próximo ano',
  chooseYear: 'Escolher o ano, agora {{year}}',
  discardTitle: 'Descartar as alterações?',
  discardMessage: 'O que você digitou não será salvo.',
  discard: 'Descartar',
  keepEditing: 'Continuar editando',
};

export const tabs: typeof en.tabs = {
  index: 'Início',
  timeline: 'Meses',
  commitments: 'Compromissos',
  settings: 'Ajustes',
};

export const calendar: typeof en.calendar = {
  monthNames: [
    'janeiro',
    'fevereiro',
    'março',
    'abril',
    'maio',
    'junho',
    'julho',
    'agosto',
    'setembro',
    'outubro',
    'novembro',
    'dezembro',
  ],
  weekdayNames: [
    'domingo',
    'segunda-feira',
    'terça-feira',
    'quarta-feira',
    'quinta-feira',
    'sexta-feira',
    'sábado',
  ],
  month: '{{month}} de {{year}}',
  shortDate: '{{day}} {{month}}',
  weekdayDate: '{{weekday}}, {{day}} de {{month}}',
  fullDate: '{{day}} de {{month}} de {{year}}',
};

export const commitmentType: typeof en.commitmentType = {
  recurring: 'Recorrente',
  installment: 'Parcelado',
  oneoff: 'Único',
  variable: 'Variável',
};

export const category: typeof en.category = {
  housing: 'Moradia',
  utilities: 'Contas da casa',
  subscription: 'Assinatura',
  loan: 'Empréstimo',
  card: 'Cartão',
  education: 'Educação',
  health: 'Saúde',
  other: 'Outros',
};

export const band: typeof en.band = {
  green: 'Com folga',
  yellow: 'Fique de olho',
  coral: 'Apertado',
  red: 'Acima da renda',
};

export const currency: typeof en.currency = {
  BRL: 'Real brasileiro',
  USD: 'Dólar americano',
  EUR: 'Euro',
  GBP: 'Libra esterlina',
  CAD: 'Dólar canadense',
  AUD: 'Dólar australiano',
  CHF: 'Franco suíço',
  MXN: 'Peso mexicano',
  ARS: 'Peso argentino',
};

export const amountError: typeof en.amountError = {
  required: 'Informe um valor.',
  negative: 'Informe o valor sem o sinal de menos.',
  decimals: 'Use no máximo duas casas decimais, como 2.000,50.',
  malformed: 'Use só números, como 1.234,56.',
  tooSmall: 'O valor mínimo é 0,01.',
  tooLarge: 'O valor máximo é 9.999.999,99.',
};

export const errors: typeof en.errors = {
  saveFailed: 'Não deu para salvar. Veja se há espaço no celular e tente de novo.',
  readOnly: 'No plano grátis, este compromisso é somente leitura.',
  startupTitle: 'Não deu para abrir seus dados',
  startupMessage: 'Nada foi apagado. Veja se há espaço no celular e tente de novo.',
  renderTitle: 'Algo deu errado',
  renderMessage: 'Não deu para mostrar esta tela. Tudo o que você salvou está seguro.',
  notFoundTitle: 'Nada por aqui',
  notFoundMessage: 'Este link não leva a nenhuma tela do Folga.',
  openDashboard: 'Ir para o início',
};

export const noCommitments: typeof en.noCommitments = {
  addFirst: 'Adicionar o 1º compromisso',
  templatesTitle: 'Ou comece por um destes',
  dashboard: {
    title: 'Nada planejado ainda',
    message: 'Comece por uma conta que você paga todo mês.',
  },
  timeline: {
    title: 'Seus meses estão livres',
    message: 'Adicione uma conta e veja como ela pesa nos próximos meses.',
  },
  commitments: {
    title: 'Nenhum compromisso ainda',
    message: 'Contas, assinaturas e parcelas ficam todas aqui.',
  },
};

export const template: typeof en.template = {
  rent: 'Aluguel',
  electricity: 'Conta de luz',
  internet: 'Internet',
  cardPurchase: 'Compra no cartão',
  carFinancing: 'Financiamento do carro',
};
