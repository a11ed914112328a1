"""Copies all visits of a scope with a fixed number of bulk statements."""

from collections.abc import Mapping
from uuid import UUID, uuid4

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.clock import get_current_time
from app.database import insert_rows
from app.enums import RecordType
from app.models import JournalEntry, Visit
from app.services.change_log import ChangeLog
from app.services.families.private_records import copy_private_records
from app.services.label_index import LabelIndex


async def copy_scope(
    session: AsyncSession,
    change_log: ChangeLog,
    *,
    user_id: UUID,
    source_scope_id: str,
    target_scope_id: str,
) -> None:
    """Copy the visits that are not deleted under new ids.

    Their journals and labels are copied too, and so are the favourites and reminders of `user_id`.
    """
    visit_id_map = await _copy_visits(session, change_log, source_scope_id, target_scope_id)
    await _copy_entries(session, change_log, source_scope_id, target_scope_id, visit_id_map)
    await copy_private_records(session, change_log, user_id, source_scope_id, visit_id_map)


async def _copy_visits(
    session: AsyncSession, change_log: ChangeLog, source_scope_id: str, target_scope_id: str
) -> dict[UUID, UUID]:
    labels = LabelIndex(session, change_log)
    await labels.load_scopes([source_scope_id, target_scope_id])
    visits = await session.execute(
        select(Visit.__table__).where(Visit.scope_id == source_scope_id, ~Visit.deleted)
    )
    now = get_current_time()
    visit_id_map: dict[UUID, UUID] = {}
    copies = []
    for visit in visits:
        copy_id = uuid4()
        visit_id_map[visit.id] = copy_id
        copies.append(
            {
                **visit._asdict(),
                "id": copy_id,
                "scope_id": target_scope_id,
                "origin_id": visit.origin_id or visit.id,
                "label_ids": labels.map_label_ids(visit.label_ids, target_scope_id),
                "updated_at": now,
            }
        )
        change_log.add_change(target_scope_id, RecordType.VISIT, copy_id)
    await insert_rows(session, insert(Visit), copies)
    return visit_id_map


async def _copy_entries(
    session: AsyncSession,
    change_log: ChangeLog,
    source_scope_id: str,
    target_scope_id: str,
    visit_id_map: Mapping[UUID, UUID],
) -> None:
    entries = await session.execute(
        select(JournalEntry.__table__)
        .join(Visit)
        .where(Visit.scope_id == source_scope_id, ~Visit.deleted)
    )
    copies = []
    for entry in entries:
        copy_id = uuid4()
        copies.append({**entry._asdict(), "id": copy_id, "visit_id": visit_id_map[entry.visit_id]})
        change_log.add_change(target_scope_id, RecordType.JOURNAL_ENTRY, copy_id)
    await insert_rows(session, insert(JournalEntry), copies)
