"""The `fields` object of each mutation type."""

from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from app import limits
from app.enums import EntryOutcome, LabelColor, ReminderState, VisitType
from app.schemas.base import ApiModel
from app.schemas.fields import (
    Address,
    CalendarDate,
    FollowUpPlan,
    Identifier,
    LabelName,
    Latitude,
    Longitude,
    Notes,
    NullablePhone,
    Omittable,
    Publications,
    ReminderMessage,
    Timestamp,
    Topics,
    VisitName,
)

LabelIds = Annotated[list[UUID], Field(max_length=limits.MAX_VISIT_LABEL_COUNT)]


class MutationFields(ApiModel, extra="forbid"):
    """Refuses unknown fields, since ignoring one would lose the user's input silently."""


class EmptyFields(MutationFields):
    pass


class CoordinateFields(MutationFields):
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def check_coordinate_pair(self) -> Self:
        is_one_omitted = ("lat" in self.model_fields_set) != ("lng" in self.model_fields_set)
        is_one_null = (self.lat is None) != (self.lng is None)
        if is_one_omitted or is_one_null:
            raise ValueError("lat and lng must be set together")
        return self


class VisitCreateFields(CoordinateFields):
    scope_id: Identifier
    name: VisitName
    first_contact_at: CalendarDate
    created_at: Omittable[Timestamp] = None
    address: Address = ""
    phone: NullablePhone = None
    type: VisitType = VisitType.INITIAL
    label_ids: LabelIds = Field(default_factory=list)
    notes: Notes = ""


class VisitUpdateFields(CoordinateFields):
    name: Omittable[VisitName] = None
    first_contact_at: Omittable[CalendarDate] = None
    address: Omittable[Address] = None
    phone: NullablePhone = None
    type: Omittable[VisitType] = None
    label_ids: Omittable[LabelIds] = None
    notes: Omittable[Notes] = None


class VisitMoveFields(MutationFields):
    scope_id: Identifier


class JournalEntryCreateFields(MutationFields):
    visit_id: UUID
    at: Timestamp
    outcome: EntryOutcome = EntryOutcome.CONVERSATION
    publications: Publications = Field(default_factory=list)
    topics: Topics = ""
    follow_up_plan: FollowUpPlan = ""
    next_visit_at: Timestamp | None = None


class JournalEntryUpdateFields(MutationFields):
    at: Omittable[Timestamp] = None
    outcome: Omittable[EntryOutcome] = None
    publications: Omittable[Publications] = None
    topics: Omittable[Topics] = None
    follow_up_plan: Omittable[FollowUpPlan] = None
    next_visit_at: Timestamp | None = None


class LabelCreateFields(MutationFields):
    scope_id: Identifier
    name: LabelName
    color: LabelColor


class LabelUpdateFields(MutationFields):
    name: Omittable[LabelName] = None
    color: Omittable[LabelColor] = None


class ReminderCreateFields(MutationFields):
    visit_id: UUID
    fire_at: Timestamp
    device_id: Identifier
    message: ReminderMessage = ""
    local_notification_id: Identifier | None = None


class ReminderUpdateFields(MutationFields):
    fire_at: Omittable[Timestamp] = None
    device_id: Omittable[Identifier] = None
    message: Omittable[ReminderMessage] = None
    local_notification_id: Identifier | None = None
    state: Omittable[ReminderState] = None
