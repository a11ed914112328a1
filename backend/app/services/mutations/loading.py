"""Loads the records that a list of mutations refers to, with at most one query per table."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, or_, select

from app.enums import ReminderState
from app.models import Change, Favourite, JournalEntry, LabelAlias, Reminder, Visit
from app.schemas.mutations import (
    JournalEntryCreateMutation,
    Mutation,
    ReminderCreateMutation,
    VisitCreateMutation,
    VisitUpdateMutation,
)
from app.services.mutations.batch import Batch


async def load_records(batch: Batch, mutations: Sequence[Mutation]) -> None:
    await _load_used_record_ids(batch, mutations)
    await _load_labels(batch, mutations)
    await _load_favourites(batch, mutations)
    await _load_entries(batch, mutations)
    await _load_reminders(batch, mutations)
    # Last, because it includes the visits of the loaded entries and reminders.
    await _load_visits(batch, mutations)


def _get_record_ids(mutations: Sequence[Mutation], *mutation_types: str) -> set[UUID]:
    return {mutation.record_id for mutation in mutations if mutation.type in mutation_types}


async def _load_used_record_ids(batch: Batch, mutations: Sequence[Mutation]) -> None:
    record_ids = _get_record_ids(
        mutations, "visit.create", "journalEntry.create", "label.create", "reminder.create"
    )
    if record_ids:
        rows = await batch.session.execute(
            select(Change.record_type, Change.record_id).where(Change.record_id.in_(record_ids))
        )
        batch.used_record_ids = {(row.record_type, row.record_id) for row in rows}


async def _load_labels(batch: Batch, mutations: Sequence[Mutation]) -> None:
    assigned_label_ids = {
        label_id
        for mutation in mutations
        if isinstance(mutation, VisitCreateMutation | VisitUpdateMutation)
        for label_id in mutation.fields.label_ids or []
    }
    if assigned_label_ids:
        aliases = await batch.session.scalars(
            select(LabelAlias).where(LabelAlias.id.in_(assigned_label_ids))
        )
        batch.label_ids_by_alias = {alias.id: alias.label_id for alias in aliases}
    if assigned_label_ids or _get_record_ids(
        mutations, "label.create", "label.update", "label.delete", "visit.move"
    ):
        await batch.labels.load_scopes(batch.membership.accessible_scope_ids)


async def _load_favourites(batch: Batch, mutations: Sequence[Mutation]) -> None:
    visit_ids = _get_record_ids(mutations, "favourite.create", "favourite.delete", "visit.delete")
    if visit_ids:
        # Excludes the favourites that are frozen with a snapshot.
        is_accessible = Visit.scope_id.in_(batch.membership.accessible_scope_ids)
        query = select(Favourite).join(Visit).where(Visit.id.in_(visit_ids), is_accessible)
        for favourite in await batch.session.scalars(query):
            batch.favourites[favourite.user_id, favourite.visit_id] = favourite


async def _load_entries(batch: Batch, mutations: Sequence[Mutation]) -> None:
    entry_ids = _get_record_ids(mutations, "journalEntry.update", "journalEntry.delete")
    if entry_ids:
        query = select(JournalEntry).where(JournalEntry.id.in_(entry_ids))
        batch.entries = {entry.id: entry for entry in await batch.session.scalars(query)}


async def _load_reminders(batch: Batch, mutations: Sequence[Mutation]) -> None:
    reminder_ids = _get_record_ids(mutations, "reminder.create", "reminder.update")
    deleted_visit_ids = _get_record_ids(mutations, "visit.delete")
    if reminder_ids or deleted_visit_ids:
        counts_towards_limit = and_(
            Reminder.user_id == batch.user.id,
            Reminder.state == ReminderState.SCHEDULED,
            Reminder.fire_at > batch.now,
        )
        reminders = await batch.session.scalars(
            select(Reminder).where(
                or_(
                    Reminder.id.in_(reminder_ids),
                    Reminder.visit_id.in_(deleted_visit_ids),
                    counts_towards_limit,
                )
            )
        )
        batch.reminders = {reminder.id: reminder for reminder in reminders}


async def _load_visits(batch: Batch, mutations: Sequence[Mutation]) -> None:
    visit_ids = _get_record_ids(
        mutations, "visit.update", "visit.move", "visit.delete", "visit.restore", "favourite.create"
    )
    visit_ids.update(
        mutation.fields.visit_id
        for mutation in mutations
        if isinstance(mutation, JournalEntryCreateMutation | ReminderCreateMutation)
    )
    visit_ids.update(entry.visit_id for entry in batch.entries.values())
    visit_ids.update(reminder.visit_id for reminder in batch.reminders.values())
    if visit_ids:
        query = select(Visit).where(Visit.id.in_(visit_ids))
        batch.visits = {visit.id: visit for visit in await batch.session.scalars(query)}
