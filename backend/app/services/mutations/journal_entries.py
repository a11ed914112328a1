"""Handlers for the journalEntry.* mutations."""

from uuid import UUID

from app.enums import RecordType
from app.errors import NotFoundError
from app.models import JournalEntry
from app.schemas.mutation_fields import JournalEntryCreateFields, JournalEntryUpdateFields
from app.services.mutations.batch import Batch, assign_fields


def create_entry(batch: Batch, entry_id: UUID, fields: JournalEntryCreateFields) -> None:
    visit = batch.get_active_visit(fields.visit_id)
    batch.reserve_record_id(RecordType.JOURNAL_ENTRY, entry_id)
    entry = JournalEntry(
        **fields.model_dump(),
        id=entry_id,
        author_id=batch.user.id,
        author_name=batch.user.display_name,
        updated_at=batch.now,
    )
    batch.session.add(entry)
    batch.entries[entry_id] = entry
    batch.stale_visit_ids.add(visit.id)
    batch.change_log.add_change(visit.scope_id, RecordType.JOURNAL_ENTRY, entry_id)


def update_entry(batch: Batch, entry_id: UUID, fields: JournalEntryUpdateFields) -> None:
    entry = batch.entries.get(entry_id)
    if entry is None:
        raise NotFoundError
    visit = batch.get_active_visit(entry.visit_id)
    assign_fields(entry, fields)
    entry.updated_at = batch.now
    if fields.at is not None:
        batch.stale_visit_ids.add(visit.id)
    batch.change_log.add_change(visit.scope_id, RecordType.JOURNAL_ENTRY, entry_id)


async def delete_entry(batch: Batch, entry_id: UUID) -> None:
    if entry_id not in batch.entries:
        return
    visit = batch.get_visit(batch.entries[entry_id].visit_id)
    await batch.delete_record(batch.entries.pop(entry_id))
    batch.stale_visit_ids.add(visit.id)
    batch.change_log.add_tombstone(visit.scope_id, RecordType.JOURNAL_ENTRY, entry_id)
