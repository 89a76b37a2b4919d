"""Reads and writes of an account's records. Push, restore and purge all write through here."""

from collections.abc import AsyncIterator, Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from folga.accounts.models import Account
from folga.clock import get_current_time
from folga.sync.models import StoredRecord
from folga.sync.records import RecordKey, SyncRecord, record_adapter
from folga.sync.schemas import MAX_BATCH_SIZE

# One statement over arrays: executemany and per-row merges are several times slower.
UPSERT_RECORDS = text("""
    INSERT INTO sync_records AS stored (
        account_id, type, id, revision, updated_at, deleted_at, is_purged, payload,
        tombstone_received_at
    )
    SELECT
        :account_id, type, id, :base_revision + ordinal, updated_at, deleted_at, is_purged, payload,
        CASE WHEN deleted_at IS NOT NULL AND NOT is_purged THEN CAST(:now AS timestamptz) END
    FROM unnest(
        CAST(:types AS text[]),
        CAST(:ids AS uuid[]),
        CAST(:updated_ats AS bigint[]),
        CAST(:deleted_ats AS bigint[]),
        CAST(:purged_flags AS boolean[]),
        CAST(:payloads AS jsonb[])
    ) WITH ORDINALITY AS batch (type, id, updated_at, deleted_at, is_purged, payload, ordinal)
    ON CONFLICT (account_id, type, id) DO UPDATE SET
        revision = excluded.revision,
        updated_at = excluded.updated_at,
        deleted_at = excluded.deleted_at,
        is_purged = excluded.is_purged,
        payload = excluded.payload,
        tombstone_received_at = excluded.tombstone_received_at
    WHERE (excluded.is_purged, excluded.updated_at) > (stored.is_purged, stored.updated_at)
    -- xmax is 0 on a row that this statement inserted rather than updated.
    RETURNING type, id, revision, xmax = 0 AS is_inserted
""")


@dataclass(frozen=True)
class RecordPage:
    records: list[SyncRecord]
    cursor: int
    has_more: bool


async def write_records(
    session: AsyncSession, account: Account, records: Collection[SyncRecord]
) -> set[RecordKey]:
    """Store each of `records` that wins over its stored version, and return the winners' keys.

    The keys of `records` must be distinct. The caller must hold the account's lock, which makes
    revisions commit in order, so that a cursor never passes a record that is still uncommitted.
    """
    payloads = [record.payload.model_dump_json() if record.payload else None for record in records]
    result = await session.execute(
        UPSERT_RECORDS,
        {
            "account_id": account.id,
            "base_revision": account.revision,
            "now": get_current_time(),
            "types": [record.type for record in records],
            "ids": [record.id for record in records],
            "updated_ats": [record.updated_at for record in records],
            "deleted_ats": [record.deleted_at for record in records],
            "purged_flags": [record.is_purged for record in records],
            "payloads": payloads,
        },
    )
    written_rows = result.all()
    account.revision = max((row.revision for row in written_rows), default=account.revision)
    account.record_count += sum(row.is_inserted for row in written_rows)
    return {(row.type, row.id) for row in written_rows}


async def read_records(
    session: AsyncSession, account_id: UUID, keys: set[RecordKey]
) -> dict[RecordKey, SyncRecord]:
    if not keys:
        return {}
    # PostgreSQL plans two lists as one index scan, and a list of pairs as one scan for each pair.
    rows = await session.scalars(
        select(StoredRecord).where(
            StoredRecord.account_id == account_id,
            StoredRecord.type.in_({record_type for record_type, _ in keys}),
            StoredRecord.id.in_({record_id for _, record_id in keys}),
        )
    )
    records = [_parse_row(row) for row in rows]
    return {record.key: record for record in records if record.key in keys}


async def read_page(session: AsyncSession, account_id: UUID, since: int, until: int) -> RecordPage:
    """Read the first page of the records with `since` < revision <= `until`."""
    result = await session.scalars(
        select(StoredRecord)
        .where(
            StoredRecord.account_id == account_id,
            StoredRecord.revision > since,
            StoredRecord.revision <= until,
        )
        .order_by(StoredRecord.revision)
        .limit(MAX_BATCH_SIZE + 1)
    )
    rows = result.all()
    page_rows = rows[:MAX_BATCH_SIZE]
    has_more = len(rows) > MAX_BATCH_SIZE
    return RecordPage(
        records=[_parse_row(row) for row in page_rows],
        cursor=page_rows[-1].revision if has_more else until,
        has_more=has_more,
    )


async def iterate_pages(
    session: AsyncSession, account_id: UUID, until: int
) -> AsyncIterator[list[SyncRecord]]:
    """Yield every record with revision <= `until`, one page in memory at a time."""
    since = 0
    while since < until:
        page = await read_page(session, account_id, since, until)
        yield page.records
        since = page.cursor


def _parse_row(row: StoredRecord) -> SyncRecord:
    return record_adapter.validate_python(row, from_attributes=True)
