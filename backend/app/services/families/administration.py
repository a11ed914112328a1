"""The owner's operations that leave the member list unchanged."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.schemas.families import Family
from app.services.change_log import notify_scope_users
from app.services.families.details import describe_family, get_owned_family
from app.services.families.invite_codes import generate_invite_code
from app.services.membership import lock_membership
from app.services.scope_ids import get_family_scope_id


async def regenerate_invite_code(session: AsyncSession, owner_id: UUID) -> Family:
    membership, _ = await lock_membership(session, owner_id)
    family = await get_owned_family(session, membership)
    family.invite_code = await generate_invite_code(session)
    await notify_scope_users(session, get_family_scope_id(family.id))
    return await describe_family(session, membership)


async def transfer_ownership(session: AsyncSession, owner_id: UUID, new_owner_id: UUID) -> Family:
    membership, _ = await lock_membership(session, owner_id)
    family = await get_owned_family(session, membership)
    family.owner_id = membership.get_member(new_owner_id).id
    await notify_scope_users(session, get_family_scope_id(family.id))
    return await describe_family(session, membership)
