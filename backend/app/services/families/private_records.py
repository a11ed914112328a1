"""One user's favourites and reminders on the visits of one scope."""

from collections.abc import Mapping
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.database import insert_rows
from app.enums import RecordType
from app.models import Favourite, Reminder, Visit
from app.services.change_log import ChangeLog
from app.services.scope_ids import get_personal_scope_id


async def copy_private_records(
    session: AsyncSession,
    change_log: ChangeLog,
    user_id: UUID,
    scope_id: str,
    visit_id_map: Mapping[UUID, UUID],
) -> None:
    """Copy the records to the visits that `visit_id_map` assigns to the visits of `scope_id`."""
    favourites = await session.execute(
        select(Favourite.__table__).where(_build_filter(Favourite, user_id, scope_id))
    )
    favourite_copies = [
        {**favourite._asdict(), "visit_id": visit_id_map[favourite.visit_id]}
        for favourite in favourites
    ]
    reminders = await session.execute(
        select(Reminder.__table__).where(_build_filter(Reminder, user_id, scope_id))
    )
    reminder_copies = [
        {
            **reminder._asdict(),
            "id": uuid4(),
            "visit_id": visit_id_map[reminder.visit_id],
            "local_notification_id": None,
        }
        for reminder in reminders
    ]
    # A visit that was merged into an earlier copy may be a favourite already.
    await insert_rows(session, insert(Favourite).on_conflict_do_nothing(), favourite_copies)
    await insert_rows(session, insert(Reminder), reminder_copies)

    personal_scope_id = get_personal_scope_id(user_id)
    for row in favourite_copies:
        change_log.add_change(personal_scope_id, RecordType.FAVOURITE, row["visit_id"])
    for row in reminder_copies:
        change_log.add_change(personal_scope_id, RecordType.REMINDER, row["id"])


async def tombstone_private_records(
    session: AsyncSession, change_log: ChangeLog, user_id: UUID, scope_id: str
) -> None:
    """Remove the records from the user's devices. The rows remain."""
    personal_scope_id = get_personal_scope_id(user_id)
    visit_ids = select(Favourite.visit_id).where(_build_filter(Favourite, user_id, scope_id))
    for visit_id in await session.scalars(visit_ids):
        change_log.add_tombstone(personal_scope_id, RecordType.FAVOURITE, visit_id)
    reminder_ids = select(Reminder.id).where(_build_filter(Reminder, user_id, scope_id))
    for reminder_id in await session.scalars(reminder_ids):
        change_log.add_tombstone(personal_scope_id, RecordType.REMINDER, reminder_id)


async def delete_private_records(session: AsyncSession, user_id: UUID, scope_id: str) -> None:
    await session.execute(delete(Favourite).where(_build_filter(Favourite, user_id, scope_id)))
    await session.execute(delete(Reminder).where(_build_filter(Reminder, user_id, scope_id)))


def _build_filter(
    model: type[Favourite | Reminder], user_id: UUID, scope_id: str
) -> ColumnElement[bool]:
    visit_ids = select(Visit.id).where(Visit.scope_id == scope_id)
    return and_(model.user_id == user_id, model.visit_id.in_(visit_ids))
