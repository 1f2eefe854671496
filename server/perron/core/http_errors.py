"""Exception handlers that give every HTTP error the same body."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.middleware.errors import ServerErrorMiddleware

from perron.core.error_mapping import OUTAGE_ERRORS, to_perron_error
from perron.core.errors import (
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
    PerronError,
    RateLimitedError,
    UnauthorizedError,
    build_invalid_input_error,
)

FRAMEWORK_ERROR_TYPES: dict[int, type[PerronError]] = {
    HTTPStatus.NOT_FOUND: NotFoundError,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: PayloadTooLargeError,
}


def build_error_response(error: PerronError) -> JSONResponse:
    response = JSONResponse(error.to_body().model_dump(), error.status)
    if isinstance(error, RateLimitedError):
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if isinstance(error, UnauthorizedError):
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    if isinstance(error, RequestValidationError):
        return build_error_response(build_invalid_input_error(error.errors()))
    if isinstance(error, HTTPException):
        error_type = FRAMEWORK_ERROR_TYPES.get(error.status_code, InvalidInputError)
        body = error_type(error.detail).to_body()
        return JSONResponse(body.model_dump(), error.status_code, error.headers)
    return build_error_response(to_perron_error(error))


def add_error_handlers(app: FastAPI) -> None:
    for error_type in (PerronError, RequestValidationError, HTTPException, *OUTAGE_ERRORS):
        app.add_exception_handler(error_type, handle_error)
    # A handler for `Exception` runs outside every middleware, so its 500 would lack X-Request-ID.
    app.add_middleware(ServerErrorMiddleware, handler=handle_error)
