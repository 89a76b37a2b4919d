from typing import Protocol


class MailRejectedError(Exception):
    """One message was refused. The error's text never holds the recipient."""


class MailServerUnavailableError(Exception):
    """No message can be sent at present."""


class Mailer(Protocol):
    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Send plain text, or raise MailRejectedError or MailServerUnavailableError."""
