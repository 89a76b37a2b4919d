from uuid import UUID

import jwt
from pydantic import SecretStr

from folga.auth.models import AuthSession
from folga.errors import UnauthenticatedError

ALGORITHM = "HS256"


def encode_session_token(auth_session: AuthSession, secret: SecretStr) -> str:
    claims = {"sid": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, _load_key(secret), algorithm=ALGORITHM)


def decode_auth_session_id(session_token: str, secret: SecretStr) -> UUID:
    try:
        claims = jwt.decode(
            session_token,
            _load_key(secret),
            algorithms=[ALGORITHM],
            options={"require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthenticatedError("session token is invalid or expired") from None
    return UUID(claims["sid"])


def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)
