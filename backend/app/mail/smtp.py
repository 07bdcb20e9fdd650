import asyncio
import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from http import HTTPStatus

import aiosmtplib

from app.config import Settings
from app.errors import ApiError

# Shorter than the app's 10-second request timeout, so that the app receives the error code.
SEND_TIMEOUT_SECONDS = 8
# RFC 3463 status codes for a mailbox or a domain that does not exist.
UNKNOWN_RECIPIENT_STATUSES = ("5.1.1", "5.1.2")

logger = logging.getLogger(__name__)


class InvalidEmailError(ApiError):
    def __init__(self, detail: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_email", detail)


def is_unknown_recipient(error: Exception) -> bool:
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and any(
        refusal.message.startswith(UNKNOWN_RECIPIENT_STATUSES) for refusal in error.recipients
    )


async def send_mail(settings: Settings, recipient: str, subject: str, body: str) -> None:
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(body)
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                message,
                recipients=[recipient],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username or None,
                password=settings.smtp_password.get_secret_value(),
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        if is_unknown_recipient(error):
            raise InvalidEmailError("The recipient's mailbox or domain does not exist") from error
        logger.warning("SMTP delivery through %s failed: %r", settings.smtp_host, error)
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "mail_unavailable",
            "The mail server did not accept the message",
        ) from error
