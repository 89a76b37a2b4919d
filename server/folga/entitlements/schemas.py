from pydantic import Field

from folga.schemas import ApiModel, StorableText, TimestampMs


class EntitlementRequest(ApiModel):
    billing_provider: StorableText = Field(min_length=1, max_length=40)
    purchase_token: StorableText = Field(min_length=1, max_length=16_384)


class Entitlement(ApiModel):
    is_premium: bool
    product_id: str
    expires_at: TimestampMs
    checked_at: TimestampMs
