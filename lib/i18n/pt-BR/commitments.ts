import type * as en from '../en';

export const commitments: typeof en.commitments = {
  title: 'Compromissos',
  counterLabel: '{{activeCount}} de {{limit}} compromissos grátis em uso',
  search: 'Buscar',
  clearSearch: 'Limpar a busca',
  typeFilter: 'Filtrar por tipo',
  allTypes: 'Todos',
  dueDay: 'dia {{dueDay}}',
  dueDayFrom: 'dia {{dueDay}} · a partir de {{month}}',
  dueDayUntil: 'dia {{dueDay}} · até {{month}}',
  intervalAndNextDate: '{{interval}} · próximo em {{date}}',
  interval: { every2: 'bimestral', every3: 'trimestral', every6: 'semestral', every12: 'anual' },
  ended: 'terminou em {{month}}',
  finished: 'Encerrados',
  finishedHint: 'Estes não contam no limite de {{limit}}.',
  readOnlyTitle_one: '{{count}} compromisso só para leitura',
  readOnlyTitle_other: '{{count}} compromissos só para leitura',
  readOnlyMessage: 'No plano grátis você edita os {{limit}} mais antigos. Todos contam nos totais.',
  noResultsTitle: 'Nada encontrado',
  noResultsMessage: 'Tente outro nome ou outro tipo.',
  showAll: 'Ver todos os compromissos',
};
