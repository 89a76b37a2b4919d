from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from folga.dependencies import SessionDep
from folga.entitlements.dependencies import PremiumAuthSessionDep
from folga.errors import (
    EntitlementRequiredError,
    InvalidRequestError,
    SyncResetRequiredError,
    UnauthenticatedError,
    document_errors,
)
from folga.sync import service
from folga.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(
    prefix="/sync",
    tags=["sync"],
    responses=document_errors(
        UnauthenticatedError, EntitlementRequiredError, SyncResetRequiredError, InvalidRequestError
    ),
)


@router.get("/pull")
async def pull_records(
    auth_session: PremiumAuthSessionDep,
    session: SessionDep,
    since: Annotated[int, Query(ge=0, description="The previous pull's `cursor`.")] = 0,
    epoch: Annotated[UUID | None, Query(description="Omitted on a device's first pull.")] = None,
) -> PullResponse:
    """Returns the records that changed after revision `since`, oldest change first."""
    return await service.pull_records(session, auth_session.account_id, since, epoch)


@router.post("/push")
async def push_records(
    body: PushRequest, auth_session: PremiumAuthSessionDep, session: SessionDep
) -> PushResponse:
    """Stores each record whose `(isPurged, updatedAt)` is strictly greater than the stored one."""
    return await service.push_records(session, auth_session, body)
