import logging

from fastapi import FastAPI, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from folga.database import DATABASE_OUTAGE_ERRORS
from folga.errors import ApiError, InvalidRequestError, ServiceUnavailableError
from folga.schemas import describe_validation_errors

logger = logging.getLogger(__name__)


def build_error_response(error: ApiError) -> JSONResponse:
    body = error.build_body().model_dump(mode="json")
    return JSONResponse(body, status_code=error.status_code, headers=error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    # FastAPI's default handler echoes the input, and crashes when it holds a lone surrogate.
    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(InvalidRequestError(describe_validation_errors(error.errors())))

    # FastAPI raises 400 for a body that it cannot decode; the protocol has only 422 for that.
    @app.exception_handler(status.HTTP_400_BAD_REQUEST)
    async def handle_undecodable_body(_: Request, _error: Exception) -> JSONResponse:
        return build_error_response(InvalidRequestError("body must be JSON encoded as UTF-8"))

    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("Database is unavailable: %s", error)
        return build_error_response(ServiceUnavailableError("database is unavailable"))

    for error_class in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_database_outage)
