from fastapi import APIRouter

from folga.auth.dependencies import AuthSessionDep
from folga.dependencies import ContextDep, SessionDep
from folga.entitlements import service
from folga.entitlements.schemas import Entitlement, EntitlementRequest
from folga.errors import (
    InvalidRequestError,
    PurchaseAlreadyLinkedError,
    PurchaseInvalidError,
    UnauthenticatedError,
    document_errors,
)

router = APIRouter(tags=["entitlement"])


@router.put(
    "/entitlement",
    responses=document_errors(
        UnauthenticatedError, PurchaseInvalidError, PurchaseAlreadyLinkedError, InvalidRequestError
    ),
)
async def update_entitlement(
    body: EntitlementRequest, auth_session: AuthSessionDep, session: SessionDep, context: ContextDep
) -> Entitlement:
    """Verifies a purchase and links it to the account.

    The answer describes the account's purchase that expires last; `isPremium` is false if that
    one has lapsed.
    """
    verifier = context.services.purchase_verifier
    return await service.link_purchase(session, verifier, auth_session.account_id, body)
