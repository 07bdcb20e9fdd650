"""Session tokens: JSON Web Tokens whose `jti` claim names a row, so that they can be revoked."""

from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

import jwt
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from app.config import Settings
from app.errors import ApiError
from app.models import AccountSession

SESSION_LIFETIME = timedelta(days=90)
JWT_ALGORITHM = "HS256"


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


async def create_session_token(session: AsyncSession, settings: Settings, account_id: UUID) -> str:
    account_session = AccountSession(
        account_id=account_id, expires_at=datetime.now(UTC) + SESSION_LIFETIME
    )
    session.add(account_session)
    await session.flush()
    claims = {"jti": str(account_session.id), "exp": account_session.expires_at}
    return jwt.encode(claims, load_signing_key(settings), JWT_ALGORITHM)


async def authenticate_token(
    session: AsyncSession, settings: Settings, session_token: str
) -> AccountSession:
    try:
        claims = jwt.decode(
            session_token,
            load_signing_key(settings),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["exp", "jti"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    account_session = await session.get(AccountSession, UUID(claims["jti"]))
    if account_session is None:
        raise UnauthorizedError
    return account_session


async def revoke_session(session: AsyncSession, account_session_id: UUID) -> None:
    await session.execute(delete(AccountSession).where(AccountSession.id == account_session_id))
