"""Session tokens: JSON Web Tokens whose `jti` claim names a row, so that they can be revoked."""

from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Any
from uuid import UUID

import jwt
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from app.config import Settings
from app.errors import ApiError
from app.models import AccountSession
from app.schemas.auth import SessionResponse

SESSION_LIFETIME = timedelta(days=90)
JWT_ALGORITHM = "HS256"
REVOCATION_SCOPE = "revocation"


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED,
            "unauthorized",
            "The session token is missing, invalid, expired or revoked",
            {"WWW-Authenticate": "Bearer"},
        )


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), JWT_ALGORITHM)


async def create_session_tokens(
    session: AsyncSession, settings: Settings, account_id: UUID
) -> SessionResponse:
    account_session = AccountSession(
        account_id=account_id, expires_at=datetime.now(UTC) + SESSION_LIFETIME
    )
    session.add(account_session)
    await session.flush()
    claims = {"jti": str(account_session.id), "exp": account_session.expires_at}
    key = load_signing_key(settings)
    return SessionResponse(
        token=jwt.encode(claims, key, JWT_ALGORITHM),
        revocation_token=jwt.encode({**claims, "scope": REVOCATION_SCOPE}, key, JWT_ALGORITHM),
    )


def decode_claims(settings: Settings, token: str) -> dict[str, Any]:
    try:
        return jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["exp", "jti"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error


async def authenticate_token(
    session: AsyncSession, settings: Settings, session_token: str
) -> AccountSession:
    claims = decode_claims(settings, session_token)
    account_session = await session.get(AccountSession, UUID(claims["jti"]))
    if account_session is None or claims.get("scope") == REVOCATION_SCOPE:
        raise UnauthorizedError
    return account_session


async def revoke_session(session: AsyncSession, settings: Settings, token: str) -> None:
    """`token` is the session token or its revocation token."""
    account_session_id = UUID(decode_claims(settings, token)["jti"])
    await session.execute(delete(AccountSession).where(AccountSession.id == account_session_id))
