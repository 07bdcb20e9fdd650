"""Who is connected to a share and who presents it, shared by all API processes."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Participant, Share
from app.schemas.events import AudienceChangedEvent, PageEvent, Presentation, PresentationEndedEvent
from app.services.event_hub import publish_event
from app.services.share_access import ShareNotFoundError

# The participants of a killed process disappear after this time.
LEASE_DURATION = timedelta(seconds=45)
# A presentation continues for this time after its connection closes without a `stop` command.
RECONNECT_TIMEOUT = timedelta(seconds=30)


async def add_participant(session: AsyncSession, share_id: UUID, participant_id: UUID) -> None:
    # FOR KEY SHARE delays a concurrent deletion of the share, but not other participants.
    share_query = select(Share.id).where(Share.id == share_id)
    if await session.scalar(share_query.with_for_update(read=True, key_share=True)) is None:
        raise ShareNotFoundError
    session.add(
        Participant(id=participant_id, share_id=share_id, expires_at=func.now() + LEASE_DURATION)
    )
    await publish_event(session, share_id, AudienceChangedEvent())


async def remove_participants(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    rows = await session.execute(
        delete(Participant)
        .where(condition)
        .returning(Participant.share_id, Participant.presented_page_index)
    )
    for share_id, presented_page_index in rows.all():
        if presented_page_index is None:
            await publish_event(session, share_id, AudienceChangedEvent())
        else:
            await publish_event(session, share_id, PresentationEndedEvent())


async def remove_participant(session: AsyncSession, participant_id: UUID) -> None:
    """Remove a viewer now, and a presenter after `RECONNECT_TIMEOUT`."""
    is_participant = Participant.id == participant_id
    await remove_participants(session, is_participant & Participant.presented_page_index.is_(None))
    await session.execute(
        update(Participant).where(is_participant).values(expires_at=func.now() + RECONNECT_TIMEOUT)
    )


async def remove_expired_participants(session: AsyncSession) -> None:
    await remove_participants(session, Participant.expires_at <= func.now())


async def extend_leases(session: AsyncSession, participant_ids: list[UUID]) -> None:
    # Waiting for a row could deadlock with the deletion of its share. The next run extends it.
    unlocked_ids = (
        select(Participant.id)
        .where(Participant.id.in_(participant_ids))
        .with_for_update(skip_locked=True)
    )
    await session.execute(
        update(Participant)
        .where(Participant.id.in_(unlocked_ids))
        .values(expires_at=func.now() + LEASE_DURATION)
    )


async def count_viewers(session: AsyncSession, share_id: UUID, presenter_id: UUID) -> int:
    counts = await session.scalars(
        select(func.count()).where(Participant.share_id == share_id, Participant.id != presenter_id)
    )
    return counts.one()


async def find_presentation(session: AsyncSession, share_id: UUID) -> Presentation | None:
    page_index = await session.scalar(
        select(Participant.presented_page_index).where(
            Participant.share_id == share_id, Participant.presented_page_index.is_not(None)
        )
    )
    return None if page_index is None else Presentation(page_index=page_index)


async def start_presentation(
    session: AsyncSession, share_id: UUID, participant_id: UUID, page_index: int
) -> None:
    """Make `participant_id` the presenter, replacing any other, such as a dropped connection."""
    # FOR NO KEY UPDATE serializes concurrent presenters.
    await session.execute(
        select(Share.id).where(Share.id == share_id).with_for_update(key_share=True)
    )
    await session.execute(
        delete(Participant).where(
            Participant.share_id == share_id,
            Participant.id != participant_id,
            Participant.presented_page_index.is_not(None),
        )
    )
    await session.execute(
        update(Participant)
        .where(Participant.id == participant_id)
        .values(presented_page_index=page_index)
    )
    await publish_event(session, share_id, PageEvent(page_index=page_index))
    await publish_event(session, share_id, AudienceChangedEvent())


async def update_presentation(
    session: AsyncSession, participant_id: UUID, page_index: int | None
) -> bool:
    """Turn to `page_index`, or end for None. Return False if the participant is not presenting."""
    share_id = await session.scalar(
        update(Participant)
        .where(Participant.id == participant_id, Participant.presented_page_index.is_not(None))
        .values(presented_page_index=page_index)
        .returning(Participant.share_id)
    )
    if share_id is None:
        return False
    event = PresentationEndedEvent() if page_index is None else PageEvent(page_index=page_index)
    await publish_event(session, share_id, event)
    return True
