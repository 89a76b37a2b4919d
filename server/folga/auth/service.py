from datetime import timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from folga.accounts.service import upsert_account
from folga.auth.identity import Identity
from folga.auth.models import AuthSession
from folga.auth.schemas import RefreshResponse, SignInResponse
from folga.auth.tokens import decode_auth_session_id, encode_session_token
from folga.clock import get_current_time
from folga.errors import UnauthenticatedError
from folga.mail.service import enqueue_mail
from folga.mail.templates import NEW_SIGN_IN_TEMPLATES

TOKEN_LIFETIME = timedelta(days=90)


async def create_auth_session(
    session: AsyncSession, secret: SecretStr, identity: Identity, locale: str
) -> SignInResponse:
    account = await upsert_account(session, identity, locale)
    expires_at = get_current_time() + TOKEN_LIFETIME
    auth_session = AuthSession(account_id=account.id, expires_at=expires_at)
    session.add(auth_session)
    enqueue_mail(session, account, NEW_SIGN_IN_TEMPLATES)
    await session.commit()

    session_token = encode_session_token(auth_session, secret)
    return SignInResponse(session_token=session_token, user_id=account.id, email=account.email)


async def authenticate_token(
    session: AsyncSession, secret: SecretStr, session_token: str
) -> AuthSession:
    auth_session = await session.get(AuthSession, decode_auth_session_id(session_token, secret))
    if auth_session is None:
        raise UnauthenticatedError("session token was revoked")
    return auth_session


async def extend_auth_session(
    session: AsyncSession, secret: SecretStr, auth_session_id: UUID
) -> RefreshResponse:
    """The previous token stays valid until it expires, so a lost response signs nobody out."""
    auth_session = await session.scalar(
        update(AuthSession)
        .where(AuthSession.id == auth_session_id)
        .values(expires_at=get_current_time() + TOKEN_LIFETIME)
        .returning(AuthSession)
    )
    if auth_session is None:
        raise UnauthenticatedError("session token was revoked")
    await session.commit()
    return RefreshResponse(session_token=encode_session_token(auth_session, secret))


async def revoke_auth_session(session: AsyncSession, auth_session_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))
    await session.commit()
