import math
from datetime import timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from folga.clock import get_current_time
from folga.errors import RateLimitedError
from folga.rate_limits.models import RateLimitCounter


async def enforce_rate_limit(
    session: AsyncSession, key: str, limit: int, window: timedelta
) -> None:
    """Count one request for `key`, and raise if `window` already holds `limit` requests."""
    now = get_current_time()
    is_expired = RateLimitCounter.expires_at <= now
    result = await session.execute(
        insert(RateLimitCounter)
        .values(key=key, request_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    request_count, expires_at = result.one()
    # Commit now, so that a request that goes on to fail is still counted.
    await session.commit()

    if request_count > limit:
        raise RateLimitedError(
            f"limit of {limit} requests per {window.total_seconds():.0f} s exceeded",
            retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
        )
