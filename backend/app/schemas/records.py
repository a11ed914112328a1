"""The replicated records, as a pull returns them."""

from datetime import date, datetime
from uuid import UUID

from app.enums import EntryOutcome, LabelColor, RecordType, ReminderState, VisitType
from app.schemas.base import ApiModel


class Visit(ApiModel):
    id: UUID
    scope_id: str
    origin_id: UUID | None
    name: str
    address: str
    lat: float | None
    lng: float | None
    phone: str | None
    type: VisitType
    label_ids: list[UUID]
    notes: str
    first_contact_at: date
    last_visit_at: datetime
    created_by: UUID | None
    created_at: datetime
    updated_at: datetime
    deleted: bool
    deleted_at: datetime | None


class JournalEntry(ApiModel):
    id: UUID
    visit_id: UUID
    author_id: UUID | None
    author_name: str | None
    at: datetime
    outcome: EntryOutcome
    publications: list[str]
    topics: str
    follow_up_plan: str
    next_visit_at: datetime | None
    updated_at: datetime


class Label(ApiModel):
    id: UUID
    scope_id: str
    name: str
    color: LabelColor


class Favourite(ApiModel):
    user_id: UUID
    visit_id: UUID
    created_at: datetime


class Reminder(ApiModel):
    id: UUID
    user_id: UUID
    visit_id: UUID
    device_id: str
    fire_at: datetime
    message: str
    local_notification_id: str | None
    state: ReminderState


class Tombstone(ApiModel):
    """Removes a record from one scope. For a favourite, recordId is the id of its visit."""

    record_type: RecordType
    record_id: UUID
