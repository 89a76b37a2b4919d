from sqlalchemy import delete

from folga.auth.models import AuthSession
from folga.clock import get_current_time
from folga.context import Context


async def delete_expired_auth_sessions(context: Context) -> None:
    async with context.session_factory.begin() as session:
        is_expired = AuthSession.expires_at <= get_current_time()
        await session.execute(delete(AuthSession).where(is_expired))
