from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from folga.mail.mailer import MailRejectedError, MailServerUnavailableError
from folga.settings import ProductionSettings

SMTP_TIMEOUT_SECONDS = 10


class SmtpMailer:
    def __init__(self, settings: ProductionSettings) -> None:
        config = ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME="Folga",
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
        self._client = FastMail(config)

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = MessageSchema(
            recipients=[NameEmail(name="", email=recipient)],
            subject=subject,
            body=body,
            subtype=MessageType.plain,
        )
        try:
            await self._client.send_message(message)
        except ConnectionErrors as error:
            raise MailServerUnavailableError(str(error)) from error
        except (SMTPException, ValueError) as error:
            # The SMTP server's reply and the encoder's message both quote the recipient.
            raise MailRejectedError(type(error).__name__) from None
