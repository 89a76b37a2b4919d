"""The server's clock. The database stores its own times as datetimes; the API uses milliseconds."""

from datetime import UTC, datetime, timedelta

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_time_ms() -> int:
    return convert_to_ms(get_current_time())


def convert_to_ms(time: datetime) -> int:
    return (time - UNIX_EPOCH) // timedelta(milliseconds=1)
