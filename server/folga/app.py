from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, Depends, FastAPI, Response, status
from pydantic.alias_generators import to_camel

from folga.accounts.router import router as accounts_router
from folga.auth.router import router as auth_router
from folga.backups.router import router as backups_router
from folga.context import Context, Services
from folga.database import open_database
from folga.entitlements.router import router as entitlements_router
from folga.error_handlers import register_error_handlers
from folga.errors import ServiceUnavailableError, document_errors
from folga.health import router as health_router
from folga.settings import Settings
from folga.sync.notifications import run_change_listener
from folga.sync.router import router as sync_router
from folga.sync.websocket import router as websocket_router

MAX_BODY_BYTES = 1024 * 1024


async def forbid_caching(response: Response) -> None:
    """A phone's HTTP cache would keep pulled records on disk, even after "Delete all data"."""
    response.headers["Cache-Control"] = "no-store"


api_router = APIRouter(
    dependencies=[Depends(forbid_caching)],
    generate_unique_id_function=lambda route: to_camel(route.name),
    responses={
        status.HTTP_413_CONTENT_TOO_LARGE: {"description": "The request body exceeds 1 MB."},
        **document_errors(ServiceUnavailableError),
    },
)
api_router.include_router(auth_router)
api_router.include_router(accounts_router)
api_router.include_router(entitlements_router)
api_router.include_router(sync_router)
api_router.include_router(websocket_router)
api_router.include_router(backups_router)
api_router.include_router(health_router)


def create_app(settings: Settings, services: Services) -> FastAPI:
    @asynccontextmanager
    async def open_resources(_: FastAPI) -> AsyncIterator[dict[str, object]]:
        async with (
            open_database(settings.database_url) as session_factory,
            run_change_listener(settings.database_url) as change_listener,
        ):
            context = Context(settings, services, session_factory)
            yield {"context": context, "change_listener": change_listener}

    # The API's description is the committed openapi.json, so none is served.
    app = FastAPI(lifespan=open_resources, max_body_size=MAX_BODY_BYTES, openapi_url=None)
    app.include_router(api_router)
    register_error_handlers(app)
    return app
