import re
from collections.abc import Mapping

from sqlalchemy.ext.asyncio import AsyncSession

from folga.accounts.models import Account
from folga.clock import get_current_time
from folga.mail.models import OutboxMail
from folga.mail.templates import MailTemplate

DEFAULT_LANGUAGE = "en"


def enqueue_mail(
    session: AsyncSession, account: Account, templates_by_language: Mapping[str, MailTemplate]
) -> None:
    """Add a message to the caller's transaction. The worker sends it, so no request needs SMTP."""
    language = re.split("[-_]", account.locale)[0].lower()
    template = templates_by_language.get(language, templates_by_language[DEFAULT_LANGUAGE])
    now = get_current_time()
    session.add(
        OutboxMail(
            recipient=account.email,
            subject=template.subject,
            body=template.body.format(email=account.email, time=now),
            created_at=now,
            next_attempt_at=now,
        )
    )
