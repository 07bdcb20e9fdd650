"""The files of shares, stored as `<storage_directory>/shares/<version>/`.

From before a directory is created until after it is deleted, either a `Share` or an
`UnreferencedVersion` row names it. Cleanup deletes only what the latter names, so a server that
is started with the wrong database deletes nothing.
"""

import asyncio
import os
import re
import shutil
from collections.abc import Iterable
from contextlib import suppress
from datetime import timedelta
from http import HTTPStatus
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.config import Settings
from app.errors import ApiError
from app.models import Share, UnreferencedVersion

BOOK_FILE_NAME = "book.lambook"
RESERVED_FILE_NAME_CHARACTERS = re.compile(r'[\x00-\x1f<>:"/\\|?*]')
# Lets a request that has just read the share's previous version open that version's file.
DELETION_DELAY = timedelta(seconds=30)


def get_version_directory(settings: Settings, version: str) -> Path:
    return settings.storage_directory / "shares" / version


def get_page_file_name(page_index: int) -> str:
    return f"page-{page_index}.jpg"


def find_page_path(settings: Settings, share: Share, index: int, version: str | None) -> Path:
    """Raise a 404 error when `index` is out of range, or `version` has been replaced."""
    if not 0 <= index < share.page_count or version not in (None, share.version):
        raise ApiError(
            HTTPStatus.NOT_FOUND, "page_not_found", f"No page for {index=} and {version=}"
        )
    return get_version_directory(settings, share.version) / get_page_file_name(index)


def build_download_name(title: str) -> str:
    stem = RESERVED_FILE_NAME_CHARACTERS.sub("_", title).strip(". ")
    return f"{stem or 'Book'}.lambook"


def sync_directory(directory: Path) -> None:
    """Flush `directory` and its files, so that a committed share survives a power loss."""
    for path in (*directory.iterdir(), directory, directory.parent):
        descriptor = os.open(path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


def delete_version_directories(settings: Settings, versions: Iterable[str]) -> None:
    for version in versions:
        with suppress(FileNotFoundError):
            shutil.rmtree(get_version_directory(settings, version))


def schedule_deletion(
    session: AsyncSession,
    version: str,
    delay: timedelta = DELETION_DELAY,
    account_id: UUID | None = None,
) -> None:
    session.add(
        UnreferencedVersion(version=version, account_id=account_id, expires_at=func.now() + delay)
    )


async def expire_uploads(session: AsyncSession, account_id: UUID) -> None:
    """Make the next cleanup delete the account's unfinished uploads."""
    await session.execute(
        update(UnreferencedVersion)
        .where(UnreferencedVersion.account_id == account_id)
        .values(expires_at=func.now())
    )


async def cancel_deletion(session: AsyncSession, version: str) -> bool:
    """Return False when cleanup has already deleted `version`."""
    cancelled_version = await session.scalar(
        delete(UnreferencedVersion)
        .where(UnreferencedVersion.version == version)
        .returning(UnreferencedVersion.version)
    )
    return cancelled_version is not None


async def delete_expired_versions(session: AsyncSession, settings: Settings) -> None:
    versions = await session.scalars(
        delete(UnreferencedVersion)
        .where(UnreferencedVersion.expires_at <= func.now())
        .returning(UnreferencedVersion.version)
    )
    await asyncio.to_thread(delete_version_directories, settings, versions.all())
