from typing import Literal

from app.schemas.base import ApiModel

ErrorCode = Literal[
    "client_disconnected",
    "database_unavailable",
    "events_interrupted",
    "font_not_found",
    "image_too_large",
    "internal_error",
    "invalid_annotations",
    "invalid_book",
    "invalid_code",
    "invalid_email",
    "invalid_image",
    "invalid_message",
    "invalid_page",
    "invalid_passcode",
    "invalid_request",
    "mail_unavailable",
    "message_too_large",
    "method_not_allowed",
    "no_subject",
    "not_found",
    "not_owner",
    "not_presenting",
    "page_not_found",
    "passcode_required",
    "queue_full",
    "quota_exceeded",
    "rate_limited",
    "removal_timeout",
    "removal_unavailable",
    "request_too_large",
    "share_not_found",
    "storage_full",
    "too_many_connections",
    "unauthorized",
    "unsupported_image",
    "upload_timeout",
    "upload_too_large",
]


class ErrorResponse(ApiModel):
    code: ErrorCode
    detail: str
