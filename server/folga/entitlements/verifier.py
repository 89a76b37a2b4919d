from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class VerifiedPurchase:
    purchase_id: str
    """The store's identifier of the subscription. It must not change on renewal."""

    product_id: str

    expires_at: datetime
    """Timezone-aware. A past time means that the subscription has lapsed."""


class PurchaseVerifier(Protocol):
    async def verify_purchase(
        self, billing_provider: str, purchase_token: str
    ) -> VerifiedPurchase | None:
        """Ask the store for the purchase's present state.

        Return None if the token is unknown, refunded or revoked. Raise any exception if the store
        gives no answer, so that an outage never ends a subscription.
        """


class RejectingPurchaseVerifier:
    """Grants nothing. Production runs with it until a store adapter is handed in."""

    async def verify_purchase(self, billing_provider: str, purchase_token: str) -> None:
        return None
