import type * as en from '../en';

export const reminders: typeof en.reminders = {
  title: 'Lembretes',
  channelName: 'Vencimentos',
  off: 'Desativados',
  enable: {
    undetermined: 'Ativar lembretes',
    denied: 'Abrir ajustes do celular',
  },
  deniedHint:
    'Nos ajustes do celular, ative as notificações do Folga. Os lembretes recomeçam quando você voltar.',
  actionFailed: 'O celular não respondeu. Tente de novo.',
  notification: {
    due: '{{name}} vence {{when}}',
    autoPay: '{{name}} tem débito automático {{when}}',
    today: 'hoje',
    tomorrow: 'amanhã',
    inDays: 'em {{dayCount}} dias',
  },
  response: {
    alreadyPaid: 'Você já pagou {{name}}.',
    missing: 'Esse pagamento não está mais no seu plano.',
    lockedProfile: '{{name}} está no perfil {{profile}}. Para trocar de perfil, assine o Premium.',
  },
  prompt: {
    title: 'Quer um lembrete?',
    message: 'O Folga pode avisar você antes de cada vencimento.',
    decline: 'Agora não',
  },
  status: {
    onTitle: 'Lembretes ativados',
    offTitle: 'Lembretes desativados',
    granted: 'Em cada compromisso, você escolhe quantos dias antes quer o aviso.',
    undetermined: 'Receba um aviso antes de cada vencimento.',
    denied: 'Permita as notificações para saber de cada vencimento.',
  },
  failure: {
    title: 'Lembretes não atualizados',
    message: 'Alguns podem estar faltando ou desatualizados.',
  },
  time: {
    title: 'Horário do aviso',
    hour: 'Hora',
    minute: 'Minuto',
    hourOption: 'Hora {{value}}',
    minuteOption: 'Minuto {{value}}',
    save: 'Avisar às {{time}}',
  },
  exactAlarm: {
    title: 'Avisar na hora certa',
    description: 'Sem “Alarmes e lembretes”, o Android pode atrasar até uma hora.',
  },
  test: {
    send: 'Enviar lembrete de teste',
    sent: 'Enviado. Veja suas notificações.',
    title: 'Capi passando para testar',
    body: 'Seus lembretes vão chegar assim.',
  },
  upcoming: {
    title: 'Próximos lembretes',
    due: 'Vence em {{date}}',
    showMore: 'Mostrar mais',
    emptyTitle: 'Nada para lembrar',
    emptyMessage: 'Quando houver uma conta a vencer, o lembrete aparece aqui.',
  },
};
