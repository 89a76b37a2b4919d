"""The WebSocket that tells a device to pull. It closes with 4000 plus an HTTP status."""

import asyncio
import logging

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from folga.auth.models import AuthSession
from folga.auth.service import authenticate_token
from folga.context import Context
from folga.database import DATABASE_OUTAGE_ERRORS
from folga.dependencies import ContextDep
from folga.entitlements.service import require_entitlement
from folga.errors import ApiError, InvalidRequestError
from folga.sync.notifications import ChangeListener
from folga.sync.schemas import SyncChangeEvent, SyncSubscribeMessage

logger = logging.getLogger(__name__)

FIRST_MESSAGE_TIMEOUT_SECONDS = 10
CLOSE_CODE_BASE = 4000

router = APIRouter()


@router.websocket("/sync/events")
async def stream_change_events(websocket: WebSocket, context: ContextDep) -> None:
    await websocket.accept()
    try:
        await _serve_or_close(websocket, context)
    except WebSocketDisconnect as disconnect:
        logger.debug("Client closed the socket with code %s", disconnect.code)


async def _serve_or_close(websocket: WebSocket, context: Context) -> None:
    try:
        await _serve_subscription(websocket, context)
    except ApiError as error:
        await websocket.close(CLOSE_CODE_BASE + error.status_code, reason=error.code)
    except TimeoutError:
        await websocket.close(CLOSE_CODE_BASE + status.HTTP_408_REQUEST_TIMEOUT)
    except DATABASE_OUTAGE_ERRORS:
        await websocket.close(CLOSE_CODE_BASE + status.HTTP_503_SERVICE_UNAVAILABLE)


async def _serve_subscription(websocket: WebSocket, context: Context) -> None:
    session_token = await _receive_session_token(websocket)
    auth_session = await _authorize_token(context, session_token)

    listener: ChangeListener = websocket.state.change_listener
    with listener.subscribe_to_changes(auth_session) as change_signal:
        disconnect_task = asyncio.create_task(_wait_for_disconnect(websocket))
        # A disconnection also wakes the loop, which then ends.
        disconnect_task.add_done_callback(lambda _: change_signal.set())
        try:
            while True:
                await change_signal.wait()
                if disconnect_task.done():
                    return
                change_signal.clear()
                # A socket can outlive its token and its subscription.
                await _authorize_token(context, session_token)
                await websocket.send_text(SyncChangeEvent(type="change").model_dump_json())
        finally:
            disconnect_task.cancel()


async def _receive_session_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(FIRST_MESSAGE_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    try:
        return SyncSubscribeMessage.model_validate_json(message.get("text") or "").session_token
    except ValidationError:
        raise InvalidRequestError("first message must be a SyncSubscribeMessage") from None


async def _authorize_token(context: Context, session_token: str) -> AuthSession:
    secret = context.settings.session_secret
    verifier = context.services.purchase_verifier
    async with context.session_factory() as session:
        auth_session = await authenticate_token(session, secret, session_token)
        await require_entitlement(session, verifier, auth_session.account_id)
        return auth_session


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    message = await websocket.receive()
    while message["type"] != "websocket.disconnect":
        message = await websocket.receive()
