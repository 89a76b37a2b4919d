import asyncio
import logging
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from folga.accounts.service import lock_account
from folga.clock import convert_to_ms, get_current_time
from folga.entitlements.models import Purchase
from folga.entitlements.schemas import Entitlement, EntitlementRequest
from folga.entitlements.verifier import PurchaseVerifier, VerifiedPurchase
from folga.errors import (
    EntitlementRequiredError,
    PurchaseAlreadyLinkedError,
    PurchaseInvalidError,
    ServiceUnavailableError,
)

logger = logging.getLogger(__name__)

STORE_TIMEOUT_SECONDS = 10


async def link_purchase(
    session: AsyncSession, verifier: PurchaseVerifier, account_id: UUID, request: EntitlementRequest
) -> Entitlement:
    verified = await _query_store(
        session, verifier, request.billing_provider, request.purchase_token
    )
    if verified is None:
        raise PurchaseInvalidError("purchaseToken is not a valid purchase at billingProvider")

    await lock_account(session, account_id)
    store_state = {
        "purchase_token": request.purchase_token,
        "product_id": verified.product_id,
        "expires_at": verified.expires_at,
        "checked_at": get_current_time(),
    }
    linked_purchase_id = await session.scalar(
        insert(Purchase)
        .values(
            billing_provider=request.billing_provider,
            purchase_id=verified.purchase_id,
            account_id=account_id,
            **store_state,
        )
        .on_conflict_do_update(
            index_elements=[Purchase.billing_provider, Purchase.purchase_id],
            set_=store_state,
            where=Purchase.account_id == account_id,
        )
        .returning(Purchase.purchase_id)
    )
    if linked_purchase_id is None:
        raise PurchaseAlreadyLinkedError("purchaseToken belongs to another account")

    entitlement = await _get_entitlement(session, account_id)
    await session.commit()
    return entitlement


async def require_entitlement(
    session: AsyncSession, verifier: PurchaseVerifier, account_id: UUID
) -> None:
    if await _has_active_purchase(session, account_id):
        return

    # A purchase that has just expired has usually been renewed.
    newly_expired_purchases = await session.scalars(
        select(Purchase).where(Purchase.account_id == account_id, is_expired_since_last_check())
    )
    for purchase in newly_expired_purchases.all():
        await recheck_purchase(session, verifier, purchase)

    if not await _has_active_purchase(session, account_id):
        raise EntitlementRequiredError("account has no active subscription")


def is_expired_since_last_check() -> ColumnElement[bool]:
    return and_(
        Purchase.checked_at < Purchase.expires_at, Purchase.expires_at <= get_current_time()
    )


async def recheck_purchase(
    session: AsyncSession, verifier: PurchaseVerifier, purchase: Purchase
) -> None:
    verified = await _query_store(
        session, verifier, purchase.billing_provider, purchase.purchase_token
    )
    now = get_current_time()
    product_id = verified.product_id if verified else purchase.product_id
    expires_at = verified.expires_at if verified else min(purchase.expires_at, now)
    await session.execute(
        update(Purchase)
        .where(
            Purchase.billing_provider == purchase.billing_provider,
            Purchase.purchase_id == purchase.purchase_id,
            # A check that finished while the store was answering this one is not overwritten.
            Purchase.checked_at == purchase.checked_at,
        )
        .values(product_id=product_id, expires_at=expires_at, checked_at=now)
    )
    await session.commit()


async def _query_store(
    session: AsyncSession, verifier: PurchaseVerifier, billing_provider: str, purchase_token: str
) -> VerifiedPurchase | None:
    # End the transaction first, so that a slow store cannot exhaust the connection pool.
    await session.commit()
    try:
        async with asyncio.timeout(STORE_TIMEOUT_SECONDS):
            return await verifier.verify_purchase(billing_provider, purchase_token)
    except Exception as error:
        # Only the type is logged: an HTTP client's message quotes the URL, which holds the token.
        logger.warning("Purchase verification failed with %s", type(error).__name__)
        raise ServiceUnavailableError("store is unavailable") from None


async def _has_active_purchase(session: AsyncSession, account_id: UUID) -> bool:
    active_purchase_id = await session.scalar(
        select(Purchase.purchase_id)
        .where(Purchase.account_id == account_id, Purchase.expires_at > get_current_time())
        .limit(1)
    )
    return active_purchase_id is not None


async def _get_entitlement(session: AsyncSession, account_id: UUID) -> Entitlement:
    """The purchase that expires last decides, so a device with an old token lapses nothing."""
    purchases = await session.scalars(
        select(Purchase)
        .where(Purchase.account_id == account_id)
        .order_by(Purchase.expires_at.desc())
        .limit(1)
    )
    purchase = purchases.one()
    return Entitlement(
        is_premium=purchase.expires_at > get_current_time(),
        product_id=purchase.product_id,
        expires_at=convert_to_ms(purchase.expires_at),
        checked_at=convert_to_ms(purchase.checked_at),
    )
