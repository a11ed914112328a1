"""Reads a user's account state and the changes after their cursors."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Scope, Snapshot
from app.schemas.auth import User
from app.schemas.families import PendingSnapshot
from app.schemas.sync import PullResponse
from app.services.change_pages import read_scope_changes
from app.services.families.details import describe_family
from app.services.membership import load_membership


async def pull_changes(
    session: AsyncSession, user_id: UUID, cursors: Mapping[str, datetime]
) -> PullResponse:
    # The membership check and the records must come from one database snapshot. Otherwise a member
    # who is removed during the pull would receive later writes.
    await session.commit()
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})

    membership = await load_membership(session, user_id)
    snapshots = await session.scalars(
        select(Snapshot).where(Snapshot.user_id == user_id).order_by(Snapshot.created_at)
    )
    scopes = await session.scalars(
        select(Scope).where(Scope.id.in_(membership.accessible_scope_ids)).order_by(Scope.id)
    )
    return PullResponse(
        user=User.model_validate(membership.user),
        family=await describe_family(session, membership) if membership.user.family_id else None,
        pending_snapshots=[PendingSnapshot.model_validate(snapshot) for snapshot in snapshots],
        scopes=[
            await read_scope_changes(session, scope, cursors.get(scope.id)) for scope in scopes
        ],
    )
