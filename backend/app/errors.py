"""Domain errors. Each has a stable code for clients and a message free of user input."""

from enum import StrEnum
from http import HTTPStatus


class ErrorCode(StrEnum):
    VALIDATION_FAILED = "validation_failed"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"
    RATE_LIMITED = "rate_limited"
    INVALID_TOKEN = "invalid_token"
    ACCOUNT_DELETED = "account_deleted"
    INVALID_CREDENTIALS = "invalid_credentials"
    EMAIL_TAKEN = "email_taken"
    INVALID_RESET_CODE = "invalid_reset_code"
    VISIT_DELETED = "visit_deleted"
    ALREADY_SHARED = "already_shared"
    LABEL_NAME_TAKEN = "label_name_taken"
    REMINDER_LIMIT = "reminder_limit"
    FAMILY_FULL = "family_full"
    CODE_NOT_FOUND = "code_not_found"
    ALREADY_IN_FAMILY = "already_in_family"
    NOT_IN_FAMILY = "not_in_family"
    NOT_OWNER = "not_owner"
    OWNER_MUST_TRANSFER = "owner_must_transfer"


class DomainError(Exception):
    code: ErrorCode
    status: HTTPStatus
    message: str

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        self.headers: dict[str, str] = {}
        super().__init__(self.message)


class RateLimitedError(DomainError):
    code = ErrorCode.RATE_LIMITED
    status = HTTPStatus.TOO_MANY_REQUESTS
    message = "Too many attempts"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__()
        self.headers["Retry-After"] = str(retry_after_seconds)


class InvalidTokenError(DomainError):
    code = ErrorCode.INVALID_TOKEN
    status = HTTPStatus.UNAUTHORIZED
    message = "The bearer token is missing, invalid, expired or revoked"

    def __init__(self) -> None:
        super().__init__()
        self.headers["WWW-Authenticate"] = "Bearer"


class AccountDeletedError(InvalidTokenError):
    code = ErrorCode.ACCOUNT_DELETED
    message = "The account of the bearer token is deleted"


class InternalError(DomainError):
    code = ErrorCode.INTERNAL_ERROR
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    message = "Internal server error"


class ValidationFailedError(DomainError):
    code = ErrorCode.VALIDATION_FAILED
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    message = "The request is invalid"


class NotFoundError(DomainError):
    code = ErrorCode.NOT_FOUND
    status = HTTPStatus.NOT_FOUND
    message = "Not found"


class MethodNotAllowedError(DomainError):
    code = ErrorCode.METHOD_NOT_ALLOWED
    status = HTTPStatus.METHOD_NOT_ALLOWED
    message = "The route does not support this HTTP method"


class PayloadTooLargeError(DomainError):
    code = ErrorCode.PAYLOAD_TOO_LARGE
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    message = "The request body exceeds the size limit"


class ServiceUnavailableError(DomainError):
    code = ErrorCode.SERVICE_UNAVAILABLE
    status = HTTPStatus.SERVICE_UNAVAILABLE
    message = "The database is unavailable"


class InvalidCredentialsError(DomainError):
    code = ErrorCode.INVALID_CREDENTIALS
    status = HTTPStatus.UNAUTHORIZED
    message = "Email or password is incorrect"


class IncorrectPasswordError(DomainError):
    """For routes that take a token, where status 401 is reserved for a refused token."""

    code = ErrorCode.INVALID_CREDENTIALS
    status = HTTPStatus.FORBIDDEN
    message = "The password is incorrect"


class EmailTakenError(DomainError):
    code = ErrorCode.EMAIL_TAKEN
    status = HTTPStatus.CONFLICT
    message = "An account with this email already exists"


class InvalidResetCodeError(DomainError):
    code = ErrorCode.INVALID_RESET_CODE
    status = HTTPStatus.BAD_REQUEST
    message = "The reset code is incorrect or has expired"


class VisitDeletedError(DomainError):
    code = ErrorCode.VISIT_DELETED
    status = HTTPStatus.CONFLICT
    message = "The visit is deleted"


class AlreadySharedError(DomainError):
    code = ErrorCode.ALREADY_SHARED
    status = HTTPStatus.CONFLICT
    message = "The family already has a visit with the same origin"


class LabelNameTakenError(DomainError):
    code = ErrorCode.LABEL_NAME_TAKEN
    status = HTTPStatus.CONFLICT
    message = "The scope already has a label with this name"


class ReminderLimitError(DomainError):
    code = ErrorCode.REMINDER_LIMIT
    status = HTTPStatus.CONFLICT
    message = "The limit of scheduled reminders is reached"


class FamilyFullError(DomainError):
    code = ErrorCode.FAMILY_FULL
    status = HTTPStatus.CONFLICT
    message = "Family is full"


class CodeNotFoundError(DomainError):
    code = ErrorCode.CODE_NOT_FOUND
    status = HTTPStatus.NOT_FOUND
    message = "Code not found"


class AlreadyInFamilyError(DomainError):
    code = ErrorCode.ALREADY_IN_FAMILY
    status = HTTPStatus.CONFLICT
    message = "The user is already in a family"


class NotInFamilyError(DomainError):
    code = ErrorCode.NOT_IN_FAMILY
    status = HTTPStatus.CONFLICT
    message = "The user is not in a family"


class NotOwnerError(DomainError):
    code = ErrorCode.NOT_OWNER
    status = HTTPStatus.FORBIDDEN
    message = "Only the family's owner can do this"


class OwnerMustTransferError(DomainError):
    code = ErrorCode.OWNER_MUST_TRANSFER
    status = HTTPStatus.CONFLICT
    message = "The owner must first transfer ownership or dissolve the family"
