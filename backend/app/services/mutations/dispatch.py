from typing import assert_never

from app.schemas.mutations import Mutation
from app.services.mutations import favourites, journal_entries, labels, reminders, visits
from app.services.mutations.batch import Batch


async def apply_mutation(batch: Batch, mutation: Mutation) -> None:
    """Apply `mutation` to `batch`, or raise a DomainError and leave `batch` unchanged."""
    record_id = mutation.record_id
    match mutation.type:
        case "visit.create":
            visits.create_visit(batch, record_id, mutation.fields)
        case "visit.update":
            visits.update_visit(batch, record_id, mutation.fields)
        case "visit.move":
            await visits.move_visit(batch, record_id, mutation.fields)
        case "visit.delete":
            await visits.delete_visit(batch, record_id)
        case "visit.restore":
            visits.restore_visit(batch, record_id)
        case "journalEntry.create":
            journal_entries.create_entry(batch, record_id, mutation.fields)
        case "journalEntry.update":
            journal_entries.update_entry(batch, record_id, mutation.fields)
        case "journalEntry.delete":
            await journal_entries.delete_entry(batch, record_id)
        case "label.create":
            await labels.create_label(batch, record_id, mutation.fields)
        case "label.update":
            await labels.update_label(batch, record_id, mutation.fields)
        case "label.delete":
            await labels.delete_label(batch, record_id)
        case "favourite.create":
            favourites.create_favourite(batch, record_id)
        case "favourite.delete":
            await favourites.delete_favourite(batch, record_id, batch.user.id)
        case "reminder.create":
            reminders.create_reminder(batch, record_id, mutation.fields)
        case "reminder.update":
            reminders.update_reminder(batch, record_id, mutation.fields)
        case _:
            assert_never(mutation)
