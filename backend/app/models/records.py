"""The records that devices replicate.

The `visit` relationships are never loaded. They make a flush insert a visit before its dependents.
"""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import (
    JSON,
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Index,
    UniqueConstraint,
    func,
)
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app import limits
from app.enums import EntryOutcome, LabelColor, ReminderState, VisitType
from app.models.base import Base, UuidList, build_enum_type, build_length_check


class Visit(Base):
    __tablename__ = "visits"
    __table_args__ = (
        build_length_check("name", 1, limits.MAX_VISIT_NAME_LENGTH),
        build_length_check("address", 0, limits.MAX_ADDRESS_LENGTH),
        build_length_check("phone", 1, limits.MAX_PHONE_LENGTH),
        build_length_check("notes", 0, limits.MAX_NOTES_LENGTH),
        CheckConstraint("lat BETWEEN -90 AND 90", name="lat_range"),
        CheckConstraint("lng BETWEEN -180 AND 180", name="lng_range"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinate_pair"),
        CheckConstraint("deleted = (deleted_at IS NOT NULL)", name="deletion_timestamp"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    scope_id: Mapped[str] = mapped_column(ForeignKey("scopes.id", ondelete="CASCADE"), index=True)
    # For a copy, the id of its first ancestor.
    origin_id: Mapped[UUID | None]
    name: Mapped[str]
    address: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    phone: Mapped[str | None]
    type: Mapped[VisitType] = mapped_column(build_enum_type(VisitType))
    label_ids: Mapped[list[UUID]] = mapped_column(UuidList)
    notes: Mapped[str]
    first_contact_at: Mapped[date]
    last_visit_at: Mapped[datetime]
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deleted: Mapped[bool]
    deleted_at: Mapped[datetime | None] = mapped_column(index=True)

    @hybrid_property
    def root_id(self) -> UUID:
        """The id that an original visit and all of its copies have in common."""
        return self.origin_id or self.id

    @root_id.inplace.expression
    @classmethod
    def _build_root_id_expression(cls) -> ColumnElement[UUID]:
        return func.coalesce(cls.origin_id, cls.id)


class JournalEntry(Base):
    """An entry belongs to the scope of its visit."""

    __tablename__ = "journal_entries"
    __table_args__ = (
        Index(None, "visit_id", "at"),
        build_length_check("topics", 0, limits.MAX_TOPICS_LENGTH),
        build_length_check("follow_up_plan", 0, limits.MAX_FOLLOW_UP_PLAN_LENGTH),
        CheckConstraint(
            f"json_array_length(publications) <= {limits.MAX_PUBLICATION_COUNT}",
            name="publication_count",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id", ondelete="CASCADE"))
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    author_name: Mapped[str | None]
    at: Mapped[datetime]
    outcome: Mapped[EntryOutcome] = mapped_column(build_enum_type(EntryOutcome))
    publications: Mapped[list[str]] = mapped_column(JSON)
    topics: Mapped[str]
    follow_up_plan: Mapped[str]
    next_visit_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]

    visit: Mapped[Visit] = relationship(lazy="raise")


class Label(Base):
    __tablename__ = "labels"
    __table_args__ = (
        UniqueConstraint("scope_id", "folded_name"),
        build_length_check("name", 1, limits.MAX_LABEL_NAME_LENGTH),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    scope_id: Mapped[str] = mapped_column(ForeignKey("scopes.id", ondelete="CASCADE"))
    name: Mapped[str]
    folded_name: Mapped[str]
    color: Mapped[LabelColor] = mapped_column(build_enum_type(LabelColor))


class LabelAlias(Base):
    """The id of a created label that was merged into an existing label of the same name."""

    __tablename__ = "label_aliases"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    label_id: Mapped[UUID] = mapped_column(ForeignKey("labels.id", ondelete="CASCADE"), index=True)


class Favourite(Base):
    """A favourite belongs to the personal scope of its user."""

    __tablename__ = "favourites"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    visit_id: Mapped[UUID] = mapped_column(
        ForeignKey("visits.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]

    visit: Mapped[Visit] = relationship(lazy="raise")


class Reminder(Base):
    """A reminder belongs to the personal scope of its user."""

    __tablename__ = "reminders"
    __table_args__ = (build_length_check("message", 0, limits.MAX_REMINDER_MESSAGE_LENGTH),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id", ondelete="CASCADE"), index=True)
    device_id: Mapped[str]
    fire_at: Mapped[datetime]
    message: Mapped[str]
    local_notification_id: Mapped[str | None]
    state: Mapped[ReminderState] = mapped_column(build_enum_type(ReminderState))

    visit: Mapped[Visit] = relationship(lazy="raise")
