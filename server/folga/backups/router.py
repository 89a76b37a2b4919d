from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, status

from folga.backups import service
from folga.backups.schemas import Backup, BackupListResponse
from folga.dependencies import ContextDep, SessionDep
from folga.entitlements.dependencies import PremiumAuthSessionDep
from folga.errors import (
    BackupNotFoundError,
    EntitlementRequiredError,
    InvalidRequestError,
    RateLimitedError,
    UnauthenticatedError,
    document_errors,
)
from folga.rate_limits.service import enforce_rate_limit

router = APIRouter(
    prefix="/backups",
    tags=["backups"],
    responses=document_errors(UnauthenticatedError, EntitlementRequiredError),
)


async def limit_backup_rate(
    auth_session: PremiumAuthSessionDep, session: SessionDep, context: ContextDep
) -> None:
    key = f"backup:{auth_session.account_id}"
    await enforce_rate_limit(session, key, context.settings.backups_per_hour, timedelta(hours=1))


@router.get("")
async def list_backups(
    auth_session: PremiumAuthSessionDep, session: SessionDep
) -> BackupListResponse:
    """Lists the account's backups of the last 28 days."""
    return BackupListResponse(backups=await service.list_backups(session, auth_session.account_id))


@router.post(
    "",
    status_code=status.HTTP_201_CREATED,
    dependencies=[Depends(limit_backup_rate)],
    responses=document_errors(RateLimitedError),
)
async def create_backup(
    auth_session: PremiumAuthSessionDep, session: SessionDep, context: ContextDep
) -> Backup:
    """Backs up the records that the server holds now."""
    backup_directory = context.settings.backup_directory
    return await service.create_manual_backup(session, backup_directory, auth_session.account_id)


@router.post(
    "/{id}/restore",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[Depends(limit_backup_rate)],
    responses=document_errors(BackupNotFoundError, InvalidRequestError, RateLimitedError),
)
async def restore_backup(
    backup_id: Annotated[UUID, Path(alias="id")],
    auth_session: PremiumAuthSessionDep,
    session: SessionDep,
    context: ContextDep,
) -> None:
    """Backs up the present, then returns the account to the backup. Devices pull the changes."""
    backup_directory = context.settings.backup_directory
    await service.restore_backup(session, backup_directory, auth_session.account_id, backup_id)
