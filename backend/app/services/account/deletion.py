"""Deletes an account, and anonymizes the records that it contributed to other scopes."""

from uuid import UUID

from sqlalchemy import delete, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.enums import RecordType
from app.errors import OwnerMustTransferError
from app.models import DeletedAccount, Family, JournalEntry, Scope, Snapshot, User, Visit
from app.services.account.credentials import confirm_password, lock_confirmed_user
from app.services.auth_sessions import revoke_user_sessions
from app.services.change_log import ChangeLog, notify_scope_users
from app.services.families.snapshots import delete_snapshot
from app.services.membership import Membership, lock_membership


async def delete_account(session: AsyncSession, user_id: UUID, password: str) -> None:
    confirmed_hash = await confirm_password(session, user_id, password)
    membership, change_log = await _lock_referring_scopes(session, user_id)
    await lock_confirmed_user(session, user_id, confirmed_hash)
    if await session.scalar(select(Family.id).where(Family.owner_id == user_id)):
        raise OwnerMustTransferError

    for snapshot in await session.scalars(select(Snapshot).where(Snapshot.user_id == user_id)):
        await delete_snapshot(session, snapshot)
    # Cascades to the personal visits, journals and labels.
    await session.execute(delete(Scope).where(Scope.id == membership.personal_scope_id))
    await _anonymize_visits(session, change_log, user_id)
    await _anonymize_entries(session, change_log, user_id)
    await change_log.save()

    await revoke_user_sessions(session, user_id)
    # Cascades to the favourites, reminders, reset code and mutation results.
    await session.execute(delete(User).where(User.id == user_id))
    session.add(DeletedAccount(user_id=user_id))
    if membership.family_scope_id is not None:
        await notify_scope_users(session, membership.family_scope_id)


async def _lock_referring_scopes(
    session: AsyncSession, user_id: UUID
) -> tuple[Membership, ChangeLog]:
    """Lock the user's own scopes and every scope with a visit, entry or snapshot of theirs."""
    scope_id_query = union(
        select(Visit.scope_id).where(Visit.created_by == user_id),
        select(Visit.scope_id).join(JournalEntry).where(JournalEntry.author_id == user_id),
        select(Snapshot.scope_id).where(Snapshot.user_id == user_id),
    )
    while True:
        scope_ids = set(await session.scalars(scope_id_query))
        membership, change_log = await lock_membership(session, user_id, scope_ids)
        if set(await session.scalars(scope_id_query)) <= scope_ids:
            return membership, change_log
        # Records were copied to another scope while the locks were awaited.
        await session.rollback()


async def _anonymize_visits(session: AsyncSession, change_log: ChangeLog, user_id: UUID) -> None:
    visits = await session.execute(
        update(Visit)
        .where(Visit.created_by == user_id)
        .values(created_by=None)
        .returning(Visit.scope_id, Visit.id)
    )
    for scope_id, visit_id in visits:
        change_log.add_change(scope_id, RecordType.VISIT, visit_id)


async def _anonymize_entries(session: AsyncSession, change_log: ChangeLog, user_id: UUID) -> None:
    is_authored = JournalEntry.author_id == user_id
    entries = await session.execute(
        select(Visit.scope_id, JournalEntry.id).join(JournalEntry).where(is_authored)
    )
    for scope_id, entry_id in entries:
        change_log.add_change(scope_id, RecordType.JOURNAL_ENTRY, entry_id)
    await session.execute(
        update(JournalEntry).where(is_authored).values(author_id=None, author_name=None)
    )
