"""Logging for production, which must not record user data."""

import logging
import traceback

LOG_FORMAT = "%(levelname)s %(name)s: %(message)s"


def configure_logging() -> None:
    logging.basicConfig(format=LOG_FORMAT)
    # At INFO, httpx logs each request URL, which holds the address that is being geocoded.
    logging.getLogger("httpx").setLevel(logging.WARNING)
    for handler in logging.getLogger().handlers:
        handler.addFilter(redact_exception)
    # uvicorn reports uncaught exceptions to this logger, which does not use the root handlers.
    logging.getLogger("uvicorn.error").addFilter(redact_exception)


def redact_exception(record: logging.LogRecord) -> bool:
    """Replace the exception of `record` with a traceback that has no exception messages.

    Messages can hold user data: PostgreSQL quotes the failing row, and SMTP the recipient.
    """
    if record.exc_info and record.exc_info[1] is not None:
        record.exc_text = _format_exception(record.exc_info[1])
        record.exc_info = None
    return True


def _format_exception(exception: BaseException) -> str:
    chain: list[BaseException] = []
    cause: BaseException | None = exception
    while cause is not None and cause not in chain:
        chain.append(cause)
        cause = cause.__cause__ or cause.__context__
    return "\nCaused by ".join(map(_format_single_exception, chain))


def _format_single_exception(exception: BaseException) -> str:
    heading = f"{type(exception).__module__}.{type(exception).__qualname__}"
    for attribute_name in ("sqlstate", "smtp_code", "errno"):
        if error_code := getattr(exception, attribute_name, None):
            heading += f" {attribute_name}={error_code}"
    lines = [heading, *(frame.rstrip() for frame in traceback.format_tb(exception.__traceback__))]
    if isinstance(exception, BaseExceptionGroup):
        lines.extend(map(_format_single_exception, exception.exceptions))
    return "\n".join(lines)
