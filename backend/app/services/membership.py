"""Determines which scopes a user may access, and locks them for writing."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import NotFoundError
from app.models import User
from app.services.auth_sessions import build_token_error
from app.services.change_log import ChangeLog, lock_scopes
from app.services.scope_ids import get_family_scope_id, get_personal_scope_id

FAMILY_ID_QUERY = select(User.family_id).where(User.id == bindparam("user_id")).correlate(None)
MEMBERS_QUERY = (
    select(User)
    .where(
        or_(User.id == bindparam("user_id"), User.family_id == FAMILY_ID_QUERY.scalar_subquery())
    )
    .order_by(User.joined_family_at, User.id)
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class Membership:
    user: User
    # The family's members in joining order, or only `user` when there is no family.
    members: Sequence[User]

    @property
    def personal_scope_id(self) -> str:
        return get_personal_scope_id(self.user.id)

    @property
    def family_scope_id(self) -> str | None:
        return get_family_scope_id(self.user.family_id) if self.user.family_id else None

    @property
    def accessible_scope_ids(self) -> list[str]:
        if self.family_scope_id is None:
            return [self.personal_scope_id]
        return [self.family_scope_id, self.personal_scope_id]

    @property
    def affected_scope_ids(self) -> set[str]:
        """The scopes that a write can change: deleting a visit deletes every member's favourite."""
        member_scope_ids = {get_personal_scope_id(member.id) for member in self.members}
        return member_scope_ids.union(self.accessible_scope_ids)

    def get_member(self, member_id: UUID) -> User:
        for member in self.members:
            if member.id == member_id:
                return member
        raise NotFoundError("userId is not a member of the family")


async def load_membership(session: AsyncSession, user_id: UUID) -> Membership:
    members = (await session.scalars(MEMBERS_QUERY, {"user_id": user_id})).all()
    user = next((member for member in members if member.id == user_id), None)
    if user is None:
        # The account was deleted after the request was authenticated.
        raise await build_token_error(session, user_id)
    return Membership(user, members)


async def lock_membership(
    session: AsyncSession, user_id: UUID, extra_scope_ids: Collection[str] = ()
) -> tuple[Membership, ChangeLog]:
    """Lock `extra_scope_ids` and every scope that the user's writes can affect.

    The returned membership cannot change until the transaction ends. If it changes while the locks
    are awaited, `session` is rolled back to keep the lock order, so call this before any write.
    """
    while True:
        scope_ids = (await load_membership(session, user_id)).affected_scope_ids
        change_log = await lock_scopes(session, scope_ids.union(extra_scope_ids))
        membership = await load_membership(session, user_id)
        if membership.affected_scope_ids <= scope_ids:
            return membership, change_log
        await session.rollback()
