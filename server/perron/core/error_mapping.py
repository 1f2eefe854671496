"""Conversion of any exception to the error that a client receives."""

import redis.exceptions
import sqlalchemy.exc
import structlog

from perron.core.errors import PerronError, ServiceUnavailableError

logger = structlog.stdlib.get_logger(__name__)

OUTAGE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.InterfaceError,
    sqlalchemy.exc.TimeoutError,
    redis.exceptions.ConnectionError,
    redis.exceptions.TimeoutError,
)


def log_error(error: Exception) -> None:
    if isinstance(error, OUTAGE_ERRORS):
        logger.warning("backing_service_unavailable", error_type=type(error).__name__)
    else:
        logger.error("unhandled_error", exc_info=error)


def to_perron_error(error: Exception) -> PerronError:
    """Return `error` if clients may see it; otherwise log it and return a generic error."""
    if isinstance(error, PerronError):
        return error
    log_error(error)
    if isinstance(error, OUTAGE_ERRORS):
        return ServiceUnavailableError("PostgreSQL or Redis is unavailable")
    return PerronError("Internal server error")
