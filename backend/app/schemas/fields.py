"""Validated field types for request bodies."""

import unicodedata
from datetime import date
from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.json_schema import SkipJsonSchema

from app import limits

T = TypeVar("T")


def reject_nul_character(value: str) -> str:
    if "\x00" in value:
        raise ValueError("text must not contain U+0000")
    return value


def reject_none(value: object) -> object:
    if value is None:
        raise ValueError("the field may be omitted but must not be null")
    return value


def require_string(value: object) -> str:
    """Refuse numbers, which pydantic would interpret as Unix timestamps."""
    if not isinstance(value, str):
        raise ValueError("the value must be an ISO 8601 string")
    return value


def check_year_range(value: date) -> date:
    if not limits.MIN_YEAR <= value.year <= limits.MAX_YEAR:
        raise ValueError(f"year must be between {limits.MIN_YEAR} and {limits.MAX_YEAR}")
    return value


def normalize_email(value: object) -> object:
    return value.strip().lower() if isinstance(value, str) else value


def normalize_phone_character(character: str) -> str:
    category = unicodedata.category(character)
    if category == "Cf":  # Format characters, such as direction marks.
        return ""
    if category == "Pd" or character == "\N{MINUS SIGN}":
        return "-"
    if category == "Nd":
        return str(unicodedata.decimal(character))
    return unicodedata.normalize("NFKC", character)


def normalize_phone(value: object) -> object:
    """Convert the typographic characters of a pasted number to ASCII, and a blank one to None."""
    if not isinstance(value, str):
        return value
    replacements = {
        ord(character): normalize_phone_character(character) for character in set(value)
    }
    return value.translate(replacements).strip() or None


def constrain_text(min_length: int, max_length: int) -> StringConstraints:
    """Trim the text, then check its length. Pydantic also refuses lone surrogates here."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length or None, max_length=max_length
    )


# PostgreSQL cannot store U+0000 in text.
NoNul = AfterValidator(reject_nul_character)

# A field of a partial update that may be absent but not null.
Omittable = Annotated[T | SkipJsonSchema[None], BeforeValidator(reject_none)]

Timestamp = Annotated[
    AwareDatetime, BeforeValidator(require_string), AfterValidator(check_year_range)
]
CalendarDate = Annotated[date, BeforeValidator(require_string), AfterValidator(check_year_range)]
Identifier = Annotated[str, constrain_text(1, limits.MAX_IDENTIFIER_LENGTH), NoNul]

Email = Annotated[
    EmailStr, Field(max_length=limits.MAX_EMAIL_LENGTH), BeforeValidator(normalize_email)
]
NewPassword = Annotated[
    str, Field(min_length=limits.MIN_PASSWORD_LENGTH, max_length=limits.MAX_PASSWORD_LENGTH)
]
CurrentPassword = Annotated[str, Field(min_length=1, max_length=limits.MAX_PASSWORD_LENGTH)]
DisplayName = Annotated[str, constrain_text(1, limits.MAX_DISPLAY_NAME_LENGTH), NoNul]
FamilyName = Annotated[str, constrain_text(1, limits.MAX_FAMILY_NAME_LENGTH), NoNul]

VisitName = Annotated[str, constrain_text(1, limits.MAX_VISIT_NAME_LENGTH), NoNul]
Address = Annotated[str, constrain_text(0, limits.MAX_ADDRESS_LENGTH), NoNul]
Notes = Annotated[str, constrain_text(0, limits.MAX_NOTES_LENGTH), NoNul]
Latitude = Annotated[float, Field(ge=-90, le=90, strict=True, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, strict=True, allow_inf_nan=False)]
Phone = Annotated[str, Field(max_length=limits.MAX_PHONE_LENGTH, pattern=r"^[0-9 +()-]*$")]
NullablePhone = Annotated[Phone | None, BeforeValidator(normalize_phone)]
LabelName = Annotated[str, constrain_text(1, limits.MAX_LABEL_NAME_LENGTH), NoNul]

Publication = Annotated[str, constrain_text(1, limits.MAX_PUBLICATION_LENGTH), NoNul]
Publications = Annotated[list[Publication], Field(max_length=limits.MAX_PUBLICATION_COUNT)]
Topics = Annotated[str, constrain_text(0, limits.MAX_TOPICS_LENGTH), NoNul]
FollowUpPlan = Annotated[str, constrain_text(0, limits.MAX_FOLLOW_UP_PLAN_LENGTH), NoNul]

ReminderMessage = Annotated[str, constrain_text(0, limits.MAX_REMINDER_MESSAGE_LENGTH), NoNul]
