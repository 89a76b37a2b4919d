from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles.os
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from folga.accounts.models import Account
from folga.accounts.service import lock_account
from folga.backups.contents import read_live_contents
from folga.backups.files import get_backup_path, write_backup_file
from folga.backups.models import StoredBackup
from folga.backups.restore import apply_backup
from folga.backups.schemas import Backup, BackupKind
from folga.clock import convert_to_ms, get_current_time
from folga.errors import BackupNotFoundError
from folga.sync.notifications import notify_change
from folga.sync.repository import iterate_pages

# Shorter than TOMBSTONE_RETENTION, so nothing that was live in a backup has been purged since.
BACKUP_RETENTION = timedelta(days=28)


async def list_backups(session: AsyncSession, account_id: UUID) -> list[Backup]:
    backups = await session.scalars(
        _select_unexpired_backups(account_id).order_by(StoredBackup.created_at.desc())
    )
    return [_describe_backup(backup) for backup in backups]


async def create_manual_backup(
    session: AsyncSession, backup_directory: Path, account_id: UUID
) -> Backup:
    account = await lock_account(session, account_id)
    backup = await write_backup(session, backup_directory, account, "manual")
    await session.commit()
    return _describe_backup(backup)


async def restore_backup(
    session: AsyncSession, backup_directory: Path, account_id: UUID, backup_id: UUID
) -> None:
    account = await lock_account(session, account_id)
    backup = await session.scalar(
        _select_unexpired_backups(account_id).where(StoredBackup.id == backup_id)
    )
    backup_path = get_backup_path(backup_directory, account_id, backup_id)
    if backup is None or not await aiofiles.os.path.exists(backup_path):
        raise BackupNotFoundError(f"backup {backup_id} does not exist or has expired")

    await write_backup(session, backup_directory, account, "before_restore")
    await apply_backup(session, account, backup_path)
    await notify_change(session, account_id)
    await session.commit()


async def write_backup(
    session: AsyncSession, backup_directory: Path, account: Account, kind: BackupKind
) -> StoredBackup:
    """Write the file and add its row. The caller must hold the account's lock, and commits."""
    backup_id = uuid4()
    created_at = get_current_time()
    backup_path = get_backup_path(backup_directory, account.id, backup_id)
    await write_backup_file(backup_path, iterate_pages(session, account.id))
    # Counting from the file also proves that it can be read back.
    live_contents = await read_live_contents(backup_path)

    backup = StoredBackup(
        id=backup_id,
        account_id=account.id,
        kind=kind,
        revision=account.revision,
        profile_count=len(live_contents.profile_ids),
        commitment_count=len(live_contents.commitment_ids),
        created_at=created_at,
        expires_at=created_at + BACKUP_RETENTION,
    )
    session.add(backup)
    return backup


def _select_unexpired_backups(account_id: UUID) -> Select[StoredBackup]:
    return select(StoredBackup).where(
        StoredBackup.account_id == account_id, StoredBackup.expires_at > get_current_time()
    )


def _describe_backup(backup: StoredBackup) -> Backup:
    return Backup(
        id=backup.id,
        kind=backup.kind,
        profile_count=backup.profile_count,
        commitment_count=backup.commitment_count,
        created_at=convert_to_ms(backup.created_at),
        expires_at=convert_to_ms(backup.expires_at),
    )
