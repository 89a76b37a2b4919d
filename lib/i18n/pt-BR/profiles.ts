import type * as en from '../en';

export const profiles: typeof en.profiles = {
  title: 'Perfis',
  active: 'Em uso',
  inactive: 'Toque para usar',
  committed: '{{committed}} comprometidos em {{month}}',
  committedOfIncome: '{{committed}} de {{income}} em {{month}}',
  invitationTitle: 'Cuida das contas de mais alguém?',
  invitationMessage: 'Crie um perfil para a família ou o seu negócio, com renda e contas à parte.',
  footnote:
    'Cada perfil tem seus compromissos, sua renda e sua moeda. Os lembretes valem para todos.',
  switcher: 'Trocar de perfil, agora {{name}}',
  lockedSwitcher: 'Trocar de perfil com o Premium, agora {{name}}',
  switchTitle: 'Trocar de perfil',
  manage: 'Gerenciar perfis',
  new: 'Novo perfil',
  create: 'Criar perfil',
  edit: 'Editar {{name}}',
  editTitle: 'Editar perfil',
  name: 'Nome',
  namePlaceholder: 'Família, Mãe, Minha loja…',
  nameError: {
    required: 'Dê um nome ao perfil.',
    tooLong: 'Use no máximo {{limit}} caracteres.',
    taken: 'Você já tem um perfil com esse nome.',
  },
  onlyProfile: 'Este é o seu único perfil, então não dá para excluir.',
  deletedElsewhere: {
    title: 'Perfil excluído',
    message: 'Ele foi excluído em outro aparelho, então não dá mais para editar.',
  },
  delete: {
    action: 'Excluir perfil',
    title: 'Excluir “{{name}}”?',
    emptyMessage: 'Remove este perfil e a renda dele. Ele não tem compromissos.',
    message_one: 'Remove a renda e {{count}} compromisso do perfil, com os pagamentos registrados.',
    message_other:
      'Remove a renda e os {{count}} compromissos do perfil, com os pagamentos registrados.',
    done: 'O perfil “{{name}}” foi excluído.',
  },
};
