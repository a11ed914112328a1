"""Snapshots: the family's visits as they were when a member was removed or the family dissolved.

A snapshot refers to a frozen scope, which has no members and so can be neither pulled nor written.
"""

from uuid import UUID, uuid4

from sqlalchemy import delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.clock import get_current_time
from app.database import queue_notifications
from app.enums import SnapshotReason
from app.errors import NotFoundError
from app.models import Scope, Snapshot, Visit
from app.services.change_log import ChangeLog
from app.services.families.copying import copy_scope
from app.services.families.private_records import delete_private_records
from app.services.membership import lock_membership


async def create_frozen_copy(session: AsyncSession, user_id: UUID, source_scope_id: str) -> str:
    """Copy a locked scope to a new frozen scope, and return the id of the new scope."""
    frozen_scope_id = str(uuid4())
    # No device replicates the copies, so this change log is never saved.
    change_log = ChangeLog(session)
    await change_log.create_scope(frozen_scope_id)
    await copy_scope(
        session,
        change_log,
        user_id=user_id,
        source_scope_id=source_scope_id,
        target_scope_id=frozen_scope_id,
    )
    return frozen_scope_id


async def create_snapshot(
    session: AsyncSession, *, user_id: UUID, scope_id: str, family_name: str, reason: SnapshotReason
) -> None:
    count_query = select(func.count()).where(Visit.scope_id == scope_id, ~Visit.deleted)
    snapshot = Snapshot(
        id=uuid4(),
        user_id=user_id,
        scope_id=scope_id,
        family_name=family_name,
        reason=reason,
        visit_count=await session.scalar(count_query),
        created_at=get_current_time(),
    )
    session.add(snapshot)


async def resolve_snapshot(
    session: AsyncSession, user_id: UUID, snapshot_id: UUID, *, should_copy_visits: bool
) -> None:
    query = select(Snapshot).where(Snapshot.id == snapshot_id, Snapshot.user_id == user_id)
    scope_ids = [snapshot.scope_id for snapshot in await session.scalars(query)]
    membership, change_log = await lock_membership(session, user_id, scope_ids)
    # Read again under the lock, so that two concurrent requests cannot both copy.
    snapshot = await session.scalar(query)
    if snapshot is None:
        raise NotFoundError
    if should_copy_visits:
        await copy_scope(
            session,
            change_log,
            user_id=user_id,
            source_scope_id=snapshot.scope_id,
            target_scope_id=membership.personal_scope_id,
        )
    await delete_snapshot(session, snapshot)
    await change_log.save()


async def delete_snapshot(session: AsyncSession, snapshot: Snapshot) -> None:
    """Delete `snapshot`, and its scope if no other snapshot uses it. Lock that scope first."""
    await delete_private_records(session, snapshot.user_id, snapshot.scope_id)
    await session.delete(snapshot)
    if not await session.scalar(select(exists().where(Snapshot.scope_id == snapshot.scope_id))):
        await session.execute(delete(Scope).where(Scope.id == snapshot.scope_id))
    queue_notifications(session, [snapshot.user_id])
