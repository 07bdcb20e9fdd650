from contextlib import suppress
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, WebSocket, WebSocketDisconnect, status
from fastapi.websockets import WebSocketState

from app.database import begin_session
from app.dependencies import EngineDependency, EventHubDependency, SettingsDependency
from app.errors import SERVICE_ERRORS, ApiError, convert_to_api_error
from app.schemas.events import ErrorEvent, LockedEvent, RemovedEvent
from app.services.event_connection import EventConnection, send_event
from app.services.share_access import (
    PasscodeRequiredError,
    ShareNotFoundError,
    compute_presenter_key,
    is_key_equal,
    resolve_share,
)

router = APIRouter()


@router.websocket("/shares/{token}/events")
async def stream_events(
    websocket: WebSocket,
    token: str,
    engine: EngineDependency,
    settings: SettingsDependency,
    event_hub: EventHubDependency,
    key: str | None = None,
    presenter_key: Annotated[str | None, Query(alias="presenterKey")] = None,
) -> None:
    # A browser cannot read the status of a refused handshake, so refusals are sent as events.
    await websocket.accept()
    try:
        async with begin_session(engine) as session:
            share = await resolve_share(session, settings, token, key)
        is_presenter = is_key_equal(presenter_key, compute_presenter_key(settings, share))
        async with event_hub.open_subscription(share.id, is_presenter=is_presenter) as subscription:
            connection = EventConnection(websocket, engine, settings, subscription, token, key)
            await connection.serve_client()
    except* WebSocketDisconnect:
        pass
    except* SERVICE_ERRORS as errors:
        await close_with_error(websocket, convert_to_api_error(errors.exceptions[0]))


def convert_to_event(error: ApiError) -> RemovedEvent | LockedEvent | ErrorEvent:
    match error:
        case ShareNotFoundError():
            return RemovedEvent()
        case PasscodeRequiredError():
            return LockedEvent()
        case _:
            return ErrorEvent(code=error.code, detail=error.detail)


async def close_with_error(websocket: WebSocket, error: ApiError) -> None:
    """Send `error` as the last event. The close code says whether reconnecting can help."""
    if WebSocketState.DISCONNECTED in (websocket.client_state, websocket.application_state):
        return
    is_temporary = error.status == HTTPStatus.SERVICE_UNAVAILABLE
    with suppress(WebSocketDisconnect):
        await send_event(websocket, convert_to_event(error))
        await websocket.close(
            status.WS_1013_TRY_AGAIN_LATER if is_temporary else status.WS_1008_POLICY_VIOLATION
        )
