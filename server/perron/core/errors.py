"""The error hierarchy. Clients choose their wording by `code`; `message` is for developers."""

import math
from collections.abc import Iterable, Iterator
from http import HTTPStatus
from typing import ClassVar

from pydantic import JsonValue
from pydantic_core import ErrorDetails

from perron.core.schemas import WireModel

MAX_REPORTED_FIELDS = 20


class ErrorBody(WireModel):
    code: str
    message: str
    details: dict[str, JsonValue]


class PerronError(Exception):
    code: ClassVar[str] = "internal_error"
    status: ClassVar[HTTPStatus] = HTTPStatus.INTERNAL_SERVER_ERROR

    def __init__(self, message: str, details: dict[str, JsonValue] | None = None) -> None:
        super().__init__(message)
        self.details = details or {}

    def to_body(self) -> ErrorBody:
        return ErrorBody(code=self.code, message=str(self), details=self.details)

    @classmethod
    def iterate_codes(cls) -> Iterator[str]:
        """Yield the code of this class and of every imported subclass."""
        yield cls.code
        for subclass in cls.__subclasses__():
            yield from subclass.iterate_codes()


class InvalidInputError(PerronError):
    code = "invalid_input"
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class UnauthorizedError(PerronError):
    """The credential is missing, expired or revoked. A wrong code or PIN is never this error."""

    code = "unauthorized"
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(PerronError):
    code = "forbidden"
    status = HTTPStatus.FORBIDDEN


class NotFoundError(PerronError):
    code = "not_found"
    status = HTTPStatus.NOT_FOUND


class ConflictError(PerronError):
    code = "conflict"
    status = HTTPStatus.CONFLICT


class PayloadTooLargeError(PerronError):
    code = "payload_too_large"
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class RateLimitedError(PerronError):
    code = "rate_limited"
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, message: str, retry_after_seconds: float) -> None:
        self.retry_after_seconds = max(1, math.ceil(retry_after_seconds))
        super().__init__(message, {"retryAfterSeconds": self.retry_after_seconds})


class ServiceUnavailableError(PerronError):
    code = "service_unavailable"
    status = HTTPStatus.SERVICE_UNAVAILABLE


def build_invalid_input_error(errors: Iterable[ErrorDetails]) -> InvalidInputError:
    """Name each invalid field without echoing its value, which can be a code or a PIN."""
    messages: dict[str, JsonValue] = {
        ".".join(str(part) for part in error["loc"]) or "payload": error["msg"]
        for error in list(errors)[:MAX_REPORTED_FIELDS]
    }
    summary = "; ".join(f"{field}: {message}" for field, message in messages.items())
    return InvalidInputError(summary, {"fields": messages})
