"""Converts every exception to a {code, message} response."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app.errors import (
    DomainError,
    InternalError,
    MethodNotAllowedError,
    NotFoundError,
    PayloadTooLargeError,
    ValidationFailedError,
)
from app.schemas.errors import ErrorResponse, describe_validation_error

ERROR_TYPES_BY_STATUS: dict[int, type[DomainError]] = {
    HTTPStatus.BAD_REQUEST: ValidationFailedError,
    HTTPStatus.NOT_FOUND: NotFoundError,
    HTTPStatus.METHOD_NOT_ALLOWED: MethodNotAllowedError,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: PayloadTooLargeError,
}


def register_error_handlers(app: FastAPI) -> None:
    for exception_type in (DomainError, RequestValidationError, HTTPException, Exception):
        app.add_exception_handler(exception_type, handle_exception)


async def handle_exception(request: Request, exception: Exception) -> JSONResponse:
    return build_error_response(convert_exception(exception))


def build_error_response(error: DomainError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(), status_code=error.status, headers=error.headers)


def convert_exception(exception: Exception) -> DomainError:
    if isinstance(exception, DomainError):
        return exception
    if isinstance(exception, RequestValidationError):
        # A location is ("body", field name, ...).
        return ValidationFailedError(describe_validation_error(exception.errors()[0], max_depth=2))
    if isinstance(exception, HTTPException):
        error = ERROR_TYPES_BY_STATUS.get(exception.status_code, InternalError)()
        error.headers.update(exception.headers or {})
        return error
    error = InternalError()
    # uvicorn closes the connection after an uncaught exception, so the client must not reuse it.
    error.headers["Connection"] = "close"
    return error
