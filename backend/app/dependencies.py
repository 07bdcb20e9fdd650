"""FastAPI dependencies that every router can use."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from app.config import Settings
from app.database import begin_session
from app.models import AccountSession
from app.services.account_sessions import UnauthorizedError, authenticate_token
from app.services.event_hub import EventHub

bearer_scheme = HTTPBearer(auto_error=False)


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_engine(connection: HTTPConnection) -> AsyncEngine:
    engine: AsyncEngine = connection.app.state.engine
    return engine


async def get_event_hub(connection: HTTPConnection) -> EventHub:
    event_hub: EventHub = connection.app.state.event_hub
    return event_hub


async def get_client_address(connection: HTTPConnection) -> str:
    """Return the peer address; uvicorn replaces it when a trusted proxy forwards the request."""
    return connection.client.host if connection.client else "unknown"


SettingsDependency = Annotated[Settings, Depends(get_settings)]
EngineDependency = Annotated[AsyncEngine, Depends(get_engine)]
EventHubDependency = Annotated[EventHub, Depends(get_event_hub)]
ClientAddressDependency = Annotated[str, Depends(get_client_address)]


async def open_session(engine: EngineDependency) -> AsyncIterator[AsyncSession]:
    """Yield a session with one transaction, committed before the response is sent."""
    async with begin_session(engine) as session:
        yield session


SessionDependency = Annotated[AsyncSession, Depends(open_session, scope="function")]


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError
    return credentials.credentials


BearerTokenDependency = Annotated[str, Depends(get_bearer_token)]


async def authenticate_request(
    token: BearerTokenDependency, engine: EngineDependency, settings: SettingsDependency
) -> AccountSession:
    """Check the bearer token in its own transaction, so that an upload holds no connection."""
    async with begin_session(engine) as session:
        return await authenticate_token(session, settings, token)


AccountSessionDependency = Annotated[AccountSession, Depends(authenticate_request)]
