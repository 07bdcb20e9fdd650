"""A reader's access to a share: the token of its link and, with a passcode, an access key."""

import asyncio
import hmac
import re
import secrets
import unicodedata
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from http import HTTPStatus

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from app.config import Settings
from app.database import begin_session
from app.errors import ApiError
from app.models import Share
from app.services.keyed_hashes import compute_keyed_hash
from app.services.rate_limits import enforce_rate_limit, refund_rate_limit

TOKEN_BYTES = 16
TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]+")
RATE_LIMIT_WINDOW = timedelta(minutes=15)
# An attempt counts until it succeeds, so the limit allows a class of 40 concurrent readers.
MAX_FAILED_ATTEMPTS_PER_ADDRESS = 60
MAX_FAILED_ATTEMPTS_PER_SHARE = 300

# Argon2id with 19 MiB per hash. The executor bounds the memory of concurrent attempts.
passcode_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
hashing_executor = ThreadPoolExecutor(max_workers=2)


class ShareNotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "share_not_found", "The share does not exist")


class PasscodeRequiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.FORBIDDEN, "passcode_required", "key is missing or no longer valid"
        )


def generate_share_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTES)


def normalize_passcode(passcode: str) -> str:
    """Make `passcode` independent of the keyboard that typed it."""
    return unicodedata.normalize("NFKC", passcode).strip()


async def hash_passcode(passcode: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(
        hashing_executor, passcode_hasher.hash, normalize_passcode(passcode)
    )


async def verify_passcode(passcode_hash: str, passcode: str) -> None:
    try:
        await asyncio.get_running_loop().run_in_executor(
            hashing_executor, passcode_hasher.verify, passcode_hash, normalize_passcode(passcode)
        )
    except VerifyMismatchError as error:
        raise ApiError(HTTPStatus.FORBIDDEN, "invalid_passcode", "passcode is incorrect") from error


def compute_access_key(settings: Settings, share: Share) -> str:
    """Derive the key from the token and the passcode hash, so a change to either revokes it."""
    return compute_keyed_hash(settings, "access-key", share.token, share.passcode_hash or "")


def compute_presenter_key(settings: Settings, share: Share) -> str:
    return compute_keyed_hash(settings, "presenter-key", share.token)


def is_key_equal(key: str | None, expected_key: str) -> bool:
    return key is not None and hmac.compare_digest(key.encode(), expected_key.encode())


def has_access(settings: Settings, share: Share, key: str | None) -> bool:
    return share.passcode_hash is None or is_key_equal(key, compute_access_key(settings, share))


async def find_share(session: AsyncSession, token: str) -> Share:
    """Return the share of `token` without checking its passcode."""
    if not TOKEN_PATTERN.fullmatch(token):
        raise ShareNotFoundError
    share = await session.scalar(select(Share).where(Share.token == token))
    if share is None:
        raise ShareNotFoundError
    return share


async def resolve_share(
    session: AsyncSession, settings: Settings, token: str, key: str | None
) -> Share:
    """Return the share of `token`, provided that it has no passcode or `key` is valid."""
    share = await find_share(session, token)
    if not has_access(settings, share, key):
        raise PasscodeRequiredError
    return share


async def unlock_share(
    engine: AsyncEngine, settings: Settings, token: str, passcode: str, client_address: str
) -> str:
    """Exchange `passcode` for an access key."""
    async with begin_session(engine) as session:
        share = await find_share(session, token)
    if share.passcode_hash is not None:
        # The keys include passcode_hash, so that a passcode change resets both limits.
        address_key = f"unlock-address:{token}:{share.passcode_hash}:{client_address}"
        share_key = f"unlock-share:{token}:{share.passcode_hash}"
        await enforce_rate_limit(
            engine, address_key, MAX_FAILED_ATTEMPTS_PER_ADDRESS, RATE_LIMIT_WINDOW
        )
        await enforce_rate_limit(
            engine, share_key, MAX_FAILED_ATTEMPTS_PER_SHARE, RATE_LIMIT_WINDOW
        )
        await verify_passcode(share.passcode_hash, passcode)
        await refund_rate_limit(engine, address_key, share_key)
    return compute_access_key(settings, share)
