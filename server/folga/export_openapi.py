"""`python -m folga.export_openapi` rewrites openapi.json, the source of the app's API types."""

import json
from pathlib import Path

from fastapi.openapi.utils import get_openapi

from folga.app import api_router
from folga.sync.schemas import SyncChangeEvent, SyncSubscribeMessage

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

WEBSOCKET_DESCRIPTION = (
    "The WebSocket at `/sync/events` takes a `SyncSubscribeMessage` as its first message. It then "
    "sends a `SyncChangeEvent` once subscribed, and after each change that was not pushed with the "
    "same sign-in. It closes with 4000 plus an HTTP status: 4401, 4403, 4408 (no first message "
    "within 10 s), 4422 or 4503."
)


def render_openapi() -> str:
    document = get_openapi(
        title="Folga API",
        version="1.0.0",
        description=WEBSOCKET_DESCRIPTION,
        routes=api_router.routes,
        separate_input_output_schemas=False,
    )
    # OpenAPI cannot describe a WebSocket, so no route refers to its messages.
    for message_model in (SyncChangeEvent, SyncSubscribeMessage):
        schema = message_model.model_json_schema()
        document["components"]["schemas"][message_model.__name__] = schema
    return json.dumps(document, indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), newline="\n")
