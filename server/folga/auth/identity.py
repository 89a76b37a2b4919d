from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Identity:
    subject: str
    email: str


class IdentityVerifier(Protocol):
    async def verify_id_token(self, id_token: str) -> Identity:
        """Raise UnauthenticatedError for a bad token, ServiceUnavailableError for an outage."""
