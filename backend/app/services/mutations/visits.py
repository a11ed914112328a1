"""Handlers for the visit.* mutations."""

from datetime import UTC, date, datetime, time
from uuid import UUID

from sqlalchemy import exists, func, select

from app.enums import RecordType
from app.errors import AlreadySharedError, NotFoundError
from app.models import JournalEntry, Visit
from app.schemas.mutation_fields import VisitCreateFields, VisitMoveFields, VisitUpdateFields
from app.services.mutations.batch import Batch, assign_fields
from app.services.mutations.favourites import delete_favourite
from app.services.mutations.labels import resolve_label_ids
from app.services.mutations.reminders import delete_visit_reminders


def create_visit(batch: Batch, visit_id: UUID, fields: VisitCreateFields) -> None:
    batch.reserve_record_id(RecordType.VISIT, visit_id)
    scope_id = batch.resolve_scope_id(fields.scope_id)
    visit = Visit(
        **fields.model_dump(exclude={"scope_id", "label_ids", "created_at"}),
        id=visit_id,
        scope_id=scope_id,
        label_ids=resolve_label_ids(batch, fields.label_ids, scope_id),
        last_visit_at=_convert_to_timestamp(fields.first_contact_at),
        created_by=batch.user.id,
        created_at=fields.created_at or batch.now,
        deleted=False,
    )
    batch.session.add(visit)
    batch.visits[visit_id] = visit
    batch.mark_visit_changed(visit)


def update_visit(batch: Batch, visit_id: UUID, fields: VisitUpdateFields) -> None:
    visit = batch.get_active_visit(visit_id)
    assign_fields(visit, fields)
    if fields.label_ids is not None:
        visit.label_ids = resolve_label_ids(batch, fields.label_ids, visit.scope_id)
    if fields.first_contact_at is not None:
        batch.stale_visit_ids.add(visit_id)
    batch.mark_visit_changed(visit)


async def move_visit(batch: Batch, visit_id: UUID, fields: VisitMoveFields) -> None:
    if fields.scope_id != batch.membership.family_scope_id:
        raise NotFoundError
    visit = batch.get_active_visit(visit_id)
    source_scope_id, target_scope_id = visit.scope_id, fields.scope_id
    if source_scope_id == target_scope_id:
        return
    has_duplicate = exists().where(
        Visit.scope_id == target_scope_id, Visit.root_id == visit.root_id
    )
    if await batch.session.scalar(select(has_duplicate)):
        raise AlreadySharedError

    visit.scope_id = target_scope_id
    visit.label_ids = resolve_label_ids(batch, visit.label_ids, target_scope_id)
    visit.updated_at = batch.now
    batch.change_log.add_move(source_scope_id, target_scope_id, RecordType.VISIT, visit_id)
    entry_ids = select(JournalEntry.id).where(JournalEntry.visit_id == visit_id)
    for entry_id in await batch.session.scalars(entry_ids):
        batch.change_log.add_move(
            source_scope_id, target_scope_id, RecordType.JOURNAL_ENTRY, entry_id
        )


async def delete_visit(batch: Batch, visit_id: UUID) -> None:
    if visit_id not in batch.visits:
        return
    visit = batch.get_visit(visit_id)
    if visit.deleted:
        return
    visit.deleted = True
    visit.deleted_at = batch.now
    batch.mark_visit_changed(visit)
    for member in batch.membership.members:
        await delete_favourite(batch, visit_id, member.id)
    await delete_visit_reminders(batch, visit_id)


def restore_visit(batch: Batch, visit_id: UUID) -> None:
    visit = batch.get_visit(visit_id)
    if visit.deleted:
        visit.deleted = False
        visit.deleted_at = None
        batch.mark_visit_changed(visit)


async def recompute_last_visit_times(batch: Batch) -> None:
    """Set last_visit_at of each stale visit to the later of its first contact and last entry."""
    if not batch.stale_visit_ids:
        return
    rows = await batch.session.execute(
        select(JournalEntry.visit_id, func.max(JournalEntry.at).label("at"))
        .where(JournalEntry.visit_id.in_(batch.stale_visit_ids))
        .group_by(JournalEntry.visit_id)
    )
    last_entry_times = {row.visit_id: row.at for row in rows}
    for visit_id in batch.stale_visit_ids:
        visit = batch.visits[visit_id]
        first_contact_time = _convert_to_timestamp(visit.first_contact_at)
        last_visit_at = max(first_contact_time, last_entry_times.get(visit_id, first_contact_time))
        if last_visit_at != visit.last_visit_at:
            visit.last_visit_at = last_visit_at
            batch.mark_visit_changed(visit)


def _convert_to_timestamp(calendar_date: date) -> datetime:
    return datetime.combine(calendar_date, time.min, UTC)
