"""Reads one page of a scope's change log, together with the records that it names."""

from datetime import UTC, datetime
from typing import TypeVar

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.enums import RecordType
from app.limits import MAX_PULL_PAGE_SIZE
from app.models import Base, Change, Favourite, JournalEntry, Label, Reminder, Scope, Visit
from app.schemas import records
from app.schemas.base import ApiModel
from app.schemas.sync import ScopeChanges
from app.services.scope_ids import parse_owner_id

SchemaT = TypeVar("SchemaT", bound=ApiModel)

INITIAL_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)


async def read_scope_changes(
    session: AsyncSession, scope: Scope, cursor: datetime | None
) -> ScopeChanges:
    if cursor == scope.last_changed_at:
        return ScopeChanges(scope_id=scope.id, cursor=scope.last_changed_at, has_more=False)
    # A cursor is ahead of its scope after the database is restored from a backup.
    if cursor is None or cursor > scope.last_changed_at:
        cursor = INITIAL_CURSOR

    # One summary query finds the end of the page and the tables that have to be read.
    is_after_cursor = and_(Change.scope_id == scope.id, Change.changed_at > cursor)
    page_rows = (
        select(Change.record_type, Change.is_tombstone, Change.changed_at)
        .where(is_after_cursor)
        .order_by(Change.changed_at)
        .limit(MAX_PULL_PAGE_SIZE)
        .subquery()
    )
    group_columns = (page_rows.c.record_type, page_rows.c.is_tombstone)
    summary = select(*group_columns, func.max(page_rows.c.changed_at).label("end"))
    groups = (await session.execute(summary.group_by(*group_columns))).all()
    end = max((group.end for group in groups), default=scope.last_changed_at)

    changes = ScopeChanges(scope_id=scope.id, cursor=end, has_more=end < scope.last_changed_at)
    is_in_page = and_(is_after_cursor, Change.changed_at <= end)
    for group in groups:
        if not group.is_tombstone:
            await _add_records(session, changes, is_in_page, group.record_type)
    if any(group.is_tombstone for group in groups):
        changes.tombstones = await _read_rows(
            session, records.Tombstone, Change, and_(is_in_page, Change.is_tombstone)
        )
    return changes


async def _add_records(
    session: AsyncSession,
    changes: ScopeChanges,
    is_in_page: ColumnElement[bool],
    record_type: RecordType,
) -> None:
    is_changed = and_(is_in_page, Change.record_type == record_type, ~Change.is_tombstone)
    match record_type:
        case RecordType.VISIT:
            condition = and_(is_changed, Visit.id == Change.record_id)
            changes.visits = await _read_rows(session, records.Visit, Visit, condition)
        case RecordType.JOURNAL_ENTRY:
            condition = and_(is_changed, JournalEntry.id == Change.record_id)
            changes.journal_entries = await _read_rows(
                session, records.JournalEntry, JournalEntry, condition
            )
        case RecordType.LABEL:
            condition = and_(is_changed, Label.id == Change.record_id)
            changes.labels = await _read_rows(session, records.Label, Label, condition)
        case RecordType.FAVOURITE:
            is_own = Favourite.user_id == parse_owner_id(changes.scope_id)
            condition = and_(is_changed, is_own, Favourite.visit_id == Change.record_id)
            changes.favourites = await _read_rows(session, records.Favourite, Favourite, condition)
        case RecordType.REMINDER:
            condition = and_(is_changed, Reminder.id == Change.record_id)
            changes.reminders = await _read_rows(session, records.Reminder, Reminder, condition)


async def _read_rows(
    session: AsyncSession, schema: type[SchemaT], model: type[Base], condition: ColumnElement[bool]
) -> list[SchemaT]:
    # Selecting columns avoids the cost of building an ORM instance per row.
    field_names = list(schema.model_fields)
    columns = [model.__table__.columns[name] for name in field_names]
    result = await session.execute(select(*columns).where(condition).order_by(Change.changed_at))
    return [schema.model_validate(dict(zip(field_names, row, strict=True))) for row in result.all()]
