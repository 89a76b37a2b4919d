import type * as en from '../en';

export const lock: typeof en.lock = {
  title: 'Bloqueio do app',
  modes: { none: 'Não', pin: 'PIN', biometric: 'Biometria' },
  saveFailed: 'Não deu para alterar o bloqueio. Ele continua como estava. Tente de novo.',
  pin: {
    label: 'PIN',
    wrong_one: 'PIN incorreto. Resta {{count}} tentativa.',
    wrong_other: 'PIN incorreto. Restam {{count}} tentativas.',
    blocked: 'Muitas tentativas. Aguarde {{seconds}} s.',
    blockedAnnouncement: 'Muitas tentativas. Aguarde meio minuto.',
  },
  unlock: {
    title: 'Que bom te ver',
    blockedTitle: 'Uma pausinha',
    instruction: 'Digite seu PIN para acordar a Capi',
    promptTitle: 'Desbloquear o Folga',
  },
  biometrics: {
    use: { generic: 'Usar biometria', faceId: 'Usar Face ID', touchId: 'Usar Touch ID' },
    usePin: 'Usar PIN',
    available: 'Seu PIN continua valendo',
    unavailable: 'Cadastre antes nos ajustes do celular',
    notConfirmed: 'A biometria não foi confirmada. O Folga continua pedindo seu PIN.',
  },
  unreadable: {
    title: 'Não deu para conferir o bloqueio',
    message:
      'O armazenamento seguro do celular não respondeu, então o Folga continua fechado. Se tentar de novo não resolver, reinicie o celular.',
  },
  forgot: {
    title: 'Esqueceu o PIN?',
    message: 'A gente nunca recebe seu PIN, então não consegue ver nem redefinir.',
    biometricsTitle: 'Entre com a biometria',
    biometricsMessage: 'Depois crie outro PIN em Ajustes. Você não perde nada.',
    reinstallTitle: 'Reinstale o Folga',
    reinstallMessage: 'Isso remove o PIN e apaga todos os dados do Folga neste celular.',
    restoreTitle: 'O backup estava ativado?',
    restoreMessage: 'Entre na sua conta depois de reinstalar, e a cópia da nuvem volta.',
    back: 'Voltar para o PIN',
  },
  authentication: {
    title: 'É você mesmo?',
    instruction: 'Digite seu PIN atual',
  },
  setup: {
    choose: {
      title: 'Escolha um PIN',
      subtitle: 'Etapa 1 de 2',
      label: 'Novo PIN',
      instruction: 'Guarde bem: não dá para recuperar',
    },
    confirm: {
      title: 'Confirme o PIN',
      subtitle: 'Etapa 2 de 2',
      label: 'Repita o PIN',
      instruction: 'Digite o mesmo PIN mais uma vez',
    },
    saved: 'PIN salvo',
    mismatch: 'Os PINs não batem. Escolha de novo.',
    length: 'Tamanho do PIN',
    digits: '{{length}} dígitos',
    restart: 'Escolher outro PIN',
  },
  intro: {
    title: 'Só você vê',
    message: 'A Capi guarda seus números até você voltar.',
    timeoutTitle: 'PIN ou biometria',
    timeoutMessage: 'Ao abrir o Folga e depois de um minuto fora',
    amountsTitle: 'Lembretes discretos',
    amountsMessage: 'Sem valores nas notificações e no widget',
    switcherTitle: 'Nada de espiadinha',
    switcherMessage: 'O Folga fica oculto nos apps recentes',
    enable: 'Criar um PIN',
  },
  settings: {
    enabledTitle: 'Bloqueio ativado',
    enabledMessage: 'O Folga bloqueia ao abrir e depois de um minuto fora.',
    unlockSection: 'Desbloqueio',
    changePin: 'Alterar PIN',
    outsideSection: 'Fora do app',
    showAmounts: 'Mostrar valores',
    showAmountsDescription: 'Nas notificações e no widget',
    outsideFootnote: 'Nomes e vencimentos sempre aparecem lá, mesmo com o bloqueio.',
    remove: 'Desativar o bloqueio',
    removed: 'Bloqueio desativado',
  },
};

export const deleteAllData: typeof en.deleteAllData = {
  label: 'Apagar todos os dados',
  title: 'Apagar todos os dados?',
  message:
    'Apaga deste celular todos os perfis, compromissos, pagamentos, lembretes e ajustes. Não dá para desfazer.',
  cloudNote:
    'Você sai da conta, e a cópia na nuvem fica. Para apagá-la também, use antes “Excluir conta” em Backup e sincronização.',
  subscriptionNote: 'Isso não cancela sua assinatura.',
  confirm: 'Apagar tudo',
  succeeded: 'Dados apagados deste celular',
  failed: 'Não deu para apagar seus dados. Eles continuam neste celular. Tente de novo.',
  compactionFailed:
    'Seus dados foram apagados, mas podem restar vestígios. Desinstale o Folga para removê-los.',
};
