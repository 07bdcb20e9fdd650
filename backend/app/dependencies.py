"""FastAPI dependencies that every router can use."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from app.config import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_engine(connection: HTTPConnection) -> AsyncEngine:
    engine: AsyncEngine = connection.app.state.engine
    return engine


async def get_client_address(connection: HTTPConnection) -> str:
    """Return the peer address; uvicorn replaces it when a trusted proxy forwards the request."""
    return connection.client.host if connection.client else "unknown"


SettingsDependency = Annotated[Settings, Depends(get_settings)]
EngineDependency = Annotated[AsyncEngine, Depends(get_engine)]
ClientAddressDependency = Annotated[str, Depends(get_client_address)]


async def open_session(engine: EngineDependency) -> AsyncIterator[AsyncSession]:
    """Yield a session with one transaction, committed before the response is sent."""
    async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
        yield session


SessionDependency = Annotated[AsyncSession, Depends(open_session, scope="function")]
