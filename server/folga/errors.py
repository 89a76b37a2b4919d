"""Errors that reach the client, each with its HTTP status and a stable code."""

from collections.abc import Mapping
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID

from folga.schemas import ApiModel


class ErrorCode(StrEnum):
    UNAUTHENTICATED = "unauthenticated"
    ENTITLEMENT_REQUIRED = "entitlement_required"
    PURCHASE_INVALID = "purchase_invalid"
    PURCHASE_ALREADY_LINKED = "purchase_already_linked"
    BACKUP_NOT_FOUND = "backup_not_found"
    SYNC_RESET_REQUIRED = "sync_reset_required"
    INVALID_REQUEST = "invalid_request"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    """For programmers. The app chooses its own text by `code`."""


class SyncResetResponse(ErrorResponse):
    epoch: UUID
    """The server's current epoch."""


class ApiError(Exception):
    """A subclass's docstring is the description of its response in the OpenAPI file."""

    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]
    response_model: ClassVar[type[ErrorResponse]] = ErrorResponse
    headers: Mapping[str, str] | None = None

    def build_body(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=str(self))


class UnauthenticatedError(ApiError):
    """The token is missing, invalid, expired or revoked."""

    status_code = 401
    code = ErrorCode.UNAUTHENTICATED
    headers: Mapping[str, str] = {"WWW-Authenticate": "Bearer"}


class EntitlementRequiredError(ApiError):
    """The account has no active subscription."""

    status_code = 403
    code = ErrorCode.ENTITLEMENT_REQUIRED


class PurchaseInvalidError(ApiError):
    """The store does not recognize the purchase token."""

    status_code = 403
    code = ErrorCode.PURCHASE_INVALID


class BackupNotFoundError(ApiError):
    """The account has no such backup, or it has expired."""

    status_code = 404
    code = ErrorCode.BACKUP_NOT_FOUND


class PurchaseAlreadyLinkedError(ApiError):
    """Another account owns the purchase."""

    status_code = 409
    code = ErrorCode.PURCHASE_ALREADY_LINKED


class SyncResetRequiredError(ApiError):
    """`epoch` differs or `since` is ahead: store the epoch, reset the cursor, push everything."""

    status_code = 409
    code = ErrorCode.SYNC_RESET_REQUIRED
    response_model = SyncResetResponse

    def __init__(self, message: str, epoch: UUID) -> None:
        super().__init__(message)
        self.epoch = epoch

    def build_body(self) -> SyncResetResponse:
        return SyncResetResponse(code=self.code, message=str(self), epoch=self.epoch)


class InvalidRequestError(ApiError):
    """The body or a parameter is malformed."""

    status_code = 422
    code = ErrorCode.INVALID_REQUEST


class RateLimitedError(ApiError):
    """Too many requests. The Retry-After header gives the delay in seconds."""

    status_code = 429
    code = ErrorCode.RATE_LIMITED

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    """The database, Google or the store is unreachable. Retry later."""

    status_code = 503
    code = ErrorCode.SERVICE_UNAVAILABLE


def document_errors(*error_classes: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route or router that raises `error_classes`."""
    return {
        error_class.status_code: {
            "model": error_class.response_model,
            "description": error_class.__doc__,
        }
        for error_class in error_classes
    }
