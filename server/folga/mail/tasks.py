import logging
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from folga.clock import get_current_time
from folga.context import Context
from folga.mail.mailer import MailRejectedError, MailServerUnavailableError
from folga.mail.models import OutboxMail

logger = logging.getLogger(__name__)

REJECTED_MAIL_RETRY_DELAY = timedelta(hours=1)
MAIL_RETENTION = timedelta(days=3)


async def send_pending_mail(context: Context) -> None:
    """Send each due message at least once, and delete it when sent or too old to send."""
    async with context.session_factory() as session:
        await _delete_expired_mail(session)
        while mail := await _lock_next_due_mail(session):
            try:
                await context.services.mailer.send_mail(mail.recipient, mail.subject, mail.body)
            except MailServerUnavailableError as error:
                logger.warning("Mail server is unavailable: %s", error)
                return
            except MailRejectedError as error:
                logger.warning("Mail %s was rejected: %s", mail.id, error)
                mail.next_attempt_at = get_current_time() + REJECTED_MAIL_RETRY_DELAY
            else:
                await session.delete(mail)
            await session.commit()


async def _delete_expired_mail(session: AsyncSession) -> None:
    is_expired = OutboxMail.created_at <= get_current_time() - MAIL_RETENTION
    await session.execute(delete(OutboxMail).where(is_expired))
    await session.commit()


async def _lock_next_due_mail(session: AsyncSession) -> OutboxMail | None:
    result = await session.scalars(
        select(OutboxMail)
        .where(OutboxMail.next_attempt_at <= get_current_time())
        .order_by(OutboxMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return result.first()
