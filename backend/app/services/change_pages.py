"""Reads one page of a scope's change log, together with the records that it names."""

from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Generic, TypeVar

from sqlalchemy import ColumnElement, Executable, and_, bindparam, func, select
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

IS_AFTER_CURSOR = and_(
    Change.scope_id == bindparam("scope_id"), Change.changed_at > bindparam("cursor")
)
IS_IN_PAGE = and_(IS_AFTER_CURSOR, Change.changed_at <= bindparam("end"))


class PageQuery(Generic[SchemaT]):
    """Selects the fields of `schema` for those changes of a page that meet `condition`."""

    def __init__(
        self, schema: type[SchemaT], model: type[Base], condition: ColumnElement[bool]
    ) -> None:
        self._schema = schema
        self._field_names = list(schema.model_fields)
        # Selecting columns avoids the cost of building an ORM instance per row.
        columns = [model.__table__.columns[name] for name in self._field_names]
        self._query = select(*columns).where(IS_IN_PAGE, condition).order_by(Change.changed_at)

    async def read_rows(
        self, session: AsyncSession, parameters: Mapping[str, object]
    ) -> list[SchemaT]:
        result = await session.execute(self._query, parameters)
        return [
            self._schema.model_validate(dict(zip(self._field_names, row, strict=True)))
            for row in result.all()
        ]


def _build_record_query(
    record_type: RecordType, schema: type[SchemaT], model: type[Base], join: ColumnElement[bool]
) -> PageQuery[SchemaT]:
    condition = and_(Change.record_type == record_type, ~Change.is_tombstone, join)
    return PageQuery(schema, model, condition)


def _build_summary_query() -> Executable:
    """Find the end of the page and the tables that have to be read."""
    page_rows = (
        select(Change.record_type, Change.is_tombstone, Change.changed_at)
        .where(IS_AFTER_CURSOR)
        .order_by(Change.changed_at)
        .limit(MAX_PULL_PAGE_SIZE)
        .subquery()
    )
    group_columns = (page_rows.c.record_type, page_rows.c.is_tombstone)
    end = func.max(page_rows.c.changed_at).label("end")
    return select(*group_columns, end).group_by(*group_columns)


# Every write makes each member pull, so the statements of a pull are built only once.
SUMMARY_QUERY = _build_summary_query()
TOMBSTONE_QUERY = PageQuery(records.Tombstone, Change, Change.is_tombstone.is_(True))
VISIT_QUERY = _build_record_query(
    RecordType.VISIT, records.Visit, Visit, Visit.id == Change.record_id
)
JOURNAL_ENTRY_QUERY = _build_record_query(
    RecordType.JOURNAL_ENTRY,
    records.JournalEntry,
    JournalEntry,
    JournalEntry.id == Change.record_id,
)
LABEL_QUERY = _build_record_query(
    RecordType.LABEL, records.Label, Label, Label.id == Change.record_id
)
FAVOURITE_QUERY = _build_record_query(
    RecordType.FAVOURITE,
    records.Favourite,
    Favourite,
    and_(Favourite.user_id == bindparam("owner_id"), Favourite.visit_id == Change.record_id),
)
REMINDER_QUERY = _build_record_query(
    RecordType.REMINDER, records.Reminder, Reminder, Reminder.id == Change.record_id
)


async def read_scope_changes(
    session: AsyncSession, scope: Scope, cursor: datetime | None
) -> ScopeChanges:
    if cursor == scope.last_changed_at:
        return ScopeChanges(scope_id=scope.id, cursor=scope.last_changed_at, has_more=False)
    # A cursor is ahead of its scope after the database is restored from a backup.
    if cursor is None or cursor > scope.last_changed_at:
        cursor = INITIAL_CURSOR

    parameters: dict[str, object] = {"scope_id": scope.id, "cursor": cursor}
    groups = (await session.execute(SUMMARY_QUERY, parameters)).all()
    end = max((group.end for group in groups), default=scope.last_changed_at)
    parameters.update(end=end, owner_id=parse_owner_id(scope.id))

    changes = ScopeChanges(scope_id=scope.id, cursor=end, has_more=end < scope.last_changed_at)
    for group in groups:
        if not group.is_tombstone:
            await _add_records(session, changes, parameters, group.record_type)
    if any(group.is_tombstone for group in groups):
        changes.tombstones = await TOMBSTONE_QUERY.read_rows(session, parameters)
    return changes


async def _add_records(
    session: AsyncSession,
    changes: ScopeChanges,
    parameters: Mapping[str, object],
    record_type: RecordType,
) -> None:
    match record_type:
        case RecordType.VISIT:
            changes.visits = await VISIT_QUERY.read_rows(session, parameters)
        case RecordType.JOURNAL_ENTRY:
            changes.journal_entries = await JOURNAL_ENTRY_QUERY.read_rows(session, parameters)
        case RecordType.LABEL:
            changes.labels = await LABEL_QUERY.read_rows(session, parameters)
        case RecordType.FAVOURITE:
            changes.favourites = await FAVOURITE_QUERY.read_rows(session, parameters)
        case RecordType.REMINDER:
            changes.reminders = await REMINDER_QUERY.read_rows(session, parameters)
