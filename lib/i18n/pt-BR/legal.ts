import type * as en from '../en';

export const legal: typeof en.legal = {
  terms: {
    title: 'Termos de uso',
    summary:
      'O Folga ajuda você a planejar. Os dados são seus, e dá para cancelar o Premium quando quiser.',
    sections: [
      {
        heading: 'O que o Folga faz',
        body: 'O Folga soma o que você informa. Ele não se conecta a bancos, não paga contas nem dá consultoria financeira. Vencimentos e feriados são estimativas, e o celular pode atrasar um lembrete, então vale o que está no boleto.',
      },
      {
        heading: 'O plano grátis',
        body: 'Ele guarda até 15 compromissos ativos, projeta este mês e os dois seguintes e tem um espaço para anúncios no Início.',
      },
      {
        heading: 'Premium',
        body: 'O Premium é uma assinatura mensal ou anual, cobrada pela loja de apps do seu celular no preço mostrado antes de você confirmar. Ela se renova automaticamente até você cancelar.',
      },
      {
        heading: 'Cancelamento',
        body: 'Cancele em Assinaturas, na loja, que também cuida dos reembolsos. O Premium vale até o fim do período pago. Desinstalar o Folga ou excluir a conta não cancela a assinatura.',
      },
      {
        heading: 'Quando o Premium termina',
        body: 'Nada é apagado. Os 15 compromissos ativos mais antigos continuam editáveis; os outros seguem nos totais e só podem ser excluídos. A troca de perfil, a sincronização, as exportações e os resumos ficam bloqueados até você assinar de novo.',
      },
      {
        heading: 'Cuide dos seus dados',
        body: 'Sem o Backup e sincronização, não temos cópia do seu planejamento e não conseguimos recuperá-lo se você perder o celular ou desinstalar o Folga.',
      },
    ],
  },
  privacy: {
    title: 'Política de privacidade',
    summary: 'O Folga só envia os seus números se você ativar a sincronização ou compartilhar.',
    sections: [
      {
        heading: 'No seu celular',
        body: 'Perfis, renda, compromissos e pagamentos ficam salvos neste celular, sem cadastro. No iPhone, podem entrar no backup do próprio aparelho. O PIN é guardado só como um hash com salt, e o Folga nunca vê sua digital nem seu rosto.',
      },
      {
        heading: 'Sem rastreamento',
        body: 'O Folga não coleta dados de uso nem usa rede de anúncios. O espaço de anúncio não carrega nada. Os lembretes são agendados pelo próprio celular.',
      },
      {
        heading: 'Se você ativar a sincronização',
        body: 'O servidor do Folga guarda o ID e o e-mail da sua conta Google, seu idioma, o comprovante da assinatura e uma cópia dos seus perfis, renda, compromissos e pagamentos. Essa cópia não tem criptografia de ponta a ponta. O servidor também vê seu endereço IP, usado para limitar tentativas de acesso, e avisa por e-mail sobre novos acessos e a exclusão da conta.',
      },
      {
        heading: 'Por quanto tempo fica guardado',
        body: 'A cópia fica no servidor até você excluir a conta, mesmo depois do fim do Premium. O que você exclui some dela em 30 dias, e cada backup, em 28.',
      },
      {
        heading: 'Pagamentos e compartilhamento',
        body: 'Quem cobra é a loja de apps, então o Folga nunca vê seu cartão. Exportações e resumos vão só para onde você mandar.',
      },
      {
        heading: 'Como apagar seus dados',
        body: '“Apagar todos os dados”, em Ajustes, limpa este celular. “Excluir conta”, em Backup e sincronização, remove sua conta, a cópia do servidor e os backups.',
      },
    ],
  },
};
