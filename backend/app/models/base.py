"""The declarative base, portable column types and constraint builders."""

from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, CheckConstraint, DateTime, Dialect, Enum, MetaData, Text, TypeDecorator
from sqlalchemy.orm import DeclarativeBase, registry


class UtcDateTime(TypeDecorator[datetime]):
    """A timestamp that is timezone-aware in Python, also where the database stores no offset."""

    impl = DateTime(timezone=True)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None or value.tzinfo is not None:
            return value
        return value.replace(tzinfo=UTC)


class UuidList(TypeDecorator[list[UUID]]):
    """An ordered list of UUIDs, stored as a JSON array."""

    impl = JSON
    cache_ok = True

    def process_bind_param(self, value: list[UUID] | None, dialect: Dialect) -> list[str]:
        return [str(item) for item in value or []]

    def process_result_value(self, value: list[str] | None, dialect: Dialect) -> list[UUID]:
        return [UUID(item) for item in value or []]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(metadata=metadata, type_annotation_map={str: Text, datetime: UtcDateTime})


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the values of `enum_class` as text under a check constraint."""
    return Enum(
        enum_class,
        native_enum=False,
        create_constraint=True,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def build_length_check(column_name: str, min_length: int, max_length: int) -> CheckConstraint:
    return CheckConstraint(
        f"length({column_name}) BETWEEN {min_length} AND {max_length}", name=f"{column_name}_length"
    )
