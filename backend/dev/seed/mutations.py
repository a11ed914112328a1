"""Converts a seed visit to the mutations that the family's devices would have pushed."""

from collections.abc import Iterator, Mapping
from datetime import datetime, time, timedelta
from uuid import UUID, uuid4

from app.clock import get_current_time
from dev.seed.data_files import SeedEntry, SeedVisit

# The display name of the user who pushes the mutation, and its payload.
AuthoredMutation = tuple[str, dict[str, object]]

DEFAULT_CONTACT_TIME = time(10, 0)


def build_mutation(mutation_type: str, record_id: UUID, /, **fields: object) -> dict[str, object]:
    return {"id": str(uuid4()), "type": mutation_type, "recordId": record_id, "fields": fields}


def generate_visit_mutations(
    visit: SeedVisit, scope_id: str, label_ids: Mapping[str, UUID], owner_name: str
) -> Iterator[AuthoredMutation]:
    visit_id = uuid4()
    creator_name = visit.entries[0].author if visit.entries else owner_name
    yield creator_name, _build_visit_create(visit, visit_id, scope_id, label_ids)
    for entry in visit.entries:
        for mutation in _generate_entry_mutations(entry, visit_id):
            yield entry.author, mutation
    for display_name in visit.starred_by:
        yield display_name, build_mutation("favourite.create", visit_id)
    if visit.is_deleted:
        yield creator_name, build_mutation("visit.delete", visit_id)


def _build_visit_create(
    visit: SeedVisit, visit_id: UUID, scope_id: str, label_ids: Mapping[str, UUID]
) -> dict[str, object]:
    if visit.entries:
        created_at = _build_local_time(visit.entries[0].day, visit.entries[0].time)
    else:
        created_at = _build_local_time(visit.first_contact_day, DEFAULT_CONTACT_TIME)
    lat, lng = visit.location or (None, None)
    return build_mutation(
        "visit.create",
        visit_id,
        **visit.model_dump(include={"name", "address", "phone", "type", "notes"}),
        scopeId=scope_id,
        lat=lat,
        lng=lng,
        labelIds=[label_ids[name] for name in visit.labels],
        firstContactAt=created_at.date().isoformat(),
        createdAt=created_at.isoformat(),
    )


def _generate_entry_mutations(entry: SeedEntry, visit_id: UUID) -> Iterator[dict[str, object]]:
    next_visit_at = None
    if entry.next_day is not None:
        next_visit_at = _build_local_time(entry.next_day, entry.next_time or entry.time).isoformat()
    yield build_mutation(
        "journalEntry.create",
        uuid4(),
        visitId=visit_id,
        # An entry dated today must not be in the future when the seed runs early in the day.
        at=min(_build_local_time(entry.day, entry.time), get_current_time()).isoformat(),
        outcome=entry.outcome,
        topics=entry.topics,
        publications=entry.publications,
        followUpPlan=entry.plan,
        nextVisitAt=next_visit_at,
    )
    if entry.has_reminder:
        yield build_mutation(
            "reminder.create", uuid4(), visitId=visit_id, fireAt=next_visit_at, deviceId="seed"
        )


def _build_local_time(day_offset: int, time_of_day: time) -> datetime:
    today = get_current_time().astimezone().date()
    return datetime.combine(today + timedelta(days=day_offset), time_of_day).astimezone()
