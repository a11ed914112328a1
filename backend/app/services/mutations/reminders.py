"""Handlers for the reminder.* mutations."""

from datetime import datetime
from uuid import UUID

from app.enums import RecordType, ReminderState
from app.errors import NotFoundError, ReminderLimitError
from app.limits import MAX_SCHEDULED_REMINDER_COUNT
from app.models import Reminder
from app.schemas.mutation_fields import ReminderCreateFields, ReminderUpdateFields
from app.services.mutations.batch import Batch, assign_fields
from app.services.scope_ids import get_personal_scope_id


def create_reminder(batch: Batch, reminder_id: UUID, fields: ReminderCreateFields) -> None:
    batch.get_active_visit(fields.visit_id)
    if _is_upcoming(batch, ReminderState.SCHEDULED, fields.fire_at):
        _check_reminder_limit(batch)
    batch.reserve_record_id(RecordType.REMINDER, reminder_id)
    reminder = Reminder(
        **fields.model_dump(), id=reminder_id, user_id=batch.user.id, state=ReminderState.SCHEDULED
    )
    batch.session.add(reminder)
    batch.reminders[reminder_id] = reminder
    batch.change_log.add_change(
        batch.membership.personal_scope_id, RecordType.REMINDER, reminder_id
    )


def update_reminder(batch: Batch, reminder_id: UUID, fields: ReminderUpdateFields) -> None:
    reminder = batch.reminders.get(reminder_id)
    if reminder is None or reminder.user_id != batch.user.id:
        raise NotFoundError
    # Raises for a reminder that is frozen with a snapshot.
    batch.get_active_visit(reminder.visit_id)
    was_upcoming = _is_upcoming(batch, reminder.state, reminder.fire_at)
    new_state, new_fire_at = fields.state or reminder.state, fields.fire_at or reminder.fire_at
    if not was_upcoming and _is_upcoming(batch, new_state, new_fire_at):
        _check_reminder_limit(batch)
    assign_fields(reminder, fields)
    batch.change_log.add_change(
        batch.membership.personal_scope_id, RecordType.REMINDER, reminder_id
    )


async def delete_visit_reminders(batch: Batch, visit_id: UUID) -> None:
    """Delete every member's reminders for `visit_id`."""
    for reminder in list(batch.reminders.values()):
        if reminder.visit_id == visit_id:
            await batch.delete_record(batch.reminders.pop(reminder.id))
            scope_id = get_personal_scope_id(reminder.user_id)
            batch.change_log.add_tombstone(scope_id, RecordType.REMINDER, reminder.id)


def _is_upcoming(batch: Batch, state: ReminderState, fire_at: datetime) -> bool:
    return state == ReminderState.SCHEDULED and fire_at > batch.now


def _check_reminder_limit(batch: Batch) -> None:
    """Raise unless the user may have one more upcoming reminder.

    Reminders frozen with a snapshot do not count, since the user can neither see nor cancel them.
    Copying the snapshot keeps them all, even above the limit: a device schedules the earliest.
    """
    upcoming_count = sum(
        _is_upcoming(batch, reminder.state, reminder.fire_at)
        for reminder in batch.reminders.values()
        if reminder.user_id == batch.user.id and batch.can_access_visit(reminder.visit_id)
    )
    if upcoming_count >= MAX_SCHEDULED_REMINDER_COUNT:
        raise ReminderLimitError
