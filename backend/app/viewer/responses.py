from fastapi import Response
from fastapi.middleware.gzip import GZipMiddleware
from starlette.types import Receive, Scope, Send


class CompressedResponse(Response):
    """A text response with gzip encoding, which leaves more bandwidth to the first page image."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await GZipMiddleware(super().__call__, compresslevel=4)(scope, receive, send)
