"""Changes a user's display name."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.enums import RecordType
from app.models import JournalEntry, Visit
from app.schemas.auth import User
from app.services.change_log import notify_scope_users
from app.services.membership import lock_membership


async def rename_user(session: AsyncSession, user_id: UUID, display_name: str) -> User:
    """Also rename the author of the user's entries. A former family keeps the previous name."""
    membership, change_log = await lock_membership(session, user_id)
    membership.user.display_name = display_name
    for scope_id in membership.accessible_scope_ids:
        entry_ids = await session.scalars(
            update(JournalEntry)
            .where(
                JournalEntry.author_id == user_id,
                JournalEntry.author_name != display_name,
                JournalEntry.visit_id.in_(select(Visit.id).where(Visit.scope_id == scope_id)),
            )
            .values(author_name=display_name)
            .returning(JournalEntry.id)
        )
        for entry_id in entry_ids:
            change_log.add_change(scope_id, RecordType.JOURNAL_ENTRY, entry_id)
        # The member list changes even if no entry does.
        await notify_scope_users(session, scope_id)
    await change_log.save()
    return User.model_validate(membership.user)
