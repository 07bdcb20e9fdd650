"""Reading, changing and removing existing shares."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.config import Settings
from app.models import Share
from app.schemas.events import LockedEvent, RemovedEvent
from app.schemas.manifest import Manifest
from app.schemas.shares import ShareList, ShareSummary, ShareUpdate
from app.services.event_hub import publish_event
from app.services.share_access import (
    ShareNotFoundError,
    compute_access_key,
    compute_presenter_key,
    generate_share_token,
    hash_passcode,
)
from app.services.share_files import schedule_deletion


def build_web_link(settings: Settings, token: str) -> str:
    return f"{settings.public_url}/v/{token}"


def summarize_share(settings: Settings, share: Share) -> ShareSummary:
    has_passcode = share.passcode_hash is not None
    return ShareSummary(
        file_id=f"f_{share.id.hex}",
        web_link=build_web_link(settings, share.token),
        project_id=share.project_id,
        title=share.title,
        page_count=share.page_count,
        size_bytes=share.size_bytes,
        updated_at=share.updated_at,
        has_passcode=has_passcode,
        access_key=compute_access_key(settings, share) if has_passcode else None,
        presenter_key=compute_presenter_key(settings, share),
    )


async def load_manifest_json(session: AsyncSession, share: Share) -> str:
    manifest_json = await session.scalar(select(Share.manifest_json).where(Share.id == share.id))
    if manifest_json is None:
        raise ShareNotFoundError
    return manifest_json


async def load_manifest(session: AsyncSession, share: Share) -> Manifest:
    return Manifest.model_validate_json(await load_manifest_json(session, share))


async def load_share_list(session: AsyncSession, settings: Settings, account_id: UUID) -> ShareList:
    shares = await session.scalars(
        select(Share).where(Share.account_id == account_id).order_by(Share.updated_at.desc())
    )
    summaries = [summarize_share(settings, share) for share in shares]
    return ShareList(
        shares=summaries,
        used_bytes=sum(summary.size_bytes for summary in summaries),
        quota_bytes=settings.quota_bytes,
    )


async def lock_share(session: AsyncSession, account_id: UUID, project_id: str) -> Share | None:
    shares = await session.scalars(
        select(Share)
        .where(Share.account_id == account_id, Share.project_id == project_id)
        .with_for_update()
    )
    return shares.one_or_none()


async def change_share_access(
    session: AsyncSession, account_id: UUID, project_id: str, update: ShareUpdate
) -> Share:
    passcode_hash = await hash_passcode(update.passcode) if update.passcode else None
    share = await lock_share(session, account_id, project_id)
    if share is None:
        raise ShareNotFoundError
    if update.reset_link:
        share.token = generate_share_token()
        await publish_event(session, share.id, RemovedEvent())
    if "passcode" in update.model_fields_set:
        share.passcode_hash = passcode_hash
    if passcode_hash is not None:
        await publish_event(session, share.id, LockedEvent())
    return share


async def remove_shares(
    session: AsyncSession, account_id: UUID, project_id: str | None = None
) -> list[str]:
    """Delete the share of `project_id`, or all the account's shares, and return their versions."""
    statement = delete(Share).where(Share.account_id == account_id)
    if project_id is not None:
        statement = statement.where(Share.project_id == project_id)
    rows = (await session.execute(statement.returning(Share.id, Share.version))).all()
    for share_id, version in rows:
        schedule_deletion(session, version)
        await publish_event(session, share_id, RemovedEvent())
    return [version for _share_id, version in rows]
