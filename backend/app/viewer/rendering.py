"""Renders the viewer's HTML pages. Their URLs are relative, so they work under a path prefix."""

import secrets
from http import HTTPStatus
from urllib.parse import quote, urlencode, urljoin

from fastapi import Response
from jinja2 import Environment, PackageLoader, StrictUndefined

from app.errors import ApiError
from app.schemas.manifest import Manifest
from app.viewer.assets import ASSETS_DIGEST, MODULE_NAMES
from app.viewer.responses import CompressedResponse

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}
# There is no frame-ancestors directive, because any site may embed a book.
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self' 'nonce-{nonce}'; img-src 'self'; "
    "font-src 'self'; connect-src 'self'; form-action 'self'; base-uri 'none'"
)
PASSCODE_ERROR_CODES = {"passcode_required", "invalid_passcode", "rate_limited"}

environment = Environment(
    loader=PackageLoader("app.viewer"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.globals.update(assets_path=f"../viewer/{ASSETS_DIGEST}", module_names=MODULE_NAMES)


def render_template(name: str, status: HTTPStatus, **context: object) -> Response:
    nonce = secrets.token_urlsafe(16)
    html = environment.get_template(name).render(nonce=nonce, **context)
    policy = CONTENT_SECURITY_POLICY.format(nonce=nonce)
    headers = {**PAGE_HEADERS, "Content-Security-Policy": policy}
    return CompressedResponse(html, status, headers, "text/html")


def parse_page_index(page: str, page_count: int) -> int:
    """Return the nearest page, because a link outlives the pages that a re-share removes."""
    try:
        return min(max(int(page), 0), page_count - 1)
    except ValueError:
        return 0


def render_book(
    manifest: Manifest,
    *,
    token: str,
    web_link: str,
    access_key: str | None,
    page: str,
    is_embedded: bool,
) -> Response:
    key_parameter = {"key": access_key} if access_key else {}
    return render_template(
        "book.html",
        HTTPStatus.OK,
        manifest=manifest.model_dump(mode="json", by_alias=True),
        share_path=f"../shares/{token}",
        image_query=urlencode({"version": manifest.version, **key_parameter}),
        web_link=web_link,
        app_link=f"snipfold://import?url={quote(web_link, safe='')}",
        cover_url=urljoin(web_link, f"../shares/{token}/pages/0"),
        access_key=access_key or "",
        page_index=parse_page_index(page, len(manifest.pages)),
        is_embedded=is_embedded,
    )


def render_error(error: ApiError) -> Response:
    """Render a page that holds nothing about the book."""
    name = "passcode.html" if error.code in PASSCODE_ERROR_CODES else "unavailable.html"
    response = render_template(name, error.status, error_code=error.code)
    response.headers.update(error.headers or {})
    return response
