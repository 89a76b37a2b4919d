from datetime import timedelta

from fastapi import APIRouter, Depends, Request, status

from folga.auth import service
from folga.auth.dependencies import AuthSessionDep
from folga.auth.schemas import RefreshResponse, SignInRequest, SignInResponse
from folga.dependencies import ContextDep, SessionDep
from folga.errors import (
    InvalidRequestError,
    RateLimitedError,
    UnauthenticatedError,
    document_errors,
)
from folga.rate_limits.service import enforce_rate_limit

router = APIRouter(prefix="/auth", tags=["auth"], responses=document_errors(UnauthenticatedError))


async def limit_sign_in_rate(request: Request, session: SessionDep, context: ContextDep) -> None:
    client_address = request.client.host if request.client else "unknown"
    limit = context.settings.sign_ins_per_minute
    await enforce_rate_limit(session, f"sign-in:{client_address}", limit, timedelta(minutes=1))


@router.post(
    "/google",
    dependencies=[Depends(limit_sign_in_rate)],
    responses=document_errors(InvalidRequestError, RateLimitedError),
)
async def sign_in_with_google(
    body: SignInRequest, session: SessionDep, context: ContextDep
) -> SignInResponse:
    """Exchanges a Google ID token for a 90-day session token, creating the account if needed."""
    identity = await context.services.identity_verifier.verify_id_token(body.id_token)
    secret = context.settings.session_secret
    return await service.create_auth_session(session, secret, identity, body.locale)


@router.post("/refresh")
async def refresh_session(
    auth_session: AuthSessionDep, session: SessionDep, context: ContextDep
) -> RefreshResponse:
    """Issues a token for another 90 days. The previous one stays valid until its own expiry."""
    secret = context.settings.session_secret
    return await service.extend_auth_session(session, secret, auth_session.id)


@router.post("/logout", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(auth_session: AuthSessionDep, session: SessionDep) -> None:
    """Revokes this token and every other token of the same sign-in."""
    await service.revoke_auth_session(session, auth_session.id)
