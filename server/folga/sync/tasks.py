"""Replaces expired tombstones and their descendants with markers that have no payload."""

from datetime import timedelta

from sqlalchemy import ColumnElement, Uuid, and_, cast, exists, select, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from folga.accounts.batch import process_accounts
from folga.accounts.models import Account
from folga.clock import get_current_time, get_current_time_ms
from folga.context import Context
from folga.sync.models import StoredRecord
from folga.sync.notifications import notify_change
from folga.sync.records import SyncRecord, record_adapter
from folga.sync.repository import write_records
from folga.sync.schemas import MAX_BATCH_SIZE

TOMBSTONE_RETENTION = timedelta(days=30)


async def purge_tombstones(context: Context) -> None:
    queries = [select(StoredRecord.account_id).where(is_due) for is_due in _build_purge_filters()]
    async with context.session_factory() as session:
        account_ids = (await session.scalars(union(*queries))).all()
    await process_accounts(context.session_factory, account_ids, _purge_account)


async def _purge_account(session: AsyncSession, account: Account) -> None:
    for is_due in _build_purge_filters():
        rows = await session.stream_scalars(
            select(StoredRecord)
            .where(StoredRecord.account_id == account.id, is_due)
            .execution_options(yield_per=MAX_BATCH_SIZE)
        )
        async for page in rows.partitions():
            await write_records(session, account, [_build_marker(row) for row in page])
    await notify_change(session, account.id)


def _build_purge_filters() -> list[ColumnElement[bool]]:
    """Parents come first. The filters also match a child pushed after its parent's purge."""
    return [
        StoredRecord.tombstone_received_at <= get_current_time() - TOMBSTONE_RETENTION,
        _has_purged_parent("commitment", parent_type="profile", parent_field="profileId"),
        _has_purged_parent("occurrence", parent_type="commitment", parent_field="commitmentId"),
    ]


def _has_purged_parent(
    record_type: str, parent_type: str, parent_field: str
) -> ColumnElement[bool]:
    parent = aliased(StoredRecord)
    purged_parent_exists = exists().where(
        parent.account_id == StoredRecord.account_id,
        parent.type == parent_type,
        parent.id == cast(StoredRecord.payload[parent_field].astext, Uuid),
        parent.is_purged,
    )
    return and_(StoredRecord.type == record_type, purged_parent_exists)


def _build_marker(row: StoredRecord) -> SyncRecord:
    return record_adapter.validate_python(
        {
            "type": row.type,
            "id": row.id,
            "updated_at": row.updated_at,
            "deleted_at": row.deleted_at or get_current_time_ms(),
            "is_purged": True,
            "payload": None,
        }
    )
