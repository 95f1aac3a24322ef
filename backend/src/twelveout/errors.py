"""Typed errors and their mapping to HTTP responses."""

from collections.abc import Mapping, Sequence
from typing import Any, ClassVar, Literal

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from twelveout.schemas import Schema

logger = structlog.get_logger()

ErrorCode = Literal[
    "unauthorized",
    "account_deleted",
    "pro_required",
    "not_found",
    "cursor_invalid",
    "record_limit_exceeded",
    "invalid_request",
    "authorization_invalid",
    "scope_missing",
    "receipt_rejected",
    "receipt_in_use",
    "rate_limited",
    "service_unavailable",
]


class ErrorResponse(Schema):
    code: ErrorCode
    message: str


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class AccountDeletedError(ApiError):
    """Makes the phone erase its data, so it is raised only for an account that was deleted."""

    status_code = 401
    code = "account_deleted"

    def __init__(self) -> None:
        super().__init__("The account was deleted.")


class ProRequiredError(ApiError):
    status_code = 403
    code = "pro_required"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class CursorInvalidError(ApiError):
    status_code = 409
    code = "cursor_invalid"


class RecordLimitExceededError(ApiError):
    status_code = 422
    code = "record_limit_exceeded"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class AuthorizationInvalidError(ApiError):
    status_code = 422
    code = "authorization_invalid"


class ScopeMissingError(ApiError):
    status_code = 422
    code = "scope_missing"


class ReceiptRejectedError(ApiError):
    status_code = 422
    code = "receipt_rejected"


class ReceiptInUseError(ApiError):
    status_code = 409
    code = "receipt_in_use"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


COMMON_ERRORS: tuple[type[ApiError], ...] = (InvalidRequestError, ServiceUnavailableError)


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Return a route's OpenAPI `responses`: error_types plus COMMON_ERRORS."""
    codes_by_status: dict[int, list[str]] = {}
    for error_type in error_types + COMMON_ERRORS:
        codes_by_status.setdefault(error_type.status_code, []).append(error_type.code)
    return {
        status_code: {"model": ErrorResponse, "description": " or ".join(codes)}
        for status_code, codes in sorted(codes_by_status.items())
    }


def format_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name the first invalid fields without their values, which may be tokens."""
    descriptions = (
        f"{'.'.join(map(str, error['loc'])) or 'value'}: {error['msg']}" for error in errors[:5]
    )
    # A body that both a route and its dependency declare is validated twice.
    return "; ".join(dict.fromkeys(descriptions))


def _create_response(error: ApiError) -> JSONResponse:
    return JSONResponse({"code": error.code, "message": str(error)}, error.status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return _create_response(error)

    @app.exception_handler(ServiceUnavailableError)
    async def handle_outage(_: Request, error: ServiceUnavailableError) -> JSONResponse:
        logger.warning(error.code, reason=str(error), exc_info=error.__cause__)
        return _create_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return _create_response(InvalidRequestError(format_validation_errors(error.errors())))

    @app.exception_handler(OperationalError)
    async def handle_database_error(_: Request, error: OperationalError) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return _create_response(ServiceUnavailableError("The database is unavailable."))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = NotFoundError.code if error.status_code == 404 else InvalidRequestError.code
        body = {"code": code, "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)
