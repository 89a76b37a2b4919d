import asyncio
from dataclasses import replace

from dev.fakes import FakePurchaseVerifier


class StubStore:
    """The fake store, with switches for what happens to a purchase after its token was issued."""

    def __init__(self):
        self.is_available = True
        self.is_refunded = False
        self.renewed_until = None
        self.latency_seconds = 0
        self.request_count = 0

    async def verify_purchase(self, billing_provider, purchase_token):
        self.request_count += 1
        await asyncio.sleep(self.latency_seconds)
        if not self.is_available:
            raise ConnectionError(f"GET /purchases/{purchase_token} failed")
        if self.is_refunded:
            return None
        purchase = await FakePurchaseVerifier().verify_purchase(billing_provider, purchase_token)
        return replace(purchase, expires_at=self.renewed_until) if self.renewed_until else purchase
