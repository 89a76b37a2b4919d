from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, SkipValidation
from typing_extensions import TypeAliasType

from folga.schemas import ApiModel, TimestampMs
from folga.sync.records import SyncRecord

MAX_BATCH_SIZE = 500


class PullResponse(ApiModel):
    records: list[SyncRecord] = Field(max_length=MAX_BATCH_SIZE)
    cursor: int
    """The `since` of the next pull."""
    has_more: bool
    epoch: UUID
    server_time: TimestampMs


class PushRequest(ApiModel):
    epoch: UUID
    # The service validates each record, so that a bad one does not fail its batch.
    records: list[SkipValidation[SyncRecord]] = Field(max_length=MAX_BATCH_SIZE)


class StoredResult(ApiModel):
    status: Literal["stored"]
    record: SyncRecord
    """The winner: the pushed record, or the stored one that it did not replace."""


class RejectedResult(ApiModel):
    status: Literal["rejected"]
    code: Literal["invalid_record", "timestamp_in_future", "record_limit_reached"]
    message: str


PushResult = TypeAliasType(
    "PushResult", Annotated[StoredResult | RejectedResult, Field(discriminator="status")]
)


class PushResponse(ApiModel):
    results: list[PushResult]
    """One result for each pushed record, in the request's order."""


class SyncSubscribeMessage(ApiModel):
    """The client's first message on the WebSocket at `/sync/events`."""

    session_token: str


class SyncChangeEvent(ApiModel):
    """The server's message on the WebSocket at `/sync/events`. It means "pull now"."""

    type: Literal["change"]
