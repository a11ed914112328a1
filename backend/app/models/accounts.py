"""Users and the tables that protect their credentials."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app import limits
from app.models.base import Base, build_length_check


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        build_length_check("email", 3, limits.MAX_EMAIL_LENGTH),
        build_length_check("display_name", 1, limits.MAX_DISPLAY_NAME_LENGTH),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str]
    # use_alter breaks the foreign key cycle with families.owner_id.
    family_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("families.id", use_alter=True), index=True
    )
    joined_family_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class DeletedAccount(Base):
    """Proves a deletion. A user row can also be absent after a backup is restored."""

    __tablename__ = "deleted_accounts"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]


class PasswordReset(Base):
    __tablename__ = "password_resets"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    __tablename__ = "rate_limits"

    # A digest, so that the table holds no email or IP address.
    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
