from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from folga.accounts.models import Account
from folga.accounts.service import get_account, lock_account
from folga.auth.models import AuthSession
from folga.clock import get_current_time_ms
from folga.errors import SyncResetRequiredError
from folga.sync.epoch import require_current_epoch
from folga.sync.notifications import notify_change
from folga.sync.records import RecordKey, SyncRecord
from folga.sync.repository import read_page, read_records, read_timestamps, write_records
from folga.sync.schemas import (
    PullResponse,
    PushRequest,
    PushResponse,
    PushResult,
    RejectedResult,
    StoredResult,
)
from folga.sync.validation import validate_record

MAX_RECORDS_PER_ACCOUNT = 200_000


async def pull_records(
    session: AsyncSession, account_id: UUID, since: int, client_epoch: UUID | None
) -> PullResponse:
    epoch = await require_current_epoch(session, client_epoch)
    account = await get_account(session, account_id)
    if since > account.revision:
        message = f"since must be at most {account.revision}, received {since}"
        raise SyncResetRequiredError(message, epoch)

    page = await read_page(session, account_id, since)
    return PullResponse(
        records=page.records,
        cursor=page.cursor,
        has_more=page.has_more,
        epoch=epoch,
        server_time=get_current_time_ms(),
    )


async def push_records(
    session: AsyncSession, auth_session: AuthSession, request: PushRequest
) -> PushResponse:
    await require_current_epoch(session, request.epoch)
    server_time_ms = get_current_time_ms()
    outcomes = [validate_record(raw_record, server_time_ms) for raw_record in request.records]
    candidates = _merge_duplicates(
        outcome for outcome in outcomes if not isinstance(outcome, RejectedResult)
    )

    account = await lock_account(session, auth_session.account_id)
    for key in await _find_keys_over_limit(session, account, list(candidates)):
        del candidates[key]
    written_keys = await write_records(session, account, list(candidates.values()))
    stored_winners = await read_records(session, account.id, candidates.keys() - written_keys)
    if written_keys:
        await notify_change(session, account.id, origin_auth_session_id=auth_session.id)
    await session.commit()

    winners = candidates | stored_winners
    return PushResponse(results=[_build_result(outcome, winners) for outcome in outcomes])


def _merge_duplicates(records: Iterable[SyncRecord]) -> dict[RecordKey, SyncRecord]:
    merged: dict[RecordKey, SyncRecord] = {}
    for record in records:
        previous = merged.get(record.key)
        if previous is None or record.precedence > previous.precedence:
            merged[record.key] = record
    return merged


async def _find_keys_over_limit(
    session: AsyncSession, account: Account, keys: list[RecordKey]
) -> list[RecordKey]:
    """Only new keys count, so a full account can still edit and delete."""
    remaining_capacity = max(MAX_RECORDS_PER_ACCOUNT - account.record_count, 0)
    if len(keys) <= remaining_capacity:
        return []
    stored_timestamps = await read_timestamps(session, account.id, set(keys))
    new_keys = [key for key in keys if key not in stored_timestamps]
    return new_keys[remaining_capacity:]


def _build_result(
    outcome: SyncRecord | RejectedResult, winners: dict[RecordKey, SyncRecord]
) -> PushResult:
    if isinstance(outcome, RejectedResult):
        return outcome
    winner = winners.get(outcome.key)
    if winner is None:
        message = f"account holds the maximum of {MAX_RECORDS_PER_ACCOUNT} records"
        return RejectedResult(status="rejected", code="record_limit_reached", message=message)
    return StoredResult(status="stored", record=winner)
