from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

POOL_SIZE = 10
# libpq parameters that turn an unreachable database into an error within about 30 seconds.
CONNECTION_PARAMETERS = {
    "connect_timeout": 5,
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        database_url,
        connect_args=CONNECTION_PARAMETERS,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
    )


@asynccontextmanager
async def begin_session(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Yield a session with one transaction, which commits unless the block raises."""
    async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
        yield session
