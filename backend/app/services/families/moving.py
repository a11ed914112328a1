"""Moves all visits of a scope with a fixed number of bulk statements."""

from collections.abc import Container
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.clock import get_current_time
from app.enums import RecordType
from app.models import Change, JournalEntry, Visit
from app.services.change_log import ChangeLog
from app.services.label_index import LabelIndex, has_default_name


@dataclass(frozen=True)
class MoveResult:
    moved_visit_count: int
    skipped_visit_count: int


async def move_visits(
    session: AsyncSession, change_log: ChangeLog, source_scope_id: str, target_scope_id: str
) -> MoveResult:
    """Move the visits that are not deleted, except those whose origin the target holds or held.

    The target receives their labels, and the custom labels that no visit uses.
    """
    labels = LabelIndex(session, change_log)
    await labels.load_scopes([source_scope_id, target_scope_id])
    target_root_ids = await _load_known_root_ids(session, target_scope_id)
    # Of several copies with one origin, the most recently updated is the one that moves.
    visits = await session.execute(
        select(Visit.id, Visit.root_id, Visit.label_ids)
        .where(Visit.scope_id == source_scope_id, ~Visit.deleted)
        .order_by(Visit.updated_at.desc())
    )

    now = get_current_time()
    updates_by_visit_id: dict[UUID, dict[str, object]] = {}
    skipped_visit_count = 0
    used_label_ids: set[UUID] = set()
    for visit_id, root_id, label_ids in visits:
        used_label_ids.update(label_ids)
        if root_id in target_root_ids:
            skipped_visit_count += 1
            continue
        target_root_ids.add(root_id)
        updates_by_visit_id[visit_id] = {
            "id": visit_id,
            "scope_id": target_scope_id,
            "label_ids": labels.map_label_ids(label_ids, target_scope_id),
            "updated_at": now,
        }
        change_log.add_move(source_scope_id, target_scope_id, RecordType.VISIT, visit_id)

    # Default labels are excluded, so that one which the family deleted or renamed does not return.
    unused_labels = [
        label
        for label in labels.list_labels(source_scope_id)
        if label.id not in used_label_ids and not has_default_name(label)
    ]
    labels.merge_labels(unused_labels, target_scope_id)

    for entry_id in await _list_entry_ids(session, source_scope_id, updates_by_visit_id):
        change_log.add_move(source_scope_id, target_scope_id, RecordType.JOURNAL_ENTRY, entry_id)
    if updates_by_visit_id:
        await session.execute(update(Visit), list(updates_by_visit_id.values()))
    return MoveResult(len(updates_by_visit_id), skipped_visit_count)


async def _load_known_root_ids(session: AsyncSession, scope_id: str) -> set[UUID]:
    """Include purged visits, so that a member's copy cannot undo a deletion by the family."""
    root_ids = select(Visit.root_id).where(Visit.scope_id == scope_id)
    purged_ids = select(Change.record_id).where(
        Change.scope_id == scope_id, Change.record_type == RecordType.VISIT, Change.is_tombstone
    )
    return set(await session.scalars(root_ids.union(purged_ids)))


async def _list_entry_ids(
    session: AsyncSession, scope_id: str, visit_ids: Container[UUID]
) -> list[UUID]:
    # Filtered in Python, since `visit_ids` can exceed the parameter limit of a statement.
    entries = await session.execute(
        select(JournalEntry.id, JournalEntry.visit_id).join(Visit).where(Visit.scope_id == scope_id)
    )
    return [entry_id for entry_id, visit_id in entries if visit_id in visit_ids]
