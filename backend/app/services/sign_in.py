"""Sign-in with a code that is sent by email."""

import hmac
import secrets
import unicodedata
from datetime import UTC, datetime, timedelta
from http import HTTPStatus

from email_validator import EmailNotValidError, validate_email
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from app.config import Settings
from app.database import begin_session
from app.errors import ApiError
from app.mail.sign_in_code import send_sign_in_code
from app.mail.smtp import InvalidEmailError
from app.models import SignInCode
from app.schemas.auth import SessionResponse
from app.services.account_sessions import create_session_tokens
from app.services.accounts import find_or_create_account
from app.services.keyed_hashes import compute_keyed_hash
from app.services.rate_limits import enforce_rate_limit, refund_rate_limit

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
RATE_LIMIT_WINDOW = timedelta(minutes=15)
MAX_REQUESTS_PER_EMAIL = 5
MAX_DAILY_REQUESTS_PER_EMAIL = 20
# A class of 40 shares one client address.
MAX_REQUESTS_PER_ADDRESS = 40 * MAX_REQUESTS_PER_EMAIL
MAX_ATTEMPTS_PER_ADDRESS = 2 * MAX_REQUESTS_PER_ADDRESS


def normalize_email(email: str) -> str:
    # The email package would decode it as an RFC 2047 encoded word, into a different address.
    if "=?" in email:
        raise InvalidEmailError("email must not contain '=?'")
    try:
        validated_email = validate_email(email.strip(), check_deliverability=False)
    except EmailNotValidError as error:
        raise InvalidEmailError(str(error)) from error
    return (validated_email.ascii_email or validated_email.normalized).lower()


def normalize_code(code: str) -> str:
    """Drop separators, and convert the digits of any script to ASCII."""
    return "".join(str(unicodedata.decimal(digit)) for digit in code if digit.isdecimal())


def hash_code(settings: Settings, email: str, code: str) -> str:
    return compute_keyed_hash(settings, "sign-in-code", email, normalize_code(code))


async def request_code(
    engine: AsyncEngine, settings: Settings, email: str, client_address: str
) -> None:
    """Send a new code. It replaces the previous one only after the mail server accepts it."""
    email = normalize_email(email)
    address_key = f"code-request-address:{client_address}"
    email_key = f"code-request-email:{email}"
    daily_key = f"code-request-email-daily:{email}"
    await enforce_rate_limit(engine, address_key, MAX_REQUESTS_PER_ADDRESS, RATE_LIMIT_WINDOW)
    await enforce_rate_limit(engine, email_key, MAX_REQUESTS_PER_EMAIL, RATE_LIMIT_WINDOW)
    await enforce_rate_limit(engine, daily_key, MAX_DAILY_REQUESTS_PER_EMAIL, timedelta(days=1))

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    try:
        await send_sign_in_code(settings, email, code, CODE_LIFETIME)
    except ApiError:
        # Retries during a mail outage must not lock the user out after it.
        await refund_rate_limit(engine, email_key, daily_key)
        raise
    await store_code(engine, email, hash_code(settings, email, code))


async def store_code(engine: AsyncEngine, email: str, code_hash: str) -> None:
    values = {
        "code_hash": code_hash,
        "failed_attempt_count": 0,
        "expires_at": datetime.now(UTC) + CODE_LIFETIME,
    }
    async with begin_session(engine) as session:
        await session.execute(
            insert(SignInCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )


async def verify_code(
    engine: AsyncEngine, settings: Settings, email: str, code: str, client_address: str
) -> SessionResponse:
    """Exchange a code for a session, creating the account at the first sign-in."""
    email = normalize_email(email)
    address_key = f"code-attempt-address:{client_address}"
    await enforce_rate_limit(engine, address_key, MAX_ATTEMPTS_PER_ADDRESS, RATE_LIMIT_WINDOW)
    async with begin_session(engine) as session:
        if await consume_code(session, email, hash_code(settings, email, code)):
            account_id = await find_or_create_account(session, email)
            return await create_session_tokens(session, settings, account_id)
    # Raised after the commit, so that the failed attempt is counted.
    raise ApiError(HTTPStatus.BAD_REQUEST, "invalid_code", "code is incorrect, expired or used")


async def consume_code(session: AsyncSession, email: str, code_hash: str) -> bool:
    """Return whether `code_hash` is valid. The row lock serializes concurrent attempts."""
    stored_code = await session.get(SignInCode, email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= datetime.now(UTC)
        or stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        return False
    if not hmac.compare_digest(stored_code.code_hash, code_hash):
        stored_code.failed_attempt_count += 1
        return False
    await session.delete(stored_code)
    return True
