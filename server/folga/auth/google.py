import asyncio
import json
import logging
from collections.abc import Mapping
from functools import partial
from typing import Any, cast

import requests
from cachecontrol import CacheControl
from google.auth.exceptions import TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_token

from folga.auth.identity import Identity
from folga.errors import ServiceUnavailableError, UnauthenticatedError

logger = logging.getLogger(__name__)

GOOGLE_CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
GOOGLE_ISSUERS = ("accounts.google.com", "https://accounts.google.com")
CLOCK_SKEW_SECONDS = 30
CERTIFICATES_TIMEOUT_SECONDS = 5


class GoogleIdentityVerifier:
    def __init__(
        self, client_ids: list[str], certificates_url: str = GOOGLE_CERTIFICATES_URL
    ) -> None:
        self._client_ids = client_ids
        self._certificates_url = certificates_url
        # By default google-auth fetches the certificates on every call and waits up to 120 s.
        caching_request = Request(CacheControl(requests.Session()))
        self._request = cast(
            Request, partial(caching_request, timeout=CERTIFICATES_TIMEOUT_SECONDS)
        )

    async def verify_id_token(self, id_token: str) -> Identity:
        claims = await asyncio.to_thread(self._decode_claims, id_token)
        # verify_token checks the signature, the expiry and the audience, but not these.
        if claims.get("iss") not in GOOGLE_ISSUERS:
            raise UnauthenticatedError("idToken was not issued by Google")
        if claims.get("email_verified") is not True or "email" not in claims:
            raise UnauthenticatedError("idToken has no verified email")
        return Identity(subject=claims["sub"], email=claims["email"])

    def _decode_claims(self, id_token: str) -> Mapping[str, Any]:
        try:
            return verify_token(
                id_token,
                self._request,
                audience=self._client_ids,
                certs_url=self._certificates_url,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except (TransportError, json.JSONDecodeError) as error:
            logger.warning("Fetching Google's certificates failed: %s", error)
            raise ServiceUnavailableError("Google's certificates are unavailable") from error
        except (ValueError, RecursionError):
            # google-auth's message quotes the token, so it is not chained.
            raise UnauthenticatedError("idToken is invalid or expired") from None
