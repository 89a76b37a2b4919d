from pydantic import ValidationError

from folga.schemas import describe_validation_errors
from folga.sync.records import SyncRecord, record_adapter
from folga.sync.schemas import RejectedResult

MAX_CLOCK_SKEW_MS = 60_000


def validate_record(raw_record: object, server_time_ms: int) -> SyncRecord | RejectedResult:
    try:
        record = record_adapter.validate_python(raw_record)
    except ValidationError as error:
        message = describe_validation_errors(error.errors())
        return RejectedResult(status="rejected", code="invalid_record", message=message)

    # A future updatedAt would win over every later edit. The other timestamps order nothing and
    # devices do not correct them, so rejecting those would drop the changes of a fast clock.
    max_updated_at = server_time_ms + MAX_CLOCK_SKEW_MS
    if record.updated_at > max_updated_at:
        message = f"updatedAt must be at most {max_updated_at}, received {record.updated_at}"
        return RejectedResult(status="rejected", code="timestamp_in_future", message=message)
    return record
