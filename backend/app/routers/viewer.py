"""The web viewer: its pages, static files and thumbnails."""

import asyncio
from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlsplit

from fastapi import APIRouter, Cookie, Form, HTTPException, Request, Response
from fastapi.datastructures import URL
from fastapi.responses import RedirectResponse

from app.database import begin_session
from app.dependencies import ClientAddressDependency, EngineDependency, SettingsDependency
from app.errors import SERVICE_ERRORS, convert_to_api_error
from app.routers.share_content import ReadableShare, get_image_headers
from app.services.share_access import PasscodeRequiredError, find_share, has_access, unlock_share
from app.services.share_files import find_page_path
from app.services.shares import build_web_link, load_manifest
from app.viewer.assets import ASSETS, ASSETS_DIGEST, get_media_type
from app.viewer.rendering import PAGE_HEADERS, render_book, render_error
from app.viewer.responses import CompressedResponse
from app.viewer.thumbnails import create_thumbnail

ACCESS_KEY_COOKIE = "access_key"


router = APIRouter(tags=["viewer"], include_in_schema=False)


def redirect_to_viewer(token: str, url: URL) -> RedirectResponse:
    """Redirect to the query of `url`. The location is relative, as a proxy may change the host."""
    location = URL(path=f"./{token}", query=url.query)
    return RedirectResponse(location, HTTPStatus.SEE_OTHER, PAGE_HEADERS)


@router.get("/v/{token}")
async def get_viewer(
    token: str,
    request: Request,
    engine: EngineDependency,
    settings: SettingsDependency,
    page: str = "",
    embed: str = "",
    key: str | None = None,
    cookie_key: Annotated[str | None, Cookie(alias=ACCESS_KEY_COOKIE)] = None,
) -> Response:
    # Where the cookie works, the key leaves the address, so a copied link still needs the passcode.
    if key is not None and key == cookie_key:
        return redirect_to_viewer(token, request.url.remove_query_params("key"))
    try:
        async with begin_session(engine) as session:
            share = await find_share(session, token)
            access_key = key if has_access(settings, share, key) else cookie_key
            if not has_access(settings, share, access_key):
                raise PasscodeRequiredError
            manifest = await load_manifest(session, share)
    except SERVICE_ERRORS as error:
        return render_error(convert_to_api_error(error))
    return render_book(
        manifest,
        token=token,
        web_link=build_web_link(settings, token),
        access_key=access_key,
        page=page,
        is_embedded=embed == "1",
    )


@router.post("/v/{token}")
async def unlock_viewer(
    token: str,
    request: Request,
    engine: EngineDependency,
    settings: SettingsDependency,
    client_address: ClientAddressDependency,
    passcode: Annotated[str, Form()] = "",
) -> Response:
    """Send the key in the address as well as in a cookie, which an embedded viewer cannot keep."""
    try:
        access_key = await unlock_share(engine, settings, token, passcode, client_address)
    except SERVICE_ERRORS as error:
        return render_error(convert_to_api_error(error))
    web_link = urlsplit(build_web_link(settings, token))
    response = redirect_to_viewer(token, request.url.include_query_params(key=access_key))
    response.set_cookie(
        ACCESS_KEY_COOKIE,
        access_key,
        path=web_link.path,
        secure=web_link.scheme == "https",
        httponly=True,
    )
    return response


@router.get("/shares/{token}/thumbnails/{index}")
async def get_thumbnail(
    index: int, share: ReadableShare, settings: SettingsDependency, version: str | None = None
) -> Response:
    """Return a small copy of a page, under the page's access and caching rules."""
    page_path = find_page_path(settings, share, index, version)
    thumbnail = await asyncio.to_thread(create_thumbnail, page_path)
    return Response(thumbnail, media_type="image/jpeg", headers=get_image_headers(version))


@router.get("/viewer/{digest}/{name}")
async def get_viewer_asset(digest: str, name: str) -> Response:
    if name not in ASSETS:
        raise HTTPException(HTTPStatus.NOT_FOUND)
    # During a deployment, a process can get a request for the digest of another release.
    cache_control = "public, max-age=31536000, immutable" if digest == ASSETS_DIGEST else "no-store"
    headers = {"Cache-Control": cache_control, "X-Content-Type-Options": "nosniff"}
    return CompressedResponse(ASSETS[name], media_type=get_media_type(name), headers=headers)
