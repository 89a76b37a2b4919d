"""Applies a backup as ordinary writes, so that devices receive it with their next pull."""

from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from folga.accounts.models import Account
from folga.backups.contents import read_live_contents
from folga.backups.files import read_backup_file
from folga.clock import get_current_time_ms
from folga.sync.payloads import OccurrencePayload
from folga.sync.records import SyncRecord
from folga.sync.repository import iterate_pages, read_timestamps, write_records


async def apply_backup(session: AsyncSession, account: Account, backup_path: Path) -> None:
    """The caller must hold the account's lock."""
    server_time_ms = get_current_time_ms()
    previous_revision = account.revision
    await _rewrite_live_records(session, account, backup_path, server_time_ms)

    # Each rewritten record has a new revision, so these are the ones that the backup lacks.
    async for page in iterate_pages(session, account.id, until=previous_revision):
        removals = [_build_removal(stored, server_time_ms) for stored in page if stored.is_live]
        await write_records(session, account, removals)


async def _rewrite_live_records(
    session: AsyncSession, account: Account, backup_path: Path, server_time_ms: int
) -> None:
    live_contents = await read_live_contents(backup_path)
    async for page in read_backup_file(backup_path):
        records = [record for record in page if record in live_contents]
        # A row is never deleted from a live account, so each record has a stored version.
        timestamps = await read_timestamps(session, account.id, {record.key for record in records})
        for record in records:
            record.updated_at = _get_winning_timestamp(timestamps[record.key], server_time_ms)
        await write_records(session, account, records)


def _build_removal(stored: SyncRecord, server_time_ms: int) -> SyncRecord:
    """Tombstone a profile or a commitment. An occurrence is never tombstoned, only reset."""
    removal = stored.model_copy()
    removal.updated_at = _get_winning_timestamp(stored.updated_at, server_time_ms)
    if removal.type == "occurrence" and removal.payload is not None:
        removal.payload = _reset_occurrence(removal.payload)
    else:
        removal.deleted_at = server_time_ms
    return removal


def _reset_occurrence(payload: OccurrencePayload) -> OccurrencePayload:
    return OccurrencePayload(
        commitment_id=payload.commitment_id,
        month=payload.month,
        status=None,
        override_amount_cents=None,
        paid_amount_cents=None,
        paid_due_date=None,
        paid_installment_no=None,
        paid_at=None,
    )


def _get_winning_timestamp(stored_updated_at: int, server_time_ms: int) -> int:
    return max(server_time_ms, stored_updated_at + 1)
