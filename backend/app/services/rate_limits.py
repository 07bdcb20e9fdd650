"""Fixed-window rate limits, stored in PostgreSQL so that all API processes share them."""

import hashlib
import math
from datetime import UTC, datetime, timedelta
from http import HTTPStatus

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine

from app.errors import ApiError
from app.models import RateLimitCounter


def hash_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()


async def enforce_rate_limit(engine: AsyncEngine, key: str, limit: int, window: timedelta) -> None:
    """Count one request for `key`, and raise a 429 error when `window` holds more than `limit`.

    The count has its own transaction, so a request that fails later still counts.
    """
    now = datetime.now(UTC)
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(
            key_hash=hash_key(key),
            request_count=1,
            expires_at=now + window,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    async with engine.begin() as connection:
        request_count, expires_at = (await connection.execute(statement)).one()
    if request_count > limit:
        raise ApiError(
            HTTPStatus.TOO_MANY_REQUESTS,
            "rate_limited",
            f"More than {limit} requests in {window.total_seconds():.0f} seconds",
            {"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
        )


async def refund_rate_limit(engine: AsyncEngine, *keys: str) -> None:
    """Subtract the request that `enforce_rate_limit` counted for each of `keys`."""
    async with engine.begin() as connection:
        for key in keys:
            await connection.execute(
                update(RateLimitCounter)
                .where(RateLimitCounter.key_hash == hash_key(key))
                .where(RateLimitCounter.request_count > 0)
                .values(request_count=RateLimitCounter.request_count - 1)
            )
