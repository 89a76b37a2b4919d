from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from folga.auth.models import AuthSession
from folga.auth.service import authenticate_token
from folga.dependencies import ContextDep, SessionDep
from folga.errors import UnauthenticatedError

bearer_scheme = HTTPBearer(scheme_name="SessionToken", auto_error=False)


async def get_auth_session(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    session: SessionDep,
    context: ContextDep,
) -> AuthSession:
    if credentials is None:
        raise UnauthenticatedError("Authorization header must hold a bearer token")
    secret = context.settings.session_secret
    return await authenticate_token(session, secret, credentials.credentials)


AuthSessionDep = Annotated[AuthSession, Depends(get_auth_session)]
