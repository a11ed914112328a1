"""Replication state: scopes, their change log and the results of processed mutations."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.enums import RecordType
from app.models.base import Base, build_enum_type


class Scope(Base):
    """The unit of ownership, locking and replication."""

    __tablename__ = "scopes"

    id: Mapped[str] = mapped_column(primary_key=True)
    last_changed_at: Mapped[datetime]


class Change(Base):
    """The latest change of one record in one scope.

    scope_id is no foreign key: the rows outlive their scope, so that a record id is never reused.
    """

    __tablename__ = "change_log"
    __table_args__ = (UniqueConstraint("scope_id", "changed_at"),)

    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    record_type: Mapped[RecordType] = mapped_column(build_enum_type(RecordType), primary_key=True)
    scope_id: Mapped[str] = mapped_column(primary_key=True)
    changed_at: Mapped[datetime]
    is_tombstone: Mapped[bool]


class StoredMutationResult(Base):
    """Makes a repeated mutation idempotent. error_code is null for an applied mutation."""

    __tablename__ = "mutation_results"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    mutation_id: Mapped[UUID] = mapped_column(primary_key=True)
    error_code: Mapped[str | None]
    error_message: Mapped[str | None]
