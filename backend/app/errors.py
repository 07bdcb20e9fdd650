"""The exception family, and the one handler that renders errors as `{ code, detail }`."""

import errno
import logging
from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from app.schemas.errors import ErrorCode, ErrorResponse

MAX_REPORTED_ISSUES = 5
ROUTING_ERROR_CODES: dict[HTTPStatus, ErrorCode] = {
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.METHOD_NOT_ALLOWED: "method_not_allowed",
}

logger = logging.getLogger(__name__)


class ApiError(HTTPException):
    """An error with an HTTP status, a stable `code` for clients, and a technical `detail`."""

    def __init__(
        self,
        status: HTTPStatus,
        code: ErrorCode,
        detail: str,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(status, detail, headers)
        self.status = status
        self.code = code


class StorageFullError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.INSUFFICIENT_STORAGE, "storage_full", "The server cannot store the file"
        )


# What a service raises for a refused request or an unavailable database.
SERVICE_ERRORS = (ApiError, OperationalError, PoolTimeoutError)


def format_validation_errors(issues: Sequence[Mapping[str, Any]]) -> str:
    return "; ".join(
        f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}"
        for issue in issues[:MAX_REPORTED_ISSUES]
    )


def convert_to_api_error(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError():
            detail = format_validation_errors(error.errors())
            return ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", detail)
        case HTTPException():
            status = HTTPStatus(error.status_code)
            code = ROUTING_ERROR_CODES.get(status, "invalid_request")
            return ApiError(status, code, error.detail, error.headers)
        case OperationalError() | PoolTimeoutError():
            logger.warning("Database is unavailable: %s", error)
            return ApiError(
                HTTPStatus.SERVICE_UNAVAILABLE, "database_unavailable", "Database is unavailable"
            )
        case ClientDisconnect():
            return ApiError(
                HTTPStatus.BAD_REQUEST, "client_disconnected", "Incomplete request body"
            )
        case OSError(errno=errno.ENOSPC | errno.EDQUOT):
            return StorageFullError()
        case _:
            return ApiError(HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "Internal error")


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    api_error = convert_to_api_error(error)
    body = ErrorResponse(code=api_error.code, detail=api_error.detail)
    return JSONResponse(body.model_dump(), api_error.status, api_error.headers)


def register_error_handler(app: FastAPI) -> None:
    # Starlette re-raises what only the `Exception` handler matches, so expected types are listed.
    for error_type in (
        *SERVICE_ERRORS,
        RequestValidationError,
        HTTPException,
        ClientDisconnect,
        Exception,
    ):
        app.add_exception_handler(error_type, handle_error)
