"""Typed API errors, their OpenAPI declarations and their conversion to responses."""

import logging
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis.exceptions import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.requests import ClientDisconnect

from standlight.schemas import Schema

logger = logging.getLogger(__name__)

OUTAGE_ERRORS = (OperationalError, PoolTimeoutError, RedisError)


class ErrorResponse(Schema):
    code: str
    message: str


class ApiError(Exception):
    """A refusal. Clients branch on `code`; `message` is for developers."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.headers = headers

    def create_response(self) -> JSONResponse:
        body = ErrorResponse(code=self.code, message=self.message)
        return JSONResponse(body.model_dump(), self.status_code, self.headers)


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class RateLimitError(ApiError):
    status_code = 429
    code = "rate_limited"


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"


def declare_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument from the errors that it raises."""
    codes_by_status: dict[int, list[str]] = {}
    for error_type in error_types:
        codes_by_status.setdefault(error_type.status_code, []).append(error_type.code)
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return error.create_response()

    # FastAPI's default handler echoes the input, which can be a password.
    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        detail = error.errors()[0]
        location = ".".join(str(part) for part in detail["loc"])
        return InvalidRequestError(f"{location}: {detail['msg']}").create_response()

    # Raised by a route that streams its body.
    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
        return InvalidRequestError("the client disconnected during the upload").create_response()

    async def handle_outage(_request: Request, error: Exception) -> JSONResponse:
        service_name = "Redis" if isinstance(error, RedisError) else "PostgreSQL"
        logger.error("%s is unavailable: %s", service_name, error)
        outage = UnavailableError(f"{service_name} is unavailable", {"Retry-After": "5"})
        return outage.create_response()

    for error_type in OUTAGE_ERRORS:
        app.add_exception_handler(error_type, handle_outage)
