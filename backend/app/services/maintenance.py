"""Periodic work that every API process runs. Concurrent runs are safe."""

import asyncio
import logging

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncEngine

from app.config import Settings
from app.database import begin_session
from app.models import AccountSession, RateLimitCounter, SignInCode
from app.services.event_hub import EventHub
from app.services.participants import extend_leases, remove_expired_participants
from app.services.share_files import delete_expired_versions

INTERVAL_SECONDS = 10

logger = logging.getLogger(__name__)


async def run_maintenance(engine: AsyncEngine, settings: Settings, event_hub: EventHub) -> None:
    subscriptions = event_hub.list_subscriptions()
    async with begin_session(engine) as session:
        await extend_leases(
            session, [subscription.participant_id for subscription in subscriptions]
        )
    async with begin_session(engine) as session:
        await remove_expired_participants(session)
        for model in (AccountSession, RateLimitCounter, SignInCode):
            await session.execute(delete(model).where(model.expires_at <= func.now()))
    async with begin_session(engine) as session:
        await delete_expired_versions(session, settings)


async def run_maintenance_periodically(
    engine: AsyncEngine, settings: Settings, event_hub: EventHub
) -> None:
    while True:
        await asyncio.sleep(INTERVAL_SECONDS)
        try:
            await run_maintenance(engine, settings, event_hub)
        except Exception:
            logger.exception("Maintenance failed; retrying in %d seconds", INTERVAL_SECONDS)
