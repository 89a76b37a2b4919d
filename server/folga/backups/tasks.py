from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from folga.accounts.batch import process_accounts
from folga.accounts.models import Account
from folga.backups.files import delete_backup_file, find_files_modified_before, get_backup_path
from folga.backups.models import StoredBackup
from folga.backups.service import BACKUP_RETENTION, write_backup
from folga.clock import get_current_time
from folga.context import Context

DAILY_BACKUP_INTERVAL = timedelta(days=1)
# Without this, an account left unchanged for 28 days would have no backup to undo a mistake with.
UNCHANGED_BACKUP_INTERVAL = timedelta(days=14)


async def create_daily_backups(context: Context) -> None:
    async def write_daily_backup(session: AsyncSession, account: Account) -> None:
        # An overlapping run may have backed the account up since the list was read.
        if await session.scalar(_select_due_account_ids().where(Account.id == account.id)):
            await write_backup(session, context.settings.backup_directory, account, "daily")

    async with context.session_factory() as session:
        account_ids = (await session.scalars(_select_due_account_ids())).all()
    await process_accounts(context.session_factory, account_ids, write_daily_backup)


async def delete_expired_backups(context: Context) -> None:
    backup_directory = context.settings.backup_directory
    now = get_current_time()
    async with context.session_factory.begin() as session:
        expired_backups = await session.execute(
            delete(StoredBackup)
            .where(StoredBackup.expires_at <= now)
            .returning(StoredBackup.account_id, StoredBackup.id)
        )
        for account_id, backup_id in expired_backups:
            await delete_backup_file(get_backup_path(backup_directory, account_id, backup_id))

    # A crash before the commit or a database restore leaves files that no row lists.
    for orphan_path in find_files_modified_before(backup_directory, now - BACKUP_RETENTION):
        await delete_backup_file(orphan_path)


def _select_due_account_ids() -> Select[UUID]:
    now = get_current_time()
    has_backup = exists().where(StoredBackup.account_id == Account.id)
    has_recent_daily_backup = has_backup.where(
        StoredBackup.kind == "daily", StoredBackup.created_at > now - DAILY_BACKUP_INTERVAL
    )
    has_backup_of_current_revision = has_backup.where(
        StoredBackup.revision == Account.revision,
        StoredBackup.created_at > now - UNCHANGED_BACKUP_INTERVAL,
    )
    return select(Account.id).where(
        Account.record_count > 0, ~has_recent_daily_backup, ~has_backup_of_current_revision
    )
