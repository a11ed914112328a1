"""Permanently deletes expired data. Any number of processes may run a purge at the same time."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, delete, inspect, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.clock import get_current_time
from app.database import Database
from app.enums import RecordType
from app.models import AuthSession, Base, JournalEntry, PasswordReset, RateLimitCounter, Visit
from app.services.auth_sessions import SESSION_IDLE_TIMEOUT
from app.services.change_log import lock_scopes
from app.services.scope_ids import is_personal_scope

DELETED_VISIT_RETENTION = timedelta(days=30)


async def purge_expired_data(database: Database) -> None:
    now = get_current_time()
    deletion_cutoff = now - DELETED_VISIT_RETENTION
    idle_cutoff = now - SESSION_IDLE_TIMEOUT
    async with database.open_session() as session:
        await _delete_unlocked_rows(session, AuthSession, AuthSession.last_used_at < idle_cutoff)
        await _delete_unlocked_rows(session, PasswordReset, PasswordReset.expires_at < now)
        await _delete_unlocked_rows(session, RateLimitCounter, RateLimitCounter.expires_at < now)
        scope_id_query = select(Visit.scope_id).where(Visit.deleted_at < deletion_cutoff)
        scope_ids = list(await session.scalars(scope_id_query.distinct()))
    # One transaction per scope, so that the purge never holds more than one scope lock.
    for scope_id in scope_ids:
        async with database.open_session() as session:
            await _purge_visits(session, scope_id, deletion_cutoff)


async def _delete_unlocked_rows(
    session: AsyncSession, model: type[Base], is_expired: ColumnElement[bool]
) -> None:
    """Leave locked rows to the next purge, so that this one cannot deadlock with a request."""
    [primary_key] = inspect(model).primary_key
    expired_keys = select(primary_key).where(is_expired).with_for_update(skip_locked=True)
    await session.execute(delete(model).where(primary_key.in_(expired_keys)))


async def _purge_visits(session: AsyncSession, scope_id: str, deletion_cutoff: datetime) -> None:
    # The visits are selected under the lock, so a concurrently restored visit is kept.
    change_log = await lock_scopes(session, [scope_id])
    is_expired = and_(Visit.scope_id == scope_id, Visit.deleted_at < deletion_cutoff)
    for entry_id in await session.scalars(select(JournalEntry.id).join(Visit).where(is_expired)):
        change_log.add_tombstone(scope_id, RecordType.JOURNAL_ENTRY, entry_id)
    deletion = delete(Visit).where(is_expired).returning(Visit.id, Visit.origin_id)
    for visit_id, origin_id in await session.execute(deletion):
        change_log.add_tombstone(scope_id, RecordType.VISIT, visit_id)
        if origin_id is not None and not is_personal_scope(scope_id):
            # Makes move_visits skip the other copies of this visit.
            change_log.add_tombstone(scope_id, RecordType.VISIT, origin_id)
    await change_log.save()
