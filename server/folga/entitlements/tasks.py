import logging
from datetime import timedelta

from sqlalchemy import or_, select

from folga.clock import get_current_time
from folga.context import Context
from folga.entitlements.models import Purchase
from folga.entitlements.service import is_expired_since_last_check, recheck_purchase
from folga.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)

RECHECK_INTERVAL = timedelta(days=1)


async def recheck_due_purchases(context: Context) -> None:
    """Detect renewals and refunds. A purchase whose store is down stays due for the next run."""
    is_stale = Purchase.checked_at <= get_current_time() - RECHECK_INTERVAL
    async with context.session_factory() as session:
        result = await session.scalars(
            select(Purchase).where(or_(is_stale, is_expired_since_last_check()))
        )
        due_purchases = result.all()

    for purchase in due_purchases:
        try:
            async with context.session_factory() as session:
                await recheck_purchase(session, context.services.purchase_verifier, purchase)
        except ServiceUnavailableError:
            logger.warning(
                "Store is unavailable; account %s was not rechecked", purchase.account_id
            )
