from pydantic_core import ErrorDetails

from app.errors import ErrorCode
from app.schemas.base import ApiModel


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


def describe_validation_error(details: ErrorDetails, *, max_depth: int) -> str:
    """Name the invalid field and the violated rule without repeating any input.

    Pydantic's own message, an unknown key and location parts beyond `max_depth` can hold input.
    """
    location = details["loc"][:-1] if details["type"] == "extra_forbidden" else details["loc"]
    path = ".".join(str(part) for part in location[:max_depth])
    return f"Invalid {path or 'value'}: {details['type']}"
