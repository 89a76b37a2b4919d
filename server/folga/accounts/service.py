from pathlib import Path
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from folga.accounts.models import Account
from folga.auth.identity import Identity
from folga.backups.files import delete_account_files
from folga.errors import UnauthenticatedError
from folga.mail.service import enqueue_mail
from folga.mail.templates import ACCOUNT_DELETED_TEMPLATES
from folga.sync.notifications import notify_change


class AccountDeletedError(UnauthenticatedError):
    """The account was deleted after the request or task that refers to it had started."""


async def upsert_account(session: AsyncSession, identity: Identity, locale: str) -> Account:
    """Accounts are found by Google's `sub`, because an email address can change owner."""
    accounts = await session.scalars(
        insert(Account)
        .values(google_subject=identity.subject, email=identity.email, locale=locale)
        .on_conflict_do_update(
            index_elements=[Account.google_subject],
            set_={"email": identity.email, "locale": locale},
        )
        .returning(Account)
    )
    return accounts.one()


async def get_account(
    session: AsyncSession, account_id: UUID, *, with_for_update: bool = False
) -> Account:
    account = await session.get(
        Account, account_id, with_for_update=with_for_update, populate_existing=True
    )
    if account is None:
        raise AccountDeletedError(f"account {account_id} was deleted")
    return account


async def lock_account(session: AsyncSession, account_id: UUID) -> Account:
    """Block other writers of the account's data until the transaction ends."""
    return await get_account(session, account_id, with_for_update=True)


async def delete_account(session: AsyncSession, backup_directory: Path, account_id: UUID) -> None:
    account = await lock_account(session, account_id)
    enqueue_mail(session, account, ACCOUNT_DELETED_TEMPLATES)
    # Foreign keys cascade to its records, backups, auth sessions and purchases.
    await session.delete(account)
    # Open sockets check their token on each change, so this closes them.
    await notify_change(session, account_id)
    # Files go before the commit: if removing them fails, the user can still repeat the request.
    await delete_account_files(backup_directory, account_id)
    await session.commit()
