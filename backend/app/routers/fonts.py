from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Response
from fastapi.responses import FileResponse

from app.dependencies import SettingsDependency
from app.services.fonts import FontVariant, compute_etag, find_font_path

CACHE_MAX_AGE_SECONDS = 7 * 24 * 60 * 60

router = APIRouter(tags=["fonts"])


@router.get(
    "/fonts/{family}/{variant}",
    response_class=FileResponse,
    responses={200: {"content": {"font/ttf": {}}}, 304: {"description": "The ETag matches"}},
)
def get_font(
    family: str,
    variant: FontVariant,
    settings: SettingsDependency,
    if_none_match: Annotated[str, Header()] = "",
) -> Response:
    """Return a TrueType file. `family` is the name in the font catalog, such as `Open Sans`."""
    font_path = find_font_path(settings.fonts_directory, family, variant)
    etag = compute_etag(font_path, font_path.stat().st_mtime_ns)
    headers = {"ETag": etag, "Cache-Control": f"public, max-age={CACHE_MAX_AGE_SECONDS}"}
    if etag in if_none_match:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return FileResponse(font_path, media_type="font/ttf", headers=headers)
