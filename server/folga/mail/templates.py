"""The text of each message, by language. A body may refer to `email` and `time` (UTC)."""

from dataclasses import dataclass


@dataclass(frozen=True)
class MailTemplate:
    subject: str
    body: str


NEW_SIGN_IN_TEMPLATES = {
    "en": MailTemplate(
        subject="New sign-in to Folga",
        body=(
            "Your Google account {email} signed in to Folga on {time:%Y-%m-%d} at {time:%H:%M} UTC."
            "\n\n"
            "If this was you, there is nothing to do.\n\n"
            "If it wasn't, change your Google password. Then open Backup and sync in Folga's "
            "settings and delete your account. That signs every device out and removes the cloud "
            "copy. The data on your phone stays, and you can turn sync on again afterwards.\n"
        ),
    ),
    "pt": MailTemplate(
        subject="Novo acesso ao Folga",
        body=(
            "Sua conta Google {email} entrou no Folga em {time:%d/%m/%Y} às {time:%H:%M} UTC.\n\n"
            "Se foi você, não precisa fazer nada.\n\n"
            "Se não foi, troque sua senha do Google. Depois, abra Backup e sincronização nos "
            "ajustes do Folga e exclua sua conta. Isso desconecta todos os aparelhos e apaga a "
            "cópia na nuvem. Os dados do seu celular continuam lá, e você pode ativar a "
            "sincronização de novo em seguida.\n"
        ),
    ),
}

ACCOUNT_DELETED_TEMPLATES = {
    "en": MailTemplate(
        subject="Your Folga account was deleted",
        body=(
            "We deleted the Folga account of {email}, with its synced data and backups. "
            "The data on your devices is still there.\n\n"
            "Deleting the account doesn't cancel your subscription. To stop being charged, "
            "cancel it in the store where you subscribed.\n"
        ),
    ),
    "pt": MailTemplate(
        subject="Sua conta do Folga foi excluída",
        body=(
            "Excluímos a conta do Folga de {email}, com os dados sincronizados e os backups. "
            "Os dados dos seus aparelhos continuam lá.\n\n"
            "Excluir a conta não cancela sua assinatura. Para interromper as cobranças, "
            "cancele na loja em que você assinou.\n"
        ),
    ),
}
