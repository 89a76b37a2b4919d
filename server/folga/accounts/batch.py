import logging
from collections.abc import Awaitable, Callable, Iterable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from folga.accounts.models import Account
from folga.accounts.service import AccountDeletedError, lock_account
from folga.database import SessionFactory

logger = logging.getLogger(__name__)


async def process_accounts(
    session_factory: SessionFactory,
    account_ids: Iterable[UUID],
    process_account: Callable[[AsyncSession, Account], Awaitable[None]],
) -> None:
    """Run `process_account` on each account, under its lock and in a transaction of its own."""
    for account_id in account_ids:
        try:
            async with session_factory.begin() as session:
                await process_account(session, await lock_account(session, account_id))
        except AccountDeletedError:
            logger.info("Skipped deleted account %s", account_id)
        except Exception:
            # One failing account must not block the accounts after it on every run.
            logger.exception("%s failed for account %s", process_account.__name__, account_id)
