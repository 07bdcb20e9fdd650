from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from app.dependencies import (
    AccountSessionDependency,
    BearerTokenDependency,
    ClientAddressDependency,
    EngineDependency,
    SessionDependency,
    SettingsDependency,
)
from app.schemas.auth import CodeRequest, CodeVerification, SessionResponse
from app.services.account_sessions import revoke_session
from app.services.accounts import remove_account
from app.services.share_files import delete_version_directories
from app.services.sign_in import request_code, verify_code

router = APIRouter(tags=["auth"])


@router.post("/auth/request", status_code=HTTPStatus.NO_CONTENT)
async def request_sign_in_code(
    body: CodeRequest,
    engine: EngineDependency,
    settings: SettingsDependency,
    client_address: ClientAddressDependency,
) -> None:
    """Email a 6-digit code. Errors: `invalid_email`, `rate_limited`, `mail_unavailable`."""
    await request_code(engine, settings, body.email, client_address)


@router.post("/auth/verify")
async def verify_sign_in_code(
    body: CodeVerification,
    engine: EngineDependency,
    settings: SettingsDependency,
    client_address: ClientAddressDependency,
) -> SessionResponse:
    """Return a session token. Errors: `invalid_email`, `invalid_code`, `rate_limited`."""
    return await verify_code(engine, settings, body.email, body.code, client_address)


@router.delete("/auth/session", status_code=HTTPStatus.NO_CONTENT)
async def delete_session(
    token: BearerTokenDependency, session: SessionDependency, settings: SettingsDependency
) -> None:
    """End the session of the bearer token, which is its `token` or its `revocationToken`."""
    await revoke_session(session, settings, token)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    account_session: AccountSessionDependency,
    session: SessionDependency,
    settings: SettingsDependency,
    background_tasks: BackgroundTasks,
) -> None:
    """Delete the account, with all its sessions and shares."""
    versions = await remove_account(session, account_session.account_id)
    background_tasks.add_task(delete_version_directories, settings, versions)
