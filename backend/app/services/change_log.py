"""Scope locks, and the change log that pulls are served from.

A writer locks a scope before changing its records and holds the lock until it commits. Each change
gets a timestamp later than the scope's previous one, so timestamps are unique and commit in order,
and a reader that follows them as a cursor misses nothing.
"""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.clock import get_current_time
from app.database import insert_rows, queue_notifications
from app.enums import RecordType
from app.models import Change, Scope, User
from app.services.scope_ids import PERSONAL_SCOPE_PREFIX, is_personal_scope, parse_owner_id

TIMESTAMP_INCREMENT = timedelta(microseconds=1)


class ChangeLog:
    """Collects one transaction's changes to locked scopes and writes them in bulk."""

    def __init__(self, session: AsyncSession, locked_scopes: Iterable[Scope] = ()) -> None:
        self._session = session
        self._scopes = {scope.id: scope for scope in locked_scopes}
        # The value is True for a tombstone.
        self._changes: dict[tuple[str, RecordType, UUID], bool] = {}

    async def create_scope(self, scope_id: str) -> None:
        """Insert a scope. It needs no lock, as no other transaction sees it before the commit."""
        self._scopes[scope_id] = Scope(id=scope_id, last_changed_at=get_current_time())
        self._session.add(self._scopes[scope_id])
        await self._session.flush()

    def add_change(self, scope_id: str, record_type: RecordType, record_id: UUID) -> None:
        self._changes[scope_id, record_type, record_id] = False

    def add_tombstone(self, scope_id: str, record_type: RecordType, record_id: UUID) -> None:
        self._changes[scope_id, record_type, record_id] = True

    def add_move(
        self, source_scope_id: str, target_scope_id: str, record_type: RecordType, record_id: UUID
    ) -> None:
        self.add_tombstone(source_scope_id, record_type, record_id)
        self.add_change(target_scope_id, record_type, record_id)

    async def save(self) -> None:
        """Write the collected changes and notify the users who replicate the changed scopes."""
        if not self._changes:
            return
        new_change = insert(Change)
        upsert = new_change.on_conflict_do_update(
            index_elements=[Change.record_id, Change.record_type, Change.scope_id],
            set_={
                "changed_at": new_change.excluded.changed_at,
                "is_tombstone": new_change.excluded.is_tombstone,
            },
        )
        await insert_rows(self._session, upsert, self._assign_timestamps())
        for scope_id in {scope_id for scope_id, _, _ in self._changes}:
            await notify_scope_users(self._session, scope_id)
        self._changes.clear()

    def _assign_timestamps(self) -> list[dict[str, object]]:
        now = get_current_time()
        rows: list[dict[str, object]] = []
        for (scope_id, record_type, record_id), is_tombstone in self._changes.items():
            scope = self._scopes[scope_id]
            scope.last_changed_at = max(now, scope.last_changed_at + TIMESTAMP_INCREMENT)
            rows.append(
                {
                    "scope_id": scope_id,
                    "record_type": record_type,
                    "record_id": record_id,
                    "changed_at": scope.last_changed_at,
                    "is_tombstone": is_tombstone,
                }
            )
        return rows


async def lock_scopes(session: AsyncSession, scope_ids: Iterable[str]) -> ChangeLog:
    """Lock `scope_ids` until the transaction ends.

    The fixed order (family scopes, then personal scopes, each by id) prevents deadlocks, provided
    that a transaction takes all of its scope locks in one call.
    """
    scopes = await session.scalars(
        select(Scope)
        .where(Scope.id.in_(list(scope_ids)))
        .order_by(Scope.id.startswith(PERSONAL_SCOPE_PREFIX), Scope.id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    return ChangeLog(session, scopes)


async def notify_scope_users(session: AsyncSession, scope_id: str) -> None:
    """Queue a pull event for every user who replicates `scope_id`."""
    owner_id = parse_owner_id(scope_id)
    if is_personal_scope(scope_id):
        queue_notifications(session, [owner_id])
    else:
        member_ids = await session.scalars(select(User.id).where(User.family_id == owner_id))
        queue_notifications(session, member_ids)
