"""Reads and writes of an account's records. Push, restore and purge all write through here."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, RowMapping, and_, any_, cast, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from folga.accounts.models import Account
from folga.clock import get_current_time
from folga.sync.models import StoredRecord
from folga.sync.records import (
    BaseRecord,
    RecordKey,
    SyncRecord,
    record_adapter,
    record_list_adapter,
)
from folga.sync.schemas import MAX_BATCH_SIZE

# One statement and one JSON parameter for the batch. Array parameters would have psycopg escape
# every quote of every payload in Python, which takes longer than running the statement.
UPSERT_RECORDS = text("""
    INSERT INTO sync_records AS stored (
        account_id, revision, type, id, updated_at, deleted_at, is_purged, payload,
        tombstone_received_at
    )
    SELECT
        :account_id, :base_revision + ordinality,
        type, id, "updatedAt", "deletedAt", "isPurged", payload,
        CASE WHEN "deletedAt" IS NOT NULL AND NOT "isPurged" THEN CAST(:now AS timestamptz) END
    FROM ROWS FROM (
        jsonb_to_recordset(CAST(:records AS jsonb)) AS (
            type text, id uuid, "updatedAt" bigint, "deletedAt" bigint, "isPurged" boolean,
            payload jsonb
        )
    ) WITH ORDINALITY
    ON CONFLICT (account_id, type, id) DO UPDATE SET
        revision = excluded.revision,
        updated_at = excluded.updated_at,
        deleted_at = excluded.deleted_at,
        is_purged = excluded.is_purged,
        payload = excluded.payload,
        tombstone_received_at = excluded.tombstone_received_at
    WHERE (excluded.is_purged, excluded.updated_at) > (stored.is_purged, stored.updated_at)
    -- xmax is 0 on a row that this statement inserted rather than updated.
    RETURNING type, CAST(id AS text), revision, xmax = 0 AS is_inserted
""")

# Plain columns, because building an ORM object for each row takes longer than validating it.
RECORD_FIELDS = list(BaseRecord.model_fields)
RECORD_COLUMNS = [StoredRecord.__table__.columns[name] for name in RECORD_FIELDS]


@dataclass(frozen=True)
class RecordPage:
    records: list[SyncRecord]
    cursor: int
    has_more: bool


async def write_records(
    session: AsyncSession, account: Account, records: list[SyncRecord]
) -> set[RecordKey]:
    """Store each of `records` that wins over its stored version, and return the winners' keys.

    The keys of `records` must be distinct. The caller must hold the account's lock, which makes
    revisions commit in order, so that a cursor never passes a record that is still uncommitted.
    """
    result = await session.execute(
        UPSERT_RECORDS,
        {
            "account_id": account.id,
            "base_revision": account.revision,
            "now": get_current_time(),
            "records": record_list_adapter.dump_json(records).decode(),
        },
    )
    rows = result.all()
    account.revision = max((row.revision for row in rows), default=account.revision)
    account.record_count += sum(row.is_inserted for row in rows)
    return {(row.type, row.id) for row in rows}


async def read_records(
    session: AsyncSession, account_id: UUID, keys: set[RecordKey]
) -> dict[RecordKey, SyncRecord]:
    if not keys:
        return {}
    result = await session.execute(
        select(*RECORD_COLUMNS).where(_build_key_filter(account_id, keys))
    )
    records = [_parse_row(row) for row in result.mappings()]
    return {record.key: record for record in records if record.key in keys}


async def read_timestamps(
    session: AsyncSession, account_id: UUID, keys: set[RecordKey]
) -> dict[RecordKey, int]:
    """Map each of `keys` that is stored to its `updated_at`, without reading any payload."""
    rows = await session.execute(
        select(StoredRecord.type, StoredRecord.id, StoredRecord.updated_at).where(
            _build_key_filter(account_id, keys)
        )
    )
    return {(row.type, row.id): row.updated_at for row in rows}


async def read_page(
    session: AsyncSession, account_id: UUID, since: int, until: int | None = None
) -> RecordPage:
    """Read the first page of the records with `since` < revision <= `until`."""
    query = (
        select(StoredRecord.revision, *RECORD_COLUMNS)
        .where(StoredRecord.account_id == account_id, StoredRecord.revision > since)
        .order_by(StoredRecord.revision)
        .limit(MAX_BATCH_SIZE + 1)
    )
    if until is not None:
        query = query.where(StoredRecord.revision <= until)

    rows = (await session.execute(query)).mappings().all()
    page_rows = rows[:MAX_BATCH_SIZE]
    return RecordPage(
        records=[_parse_row(row) for row in page_rows],
        cursor=page_rows[-1]["revision"] if page_rows else since,
        has_more=len(rows) > MAX_BATCH_SIZE,
    )


async def iterate_pages(
    session: AsyncSession, account_id: UUID, until: int | None = None
) -> AsyncIterator[list[SyncRecord]]:
    """Yield every record with revision <= `until`, one page in memory at a time."""
    page = await read_page(session, account_id, 0, until)
    yield page.records
    while page.has_more:
        page = await read_page(session, account_id, page.cursor, until)
        yield page.records


def _build_key_filter(account_id: UUID, keys: set[RecordKey]) -> ColumnElement[bool]:
    # One array parameter, because psycopg parses a statement's placeholders in Python.
    record_ids = cast([record_id for _, record_id in keys], ARRAY(StoredRecord.id.type))
    # PostgreSQL plans two lists as one index scan, and a list of pairs as one scan for each pair.
    return and_(
        StoredRecord.account_id == account_id,
        StoredRecord.type.in_({record_type for record_type, _ in keys}),
        StoredRecord.id == any_(record_ids),
    )


def _parse_row(row: RowMapping) -> SyncRecord:
    return record_adapter.validate_python({name: row[name] for name in RECORD_FIELDS})
