from http import HTTPStatus
from typing import Literal

from app.errors import ApiError

UploadErrorCode = Literal["invalid_request", "invalid_book", "invalid_page", "invalid_annotations"]


class InvalidUploadError(ApiError):
    def __init__(self, code: UploadErrorCode, detail: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, detail)


class UploadTimeoutError(ApiError):
    def __init__(self, detail: str) -> None:
        super().__init__(HTTPStatus.REQUEST_TIMEOUT, "upload_timeout", detail)
