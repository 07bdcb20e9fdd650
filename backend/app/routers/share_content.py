"""The routes with which anyone who has a link reads the share."""

from typing import Annotated

from fastapi import APIRouter, Depends, Response
from fastapi.responses import FileResponse

from app.dependencies import (
    ClientAddressDependency,
    EngineDependency,
    SessionDependency,
    SettingsDependency,
)
from app.models import Share
from app.schemas.manifest import Manifest
from app.schemas.shares import UnlockRequest, UnlockResponse
from app.services.share_access import resolve_share, unlock_share
from app.services.share_files import (
    BOOK_FILE_NAME,
    build_download_name,
    find_page_path,
    get_version_directory,
)
from app.services.shares import load_manifest_json

COMMON_HEADERS = {"X-Content-Type-Options": "nosniff", "X-Robots-Tag": "noindex"}
UNCACHED_HEADERS = {**COMMON_HEADERS, "Cache-Control": "no-store"}
VERSIONED_HEADERS = {**COMMON_HEADERS, "Cache-Control": "private, max-age=86400, immutable"}

router = APIRouter(tags=["share content"])


def get_image_headers(version: str | None) -> dict[str, str]:
    return VERSIONED_HEADERS if version else UNCACHED_HEADERS


async def get_readable_share(
    token: str, session: SessionDependency, settings: SettingsDependency, key: str | None = None
) -> Share:
    return await resolve_share(session, settings, token, key)


ReadableShare = Annotated[Share, Depends(get_readable_share)]


@router.post("/shares/{token}/unlock")
async def create_access_key(
    token: str,
    body: UnlockRequest,
    engine: EngineDependency,
    settings: SettingsDependency,
    client_address: ClientAddressDependency,
) -> UnlockResponse:
    """Exchange the passcode for the `key` parameter of the share's other routes.

    Errors: `invalid_passcode`, `rate_limited`, `share_not_found`.
    """
    access_key = await unlock_share(engine, settings, token, body.passcode, client_address)
    return UnlockResponse(access_key=access_key)


@router.get("/shares/{token}/manifest", response_model=Manifest)
async def get_manifest(share: ReadableShare, session: SessionDependency) -> Response:
    """Describe the current version. Errors: `share_not_found`, `passcode_required`."""
    manifest_json = await load_manifest_json(session, share)
    return Response(manifest_json, media_type="application/json", headers=UNCACHED_HEADERS)


@router.get(
    "/shares/{token}/pages/{index}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def get_page(
    index: int, share: ReadableShare, settings: SettingsDependency, version: str | None = None
) -> FileResponse:
    """Return a page image. With `version`, it is cacheable, and never from another version.

    Errors: `share_not_found`, `passcode_required`, `page_not_found`.
    """
    page_path = find_page_path(settings, share, index, version)
    return FileResponse(page_path, media_type="image/jpeg", headers=get_image_headers(version))


@router.get(
    "/shares/{token}/book",
    response_class=FileResponse,
    responses={200: {"content": {"application/octet-stream": {}}}},
)
async def get_book(share: ReadableShare, settings: SettingsDependency) -> FileResponse:
    """Return the `.lambook` file. Errors: `share_not_found`, `passcode_required`."""
    return FileResponse(
        get_version_directory(settings, share.version) / BOOK_FILE_NAME,
        media_type="application/octet-stream",
        filename=build_download_name(share.title),
        headers=UNCACHED_HEADERS,
    )
