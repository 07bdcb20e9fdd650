"""Stores an upload as a new version, then switches the share to it in one transaction."""

import asyncio
import secrets
from collections.abc import AsyncIterator
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from pathlib import Path
from uuid import UUID

import aiofiles.os
from sqlalchemy import func, select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from app.config import Settings
from app.database import begin_session
from app.errors import ApiError
from app.models import Share
from app.schemas.events import UpdatedEvent
from app.schemas.manifest import MAX_PAGE_COUNT, Manifest
from app.services import share_files
from app.services.accounts import lock_account
from app.services.event_hub import publish_event
from app.services.rate_limits import enforce_rate_limit
from app.services.share_access import generate_share_token
from app.services.shares import lock_share
from app.services.uploads.errors import UploadTimeoutError
from app.services.uploads.multipart import receive_form
from app.services.uploads.validation import validate_upload

MAX_UPLOAD_DURATION = timedelta(hours=2)
MAX_UPLOADS_PER_HOUR = 120
MAX_PART_COUNTS = {"book": 1, "pages": MAX_PAGE_COUNT, "annotations": 1}


class UploadExpiredError(UploadTimeoutError):
    """Cleanup deleted the version directory before the upload finished."""

    def __init__(self) -> None:
        super().__init__(f"The upload exceeded {MAX_UPLOAD_DURATION.total_seconds():.0f} seconds")


async def get_available_bytes(
    session: AsyncSession, settings: Settings, account_id: UUID, project_id: str
) -> int:
    """Return the quota that is left for `project_id`, whose current version would be replaced."""
    used_bytes = await session.scalar(
        select(func.sum(Share.size_bytes)).where(
            Share.account_id == account_id, Share.project_id != project_id
        )
    )
    return max(0, settings.quota_bytes - int(used_bytes or 0))


async def publish_upload(
    engine: AsyncEngine,
    settings: Settings,
    account_id: UUID,
    project_id: str,
    content_type: str,
    body: AsyncIterator[bytes],
) -> Share:
    """Create or replace a share. No database connection is held while `body` streams."""
    await enforce_rate_limit(
        engine, f"upload:{account_id}", MAX_UPLOADS_PER_HOUR, timedelta(hours=1)
    )
    version = secrets.token_hex(12)
    async with begin_session(engine) as session:
        await lock_account(session, account_id)
        share_files.schedule_deletion(session, version, MAX_UPLOAD_DURATION, account_id)

    directory = share_files.get_version_directory(settings, version)
    try:
        await aiofiles.os.makedirs(directory)
        form = await receive_form(content_type, body, directory, MAX_PART_COUNTS)
        manifest = await asyncio.to_thread(validate_upload, form, version)
        file_bytes = await asyncio.to_thread(store_files, form, directory)
        async with begin_session(engine) as session:
            return await switch_version(
                session, settings, account_id, project_id, manifest, file_bytes
            )
    except FileNotFoundError as error:
        raise UploadExpiredError from error
    except DBAPIError:
        # The commit may have succeeded. If it did not, the scheduled deletion still stands.
        raise
    except Exception:
        await asyncio.to_thread(share_files.delete_version_directories, settings, [version])
        raise


def store_files(form: dict[str, list[Path]], directory: Path) -> int:
    """Give the validated parts their final names, and return their total size."""
    form["book"][0].rename(directory / share_files.BOOK_FILE_NAME)
    for page_index, page_path in enumerate(form["pages"]):
        page_path.rename(directory / share_files.get_page_file_name(page_index))
    if "annotations" in form:
        form["annotations"][0].unlink()
    share_files.sync_directory(directory)
    return sum(path.stat().st_size for path in directory.iterdir())


async def switch_version(
    session: AsyncSession,
    settings: Settings,
    account_id: UUID,
    project_id: str,
    manifest: Manifest,
    file_bytes: int,
) -> Share:
    manifest_json = manifest.model_dump_json(by_alias=True)
    size_bytes = file_bytes + len(manifest_json.encode())
    await lock_account(session, account_id)
    available_bytes = await get_available_bytes(session, settings, account_id, project_id)
    if size_bytes > available_bytes:
        raise ApiError(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "quota_exceeded",
            f"The share needs {size_bytes} bytes; {available_bytes} bytes of the quota are left",
        )
    if not await share_files.cancel_deletion(session, manifest.version):
        raise UploadExpiredError

    share = await lock_share(session, account_id, project_id)
    if share is None:
        share = Share(account_id=account_id, project_id=project_id, token=generate_share_token())
        session.add(share)
    else:
        share_files.schedule_deletion(session, share.version)
        await publish_event(session, share.id, UpdatedEvent(version=manifest.version))
    share.version = manifest.version
    share.title = manifest.title
    share.page_count = len(manifest.pages)
    share.size_bytes = size_bytes
    share.manifest_json = manifest_json
    share.updated_at = datetime.now(UTC)
    return share
