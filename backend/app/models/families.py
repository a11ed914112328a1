"""Families, and the snapshots that wait for former members."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app import limits
from app.enums import SnapshotReason
from app.models.base import Base, build_enum_type, build_length_check


class Family(Base):
    __tablename__ = "families"
    __table_args__ = (
        build_length_check("name", 1, limits.MAX_FAMILY_NAME_LENGTH),
        build_length_check("invite_code", limits.INVITE_CODE_LENGTH, limits.INVITE_CODE_LENGTH),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    invite_code: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]


class Snapshot(Base):
    """A former member's pending choice to copy or discard the visits of a frozen scope."""

    __tablename__ = "snapshots"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    scope_id: Mapped[str] = mapped_column(ForeignKey("scopes.id"), index=True)
    family_name: Mapped[str]
    reason: Mapped[SnapshotReason] = mapped_column(build_enum_type(SnapshotReason))
    visit_count: Mapped[int]
    created_at: Mapped[datetime]
