"""The routes with which an account manages its shares."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Path, Request

from app.body_limit import limit_body
from app.database import begin_session
from app.dependencies import (
    AccountSessionDependency,
    EngineDependency,
    SessionDependency,
    SettingsDependency,
)
from app.schemas.manifest import MAX_PAGE_COUNT
from app.schemas.shares import ShareLink, ShareList, ShareSummary, ShareUpdate
from app.services.share_files import delete_version_directories
from app.services.shares import change_share_access, load_share_list, remove_shares, summarize_share
from app.services.uploads.publishing import get_available_bytes, publish_upload

MAX_UPLOAD_BYTES = 200 * 1024**2
# Boundaries and part headers are in the request body, but do not count against the quota.
MULTIPART_OVERHEAD_BYTES = 128 * 1024

# The route parses its body itself, after authentication, so FastAPI cannot derive this schema.
FILE_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_SCHEMA = {
    "type": "object",
    "required": ["book", "pages"],
    "properties": {
        "book": {**FILE_SCHEMA, "description": "The .lambook file"},
        "pages": {
            "type": "array",
            "items": FILE_SCHEMA,
            "maxItems": MAX_PAGE_COUNT,
            "description": "One JPEG image for each page of the book, in order",
        },
        "annotations": {"type": "string", "description": "JSON: { pages: PageAnnotations[] }"},
    },
}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}

ProjectId = Annotated[str, Path(pattern=r"^[A-Za-z0-9_-]{1,64}$")]

router = APIRouter(tags=["shares"])


@router.get("/shares")
async def list_shares(
    account_session: AccountSessionDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> ShareList:
    """List the account's shares, most recently uploaded first."""
    return await load_share_list(session, settings, account_session.account_id)


@router.put("/shares/{project_id}", openapi_extra={"requestBody": UPLOAD_BODY})
async def upload_share(
    project_id: ProjectId,
    request: Request,
    account_session: AccountSessionDependency,
    engine: EngineDependency,
    settings: SettingsDependency,
) -> ShareLink:
    """Create a share, or replace its files and keep its link and passcode.

    Errors: `upload_too_large`, `quota_exceeded`, `invalid_book`, `invalid_page`,
    `invalid_annotations`, `upload_timeout`, `rate_limited`, `storage_full`.
    """
    account_id = account_session.account_id
    async with begin_session(engine) as session:
        available_bytes = await get_available_bytes(session, settings, account_id, project_id)
    quota_limit = available_bytes + MULTIPART_OVERHEAD_BYTES
    receive = limit_body(request.scope, request.receive, quota_limit, "quota_exceeded")
    receive = limit_body(request.scope, receive, MAX_UPLOAD_BYTES, "upload_too_large")
    body = Request(request.scope, receive).stream()
    content_type = request.headers.get("content-type", "")
    share = await publish_upload(engine, settings, account_id, project_id, content_type, body)
    summary = summarize_share(settings, share)
    return ShareLink(file_id=summary.file_id, web_link=summary.web_link)


@router.patch("/shares/{project_id}")
async def update_share(
    project_id: ProjectId,
    body: ShareUpdate,
    account_session: AccountSessionDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> ShareSummary:
    """Set or remove the passcode, or replace the link. Errors: `share_not_found`."""
    share = await change_share_access(session, account_session.account_id, project_id, body)
    return summarize_share(settings, share)


@router.delete("/shares/{project_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_share(
    project_id: ProjectId,
    account_session: AccountSessionDependency,
    session: SessionDependency,
    settings: SettingsDependency,
    background_tasks: BackgroundTasks,
) -> None:
    """Stop sharing. It also succeeds when the project is not shared, so a retry is safe."""
    versions = await remove_shares(session, account_session.account_id, project_id)
    background_tasks.add_task(delete_version_directories, settings, versions)
