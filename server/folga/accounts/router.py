from fastapi import APIRouter, status

from folga.accounts import service
from folga.auth.dependencies import AuthSessionDep
from folga.dependencies import ContextDep, SessionDep
from folga.errors import UnauthenticatedError, document_errors

router = APIRouter(tags=["account"], responses=document_errors(UnauthenticatedError))


@router.delete("/account", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(
    auth_session: AuthSessionDep, session: SessionDep, context: ContextDep
) -> None:
    """Removes the account, its records, backups, tokens and purchase links. Needs no premium."""
    backup_directory = context.settings.backup_directory
    await service.delete_account(session, backup_directory, auth_session.account_id)
