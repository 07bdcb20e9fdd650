"""One client of `WS /shares/{token}/events`: a viewer, or the owner while presenting."""

import asyncio
from dataclasses import dataclass
from http import HTTPStatus

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from app.config import Settings
from app.database import begin_session
from app.errors import ApiError, format_validation_errors
from app.schemas.base import ApiModel
from app.schemas.events import (
    AudienceChangedEvent,
    AudienceEvent,
    Command,
    LockedEvent,
    PresentCommand,
    RemovedEvent,
    StateEvent,
    StopCommand,
    TurnCommand,
    command_adapter,
)
from app.services import participants
from app.services.account_sessions import authenticate_token
from app.services.event_hub import Subscription
from app.services.share_access import PasscodeRequiredError, ShareNotFoundError, resolve_share

MAX_MESSAGE_LENGTH = 1024


class NotPresentingError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.CONFLICT, "not_presenting", "This connection is not the presenter"
        )


async def send_event(websocket: WebSocket, event: ApiModel) -> None:
    await websocket.send_text(event.model_dump_json(by_alias=True))


async def receive_command(websocket: WebSocket) -> Command:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    payload = message.get("text") or message.get("bytes") or ""
    if len(payload) > MAX_MESSAGE_LENGTH:
        raise ApiError(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "message_too_large",
            f"The message exceeds {MAX_MESSAGE_LENGTH} characters",
        )
    try:
        return command_adapter.validate_json(payload)
    except ValidationError as error:
        detail = format_validation_errors(error.errors())
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_message", detail) from error


@dataclass
class EventConnection:
    websocket: WebSocket
    engine: AsyncEngine
    settings: Settings
    subscription: Subscription
    share_token: str
    access_key: str | None
    session_token: str | None = None

    async def serve_client(self) -> None:
        """Exchange messages until an error, such as `WebSocketDisconnect`, is raised."""
        state = await self._join_share()
        try:
            await send_event(self.websocket, state)
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._forward_events())
                tasks.create_task(self._execute_commands())
        finally:
            async with begin_session(self.engine) as session:
                await participants.remove_participant(session, self.subscription.participant_id)

    async def _join_share(self) -> StateEvent:
        """Read the state after subscribing, so that no change falls between the two."""
        async with begin_session(self.engine) as session:
            share = await resolve_share(session, self.settings, self.share_token, self.access_key)
            await participants.add_participant(session, share.id, self.subscription.participant_id)
            presentation = await participants.find_presentation(session, share.id)
        return StateEvent(version=share.version, presentation=presentation)

    async def _forward_events(self) -> None:
        while event := await self.subscription.queue.get():
            match event:
                case RemovedEvent():
                    raise ShareNotFoundError
                case LockedEvent():
                    raise PasscodeRequiredError
                case AudienceChangedEvent():
                    await self._send_audience()
                case _:
                    await send_event(self.websocket, event)
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, "events_interrupted", "Event delivery was interrupted"
        )

    async def _send_audience(self) -> None:
        async with begin_session(self.engine) as session:
            viewer_count = await participants.count_viewers(
                session, self.subscription.share_id, self.subscription.participant_id
            )
        await send_event(self.websocket, AudienceEvent(viewer_count=viewer_count))

    async def _execute_commands(self) -> None:
        while True:
            command = await receive_command(self.websocket)
            async with begin_session(self.engine) as session:
                await self._execute_command(session, command)

    async def _execute_command(self, session: AsyncSession, command: Command) -> None:
        participant_id = self.subscription.participant_id
        match command:
            case PresentCommand(page_index=page_index):
                self.session_token = command.session_token
                await self._authorize_page_turn(session, page_index)
                self.subscription.receives_audience_changes = True
                await participants.start_presentation(
                    session, self.subscription.share_id, participant_id, page_index
                )
            case TurnCommand(page_index=page_index):
                await self._authorize_page_turn(session, page_index)
                if not await participants.update_presentation(session, participant_id, page_index):
                    raise NotPresentingError
            case StopCommand():
                self.subscription.receives_audience_changes = False
                if not await participants.update_presentation(session, participant_id, None):
                    raise NotPresentingError

    async def _authorize_page_turn(self, session: AsyncSession, page_index: int) -> None:
        """Check every turn, because the session can be revoked and the book can be replaced."""
        if self.session_token is None:
            raise NotPresentingError
        account_session = await authenticate_token(session, self.settings, self.session_token)
        share = await resolve_share(session, self.settings, self.share_token, self.access_key)
        if share.account_id != account_session.account_id:
            raise ApiError(HTTPStatus.FORBIDDEN, "not_owner", "Only the share's owner can present")
        if page_index >= share.page_count:
            raise ApiError(
                HTTPStatus.NOT_FOUND,
                "page_not_found",
                f"pageIndex {page_index} is out of range for {share.page_count} pages",
            )
