from typing import Annotated, Literal, Self

from pydantic import ConfigDict, Field, StrictBool, TypeAdapter, model_validator
from typing_extensions import TypeAliasType

from folga.schemas import ApiModel, TimestampMs
from folga.sync.payloads import CommitmentPayload, OccurrencePayload, ProfilePayload, RecordId

RecordKey = tuple[str, RecordId]


class BaseRecord(ApiModel):
    type: str
    id: RecordId
    updated_at: TimestampMs
    deleted_at: TimestampMs | None
    is_purged: StrictBool
    """True for the marker that remains of a purged record. Only a marker has a null `payload`."""
    payload: ApiModel | None

    @model_validator(mode="after")
    def validate_payload_presence(self) -> Self:
        if self.is_purged != (self.payload is None):
            raise ValueError("payload must be null if and only if isPurged is true")
        return self

    @property
    def key(self) -> RecordKey:
        return (self.type, self.id)

    @property
    def precedence(self) -> tuple[bool, int]:
        """Of two versions of a record, only a strictly greater one replaces the other."""
        return (self.is_purged, self.updated_at)

    @property
    def is_live(self) -> bool:
        return self.deleted_at is None and not self.is_purged


class ProfileRecord(BaseRecord):
    type: Literal["profile"]
    payload: ProfilePayload | None


class CommitmentRecord(BaseRecord):
    type: Literal["commitment"]
    payload: CommitmentPayload | None


class OccurrenceRecord(BaseRecord):
    type: Literal["occurrence"]
    payload: OccurrencePayload | None


# TypeAliasType gives the union a name of its own in the OpenAPI file.
SyncRecord = TypeAliasType(
    "SyncRecord",
    Annotated[ProfileRecord | CommitmentRecord | OccurrenceRecord, Field(discriminator="type")],
)

ADAPTER_CONFIG = ConfigDict(hide_input_in_errors=True)
record_adapter = TypeAdapter[SyncRecord](SyncRecord, config=ADAPTER_CONFIG)
record_list_adapter = TypeAdapter(list[SyncRecord], config=ADAPTER_CONFIG)
