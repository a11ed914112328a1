"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "change_log",
        sa.Column("record_id", sa.Uuid(), primary_key=True),
        sa.Column("record_type", sa.String(32), primary_key=True),
        sa.Column("scope_id", sa.Text(), primary_key=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_tombstone", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "record_type IN ('visit', 'journalEntry', 'label', 'favourite', 'reminder')",
            name="recordtype",
        ),
        sa.UniqueConstraint("scope_id", "changed_at"),
    )
    op.create_table("deleted_accounts", sa.Column("user_id", sa.Uuid(), primary_key=True))
    op.create_table(
        "rate_limits",
        sa.Column("key_hash", sa.Text(), primary_key=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "scopes",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("last_changed_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=True),
        sa.Column("joined_family_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("length(display_name) BETWEEN 1 AND 80", name="display_name_length"),
        sa.CheckConstraint("length(email) BETWEEN 3 AND 254", name="email_length"),
        sa.UniqueConstraint("email"),
    )
    op.create_index("ix_users_family_id", "users", ["family_id"])
    op.create_table(
        "families",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("length(invite_code) BETWEEN 6 AND 6", name="invite_code_length"),
        sa.CheckConstraint("length(name) BETWEEN 1 AND 40", name="name_length"),
        sa.UniqueConstraint("invite_code"),
        sa.UniqueConstraint("owner_id"),
    )
    op.create_table(
        "labels",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "scope_id", sa.Text(), sa.ForeignKey("scopes.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("folded_name", sa.Text(), nullable=False),
        sa.Column("color", sa.String(32), nullable=False),
        sa.CheckConstraint(
            "color IN ('#BE2F2A', '#AD470B', '#8F5C00', '#58700F', '#17753F', '#0B7268', "
            "'#0B6C8C', '#1C62C4', '#5249D1', '#833BBF', '#B42C6E', '#546277')",
            name="labelcolor",
        ),
        sa.CheckConstraint("length(name) BETWEEN 1 AND 24", name="name_length"),
        sa.UniqueConstraint("scope_id", "folded_name"),
    )
    op.create_table(
        "mutation_results",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("mutation_id", sa.Uuid(), primary_key=True),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("error_message", sa.Text(), nullable=True),
    )
    op.create_table(
        "password_resets",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_sessions_user_id", "sessions", ["user_id"])
    op.create_table(
        "snapshots",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("scope_id", sa.Text(), sa.ForeignKey("scopes.id"), nullable=False),
        sa.Column("family_name", sa.Text(), nullable=False),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("visit_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("reason IN ('removed', 'dissolved')", name="snapshotreason"),
    )
    op.create_index("ix_snapshots_scope_id", "snapshots", ["scope_id"])
    op.create_index("ix_snapshots_user_id", "snapshots", ["user_id"])
    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "scope_id", sa.Text(), sa.ForeignKey("scopes.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("origin_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("label_ids", sa.JSON(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("first_contact_at", sa.Date(), nullable=False),
        sa.Column("last_visit_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "created_by", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), nullable=True
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("type IN ('initial', 'followup', 'study')", name="visittype"),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinate_pair"),
        sa.CheckConstraint("deleted = (deleted_at IS NOT NULL)", name="deletion_timestamp"),
        sa.CheckConstraint("lat BETWEEN -90 AND 90", name="lat_range"),
        sa.CheckConstraint("length(address) BETWEEN 0 AND 200", name="address_length"),
        sa.CheckConstraint("length(name) BETWEEN 1 AND 80", name="name_length"),
        sa.CheckConstraint("length(notes) BETWEEN 0 AND 2000", name="notes_length"),
        sa.CheckConstraint("length(phone) BETWEEN 1 AND 40", name="phone_length"),
        sa.CheckConstraint("lng BETWEEN -180 AND 180", name="lng_range"),
    )
    op.create_index("ix_visits_created_by", "visits", ["created_by"])
    op.create_index("ix_visits_deleted_at", "visits", ["deleted_at"])
    op.create_index("ix_visits_scope_id", "visits", ["scope_id"])
    op.create_table(
        "favourites",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "visit_id", sa.Uuid(), sa.ForeignKey("visits.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_favourites_visit_id", "favourites", ["visit_id"])
    op.create_table(
        "journal_entries",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "visit_id", sa.Uuid(), sa.ForeignKey("visits.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column(
            "author_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), nullable=True
        ),
        sa.Column("author_name", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("outcome", sa.String(32), nullable=False),
        sa.Column("publications", sa.JSON(), nullable=False),
        sa.Column("topics", sa.Text(), nullable=False),
        sa.Column("follow_up_plan", sa.Text(), nullable=False),
        sa.Column("next_visit_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("outcome IN ('conversation', 'not_at_home')", name="entryoutcome"),
        sa.CheckConstraint("json_array_length(publications) <= 20", name="publication_count"),
        sa.CheckConstraint(
            "length(follow_up_plan) BETWEEN 0 AND 1000", name="follow_up_plan_length"
        ),
        sa.CheckConstraint("length(topics) BETWEEN 0 AND 2000", name="topics_length"),
    )
    op.create_index("ix_journal_entries_author_id", "journal_entries", ["author_id"])
    op.create_index("ix_journal_entries_visit_id_at", "journal_entries", ["visit_id", "at"])
    op.create_table(
        "label_aliases",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "label_id", sa.Uuid(), sa.ForeignKey("labels.id", ondelete="CASCADE"), nullable=False
        ),
    )
    op.create_index("ix_label_aliases_label_id", "label_aliases", ["label_id"])
    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column(
            "visit_id", sa.Uuid(), sa.ForeignKey("visits.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("fire_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("local_notification_id", sa.Text(), nullable=True),
        sa.Column("state", sa.String(32), nullable=False),
        sa.CheckConstraint("state IN ('scheduled', 'fired', 'cancelled')", name="reminderstate"),
        sa.CheckConstraint("length(message) BETWEEN 0 AND 120", name="message_length"),
    )
    op.create_index("ix_reminders_user_id", "reminders", ["user_id"])
    op.create_index("ix_reminders_visit_id", "reminders", ["visit_id"])
    op.create_foreign_key("fk_users_family_id", "users", "families", ["family_id"], ["id"])


def downgrade() -> None:
    op.drop_constraint("fk_users_family_id", "users", type_="foreignkey")
    op.drop_table("reminders")
    op.drop_table("label_aliases")
    op.drop_table("journal_entries")
    op.drop_table("favourites")
    op.drop_table("visits")
    op.drop_table("snapshots")
    op.drop_table("sessions")
    op.drop_table("password_resets")
    op.drop_table("mutation_results")
    op.drop_table("labels")
    op.drop_table("families")
    op.drop_table("users")
    op.drop_table("scopes")
    op.drop_table("rate_limits")
    op.drop_table("deleted_accounts")
    op.drop_table("change_log")
