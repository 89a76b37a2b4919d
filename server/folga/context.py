from dataclasses import dataclass

from folga.auth.identity import IdentityVerifier
from folga.database import SessionFactory
from folga.entitlements.verifier import PurchaseVerifier
from folga.mail.mailer import Mailer
from folga.settings import Settings


@dataclass(frozen=True)
class Services:
    """The external systems that an entry point hands to the API and the worker."""

    identity_verifier: IdentityVerifier
    purchase_verifier: PurchaseVerifier
    mailer: Mailer


@dataclass(frozen=True)
class Context:
    """What a request or a periodic task runs with."""

    settings: Settings
    services: Services
    session_factory: SessionFactory
