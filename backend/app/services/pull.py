"""Reads a user's account state and the changes after their cursors."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Scope, Snapshot
from app.schemas.auth import User
from app.schemas.families import PendingSnapshot
from app.schemas.sync import PullResponse
from app.services.change_pages import read_scope_changes
from app.services.families.details import describe_family
from app.services.membership import load_membership

SNAPSHOTS_QUERY = (
    select(Snapshot).where(Snapshot.user_id == bindparam("user_id")).order_by(Snapshot.created_at)
)
SCOPES_QUERY = select(Scope).where(Scope.id.in_(bindparam("scope_ids"))).order_by(Scope.id)


async def pull_changes(
    session: AsyncSession, user_id: UUID, cursors: Mapping[str, datetime]
) -> PullResponse:
    # The membership check and the records must come from one database snapshot. Otherwise a member
    # who is removed during the pull would receive later writes.
    await session.commit()
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})

    membership = await load_membership(session, user_id)
    snapshots = await session.scalars(SNAPSHOTS_QUERY, {"user_id": user_id})
    scopes = await session.scalars(SCOPES_QUERY, {"scope_ids": membership.accessible_scope_ids})
    return PullResponse(
        user=User.model_validate(membership.user),
        family=await describe_family(session, membership) if membership.user.family_id else None,
        pending_snapshots=[PendingSnapshot.model_validate(snapshot) for snapshot in snapshots],
        scopes=[
            await read_scope_changes(session, scope, cursors.get(scope.id)) for scope in scopes
        ],
    )
