"""Request body limits that apply while the body streams.

FastAPI's `max_body_size` answers in plain text, without the `code` that clients need.
"""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.errors import ApiError
from app.schemas.errors import ErrorCode

DEFAULT_MAX_BODY_BYTES = 64 * 1024
# The method and path prefix of the routes that call `limit_body` with a limit of their own.
UPLOAD_ROUTE_PREFIXES = ("PUT /shares/", "POST /media/")


def limit_body(scope: Scope, receive: Receive, max_bytes: int, code: ErrorCode) -> Receive:
    """Wrap `receive`, so that it raises a 413 error with `code` for a body over `max_bytes`."""
    declared_bytes = int(Headers(scope=scope).get("content-length", 0))
    received_bytes = 0

    def check_size(size_bytes: int) -> None:
        if size_bytes > max_bytes:
            raise ApiError(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE, code, f"Request body exceeds {max_bytes} bytes"
            )

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        check_size(declared_bytes)
        message = await receive()
        received_bytes += len(message.get("body", b""))
        check_size(received_bytes)
        return message

    return receive_within_limit


class BodyLimitMiddleware:
    """Limit JSON and form bodies, which FastAPI reads into memory before a route runs."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            request_line = f"{scope['method']} {scope['path']}"
            if not request_line.startswith(UPLOAD_ROUTE_PREFIXES):
                receive = limit_body(scope, receive, DEFAULT_MAX_BODY_BYTES, "request_too_large")
        await self.app(scope, receive, send)
