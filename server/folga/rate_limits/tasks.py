from sqlalchemy import delete

from folga.clock import get_current_time
from folga.context import Context
from folga.rate_limits.models import RateLimitCounter


async def delete_expired_counters(context: Context) -> None:
    async with context.session_factory.begin() as session:
        is_expired = RateLimitCounter.expires_at <= get_current_time()
        await session.execute(delete(RateLimitCounter).where(is_expired))
