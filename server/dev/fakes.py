"""Stand-ins for Google, the store and SMTP. The token formats match the app's dev/ directory."""

import re
from datetime import timedelta

from folga.auth.identity import Identity
from folga.clock import UNIX_EPOCH
from folga.entitlements.verifier import VerifiedPurchase
from folga.errors import UnauthenticatedError

TEST_LOGIN_PATTERN = re.compile(r"test-login:(?P<email>[^@\s]{1,64}@[^@\s]{1,255})")
PURCHASE_TOKEN_PATTERN = re.compile(
    r"fake:(?P<product_id>folga_premium_monthly|folga_premium_yearly)"
    r":(?P<expires_at_ms>[0-9]{1,14})"
    r":(?P<purchase_id>.{1,200})"
)


class FakeIdentityVerifier:
    """Signs in anyone who sends `test-login:<email>`."""

    async def verify_id_token(self, id_token: str) -> Identity:
        match = TEST_LOGIN_PATTERN.fullmatch(id_token)
        if match is None:
            raise UnauthenticatedError("idToken must have the form test-login:<email>")
        email = match["email"].lower()
        return Identity(subject=f"test-login:{email}", email=email)


class FakePurchaseVerifier:
    """Believes `fake:<productId>:<expiresAtMs>:<purchaseId>` from the provider `fake`."""

    async def verify_purchase(
        self, billing_provider: str, purchase_token: str
    ) -> VerifiedPurchase | None:
        match = PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token)
        if billing_provider != "fake" or match is None:
            return None
        return VerifiedPurchase(
            purchase_id=match["purchase_id"],
            product_id=match["product_id"],
            expires_at=UNIX_EPOCH + timedelta(milliseconds=int(match["expires_at_ms"])),
        )


class ConsoleMailer:
    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        print(f"Mail to {recipient}: {subject}\n{body}", flush=True)
