"""Delivers a share's events to the WebSockets of every API process, with LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from http import HTTPStatus
from uuid import UUID, uuid4

import psycopg
from psycopg.conninfo import make_conninfo
from pydantic import BaseModel
from sqlalchemy import func, make_url, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.config import Settings
from app.database import CONNECTION_PARAMETERS
from app.errors import ApiError
from app.schemas.events import AudienceChangedEvent, BroadcastEvent

CHANNEL = "share_events"
MAX_QUEUED_EVENTS = 1000
# Connections above each limit, so that viewers cannot lock a presenter out.
RESERVED_PRESENTER_CONNECTIONS = 50
RECONNECT_DELAY_SECONDS = 1
LISTEN_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)


class Notification(BaseModel):
    share_id: UUID
    event: BroadcastEvent


async def publish_event(session: AsyncSession, share_id: UUID, event: BroadcastEvent) -> None:
    """Queue `event`. PostgreSQL delivers it if the transaction commits, in commit order."""
    payload = Notification(share_id=share_id, event=event).model_dump_json()
    await session.execute(select(func.pg_notify(CHANNEL, payload)))


@dataclass(eq=False)
class Subscription:
    """The events for one WebSocket. `None` in the queue means that later events were lost."""

    share_id: UUID
    participant_id: UUID = field(default_factory=uuid4)
    receives_audience_changes: bool = False
    queue: asyncio.Queue[BroadcastEvent | None] = field(default_factory=asyncio.Queue)
    is_interrupted: bool = False

    def enqueue_event(self, event: BroadcastEvent) -> None:
        if isinstance(event, AudienceChangedEvent) and not self.receives_audience_changes:
            return
        if self.queue.qsize() < MAX_QUEUED_EVENTS:
            self.queue.put_nowait(event)
        else:
            self.interrupt_delivery()

    def interrupt_delivery(self) -> None:
        if not self.is_interrupted:
            self.is_interrupted = True
            self.queue.put_nowait(None)


class EventHub:
    """The subscriptions of one API process, fed by one listening database connection."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._subscriptions: dict[UUID, set[Subscription]] = {}
        self._listening = asyncio.Event()

    def list_subscriptions(self) -> list[Subscription]:
        return [subscription for group in self._subscriptions.values() for subscription in group]

    @asynccontextmanager
    async def open_subscription(
        self, share_id: UUID, *, is_presenter: bool
    ) -> AsyncIterator[Subscription]:
        await self._wait_until_listening()
        self._check_capacity(share_id, RESERVED_PRESENTER_CONNECTIONS if is_presenter else 0)
        subscription = Subscription(share_id)
        self._subscriptions.setdefault(share_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[share_id].remove(subscription)
            if not self._subscriptions[share_id]:
                del self._subscriptions[share_id]

    async def run_listener(self) -> None:
        """Listen until cancelled. After a failure, clients reconnect to read the current state."""
        while True:
            try:
                await self._dispatch_notifications()
            except Exception as error:
                logger.warning("Event listener failed and will reconnect: %r", error)
            self._listening.clear()
            for subscription in self.list_subscriptions():
                subscription.interrupt_delivery()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_notifications(self) -> None:
        url = make_url(self._settings.database_url).set(drivername="postgresql")
        conninfo = make_conninfo(url.render_as_string(hide_password=False), **CONNECTION_PARAMETERS)
        async with await psycopg.AsyncConnection.connect(conninfo, autocommit=True) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._listening.set()
            async for message in connection.notifies():
                notification = Notification.model_validate_json(message.payload)
                for subscription in self._subscriptions.get(notification.share_id, ()):
                    subscription.enqueue_event(notification.event)

    async def _wait_until_listening(self) -> None:
        try:
            async with asyncio.timeout(LISTEN_TIMEOUT_SECONDS):
                await self._listening.wait()
        except TimeoutError as error:
            raise ApiError(
                HTTPStatus.SERVICE_UNAVAILABLE,
                "database_unavailable",
                "The event listener has no database connection",
            ) from error

    def _check_capacity(self, share_id: UUID, reserved_count: int) -> None:
        share_limit = self._settings.max_websockets_per_share + reserved_count
        process_limit = self._settings.max_websockets + reserved_count
        share_count = len(self._subscriptions.get(share_id, ()))
        process_count = sum(map(len, self._subscriptions.values()))
        if share_count >= share_limit or process_count >= process_limit:
            raise ApiError(
                HTTPStatus.SERVICE_UNAVAILABLE,
                "too_many_connections",
                f"The limit is {share_limit} connections per share and {process_limit} in total",
            )
