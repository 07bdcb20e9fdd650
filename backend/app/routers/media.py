import asyncio
import os
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager
from pathlib import Path
from typing import BinaryIO

from fastapi import APIRouter, FastAPI, Request
from fastapi.responses import StreamingResponse

from app.body_limit import limit_body
from app.dependencies import ClientAddressDependency, EngineDependency
from app.jobs.settings import RemovalSettings
from app.schemas.media import IMAGE_REQUEST_BODY, CutoutOutput
from app.services.background_removal import RemovalQueue
from app.services.uploads.errors import InvalidUploadError, UploadTimeoutError
from app.services.uploads.multipart import receive_form

MAX_UPLOAD_BYTES = 25 * 1024**2
RESPONSE_CHUNK_BYTES = 1024**2


@asynccontextmanager
async def manage_removal_queue(app: FastAPI) -> AsyncIterator[None]:
    app.state.removal_queue = RemovalQueue(
        RemovalSettings(
            database_url=app.state.settings.database_url,
            storage_directory=app.state.settings.storage_directory,
        )
    )
    sweep_task = asyncio.create_task(app.state.removal_queue.sweep_spool_periodically())
    yield
    sweep_task.cancel()


router = APIRouter(tags=["media"], lifespan=manage_removal_queue)


async def save_image_part(request: Request, path: Path, timeout_seconds: float) -> None:
    receive = limit_body(request.scope, request.receive, MAX_UPLOAD_BYTES, "image_too_large")
    body = Request(request.scope, receive).stream()
    content_type = request.headers.get("content-type", "")
    try:
        async with asyncio.timeout(timeout_seconds):
            form = await receive_form(content_type, body, path.parent, {"image": 1})
    except TimeoutError as error:
        raise UploadTimeoutError(f"The upload took over {timeout_seconds:g} seconds") from error
    if "image" not in form:
        raise InvalidUploadError("invalid_request", "The part 'image' is missing")
    form["image"][0].rename(path)


def read_chunks(file: BinaryIO) -> Iterator[bytes]:
    with file:
        while chunk := file.read(RESPONSE_CHUNK_BYTES):
            yield chunk


# An `UploadFile` parameter would make FastAPI read the whole body before the route can refuse it.
@router.post(
    "/media/remove-background",
    response_class=StreamingResponse,
    responses={200: {"content": {"image/png": {}}}},
    openapi_extra={"requestBody": IMAGE_REQUEST_BODY},
)
async def remove_background(
    request: Request,
    engine: EngineDependency,
    client_address: ClientAddressDependency,
    output: CutoutOutput = "full",
) -> StreamingResponse:
    """Return the subject of `image` as a transparent sRGB PNG of the upright input's size.

    A fully opaque pixel has the input's color. With `output=edges`, the colors of the opaque
    interior are omitted, so that a client that has the input downloads much less.
    """
    queue: RemovalQueue = request.app.state.removal_queue
    await queue.admit_request(engine, client_address)
    with queue.spool.create_job() as job:
        timeout_seconds = queue.settings.removal_upload_timeout_seconds
        await save_image_part(request, job.upload_path, timeout_seconds)
        result_file = await queue.run_job(job, output, request.is_disconnected)
    # The job's files are deleted by now; the open result stays readable until it is closed.
    headers = {"Content-Length": str(os.fstat(result_file.fileno()).st_size)}
    return StreamingResponse(read_chunks(result_file), media_type="image/png", headers=headers)
