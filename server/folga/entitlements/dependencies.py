from typing import Annotated

from fastapi import Depends

from folga.auth.dependencies import AuthSessionDep
from folga.auth.models import AuthSession
from folga.dependencies import ContextDep, SessionDep
from folga.entitlements.service import require_entitlement


async def get_premium_auth_session(
    auth_session: AuthSessionDep, session: SessionDep, context: ContextDep
) -> AuthSession:
    await require_entitlement(session, context.services.purchase_verifier, auth_session.account_id)
    return auth_session


PremiumAuthSessionDep = Annotated[AuthSession, Depends(get_premium_auth_session)]
