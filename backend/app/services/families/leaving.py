"""The ways in which a membership ends: leaving, removal and dissolving."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from app.enums import SnapshotReason
from app.errors import OwnerMustTransferError
from app.models import Family, User
from app.services.change_log import ChangeLog, notify_scope_users
from app.services.families.copying import copy_scope
from app.services.families.details import get_family, get_owned_family
from app.services.families.invite_codes import generate_invite_code
from app.services.families.private_records import delete_private_records, tombstone_private_records
from app.services.families.snapshots import create_frozen_copy, create_snapshot
from app.services.membership import lock_membership
from app.services.scope_ids import get_family_scope_id


async def leave_family(session: AsyncSession, user_id: UUID, *, should_copy_visits: bool) -> None:
    membership, change_log = await lock_membership(session, user_id)
    family = await get_family(session, membership)
    if family.owner_id == user_id:
        raise OwnerMustTransferError
    scope_id = get_family_scope_id(family.id)
    if should_copy_visits:
        await copy_scope(
            session,
            change_log,
            user_id=user_id,
            source_scope_id=scope_id,
            target_scope_id=membership.personal_scope_id,
        )
    await _end_membership(session, change_log, family, membership.user)
    await delete_private_records(session, user_id, scope_id)
    await change_log.save()


async def remove_member(session: AsyncSession, owner_id: UUID, member_id: UUID) -> None:
    membership, change_log = await lock_membership(session, owner_id)
    family = await get_owned_family(session, membership)
    member = membership.get_member(member_id)
    if member_id == owner_id:
        raise OwnerMustTransferError
    scope_id = get_family_scope_id(family.id)
    await create_snapshot(
        session,
        user_id=member_id,
        scope_id=await create_frozen_copy(session, member_id, scope_id),
        family_name=family.name,
        reason=SnapshotReason.REMOVED,
    )
    await _end_membership(session, change_log, family, member)
    await delete_private_records(session, member_id, scope_id)
    # The removed member knows the current code.
    family.invite_code = await generate_invite_code(session)
    await change_log.save()


async def dissolve_family(session: AsyncSession, owner_id: UUID) -> None:
    membership, change_log = await lock_membership(session, owner_id)
    family = await get_owned_family(session, membership)
    for member in membership.members:
        # Without members the family's scope is frozen, so all snapshots share it without a copy.
        await create_snapshot(
            session,
            user_id=member.id,
            scope_id=get_family_scope_id(family.id),
            family_name=family.name,
            reason=SnapshotReason.DISSOLVED,
        )
        await _end_membership(session, change_log, family, member)
    await session.execute(delete(Family).where(Family.id == family.id))
    await change_log.save()


async def _end_membership(
    session: AsyncSession, change_log: ChangeLog, family: Family, member: User
) -> None:
    scope_id = get_family_scope_id(family.id)
    # Before family_id is cleared, so that the departing member is notified too.
    await notify_scope_users(session, scope_id)
    await tombstone_private_records(session, change_log, member.id, scope_id)
    member.family_id = None
    member.joined_family_at = None
