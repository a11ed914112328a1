"""One schema per mutation type, and their discriminated union."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from app.schemas.base import ApiModel
from app.schemas.mutation_fields import (
    EmptyFields,
    JournalEntryCreateFields,
    JournalEntryUpdateFields,
    LabelCreateFields,
    LabelUpdateFields,
    ReminderCreateFields,
    ReminderUpdateFields,
    VisitCreateFields,
    VisitMoveFields,
    VisitUpdateFields,
)


class BaseMutation(ApiModel):
    id: UUID
    record_id: UUID


class MutationWithoutFields(BaseMutation):
    fields: EmptyFields = Field(default_factory=EmptyFields)


class VisitCreateMutation(BaseMutation):
    type: Literal["visit.create"]
    fields: VisitCreateFields


class VisitUpdateMutation(BaseMutation):
    type: Literal["visit.update"]
    fields: VisitUpdateFields


class VisitMoveMutation(BaseMutation):
    type: Literal["visit.move"]
    fields: VisitMoveFields


class VisitDeleteMutation(MutationWithoutFields):
    type: Literal["visit.delete"]


class VisitRestoreMutation(MutationWithoutFields):
    type: Literal["visit.restore"]


class JournalEntryCreateMutation(BaseMutation):
    type: Literal["journalEntry.create"]
    fields: JournalEntryCreateFields


class JournalEntryUpdateMutation(BaseMutation):
    type: Literal["journalEntry.update"]
    fields: JournalEntryUpdateFields


class JournalEntryDeleteMutation(MutationWithoutFields):
    type: Literal["journalEntry.delete"]


class LabelCreateMutation(BaseMutation):
    type: Literal["label.create"]
    fields: LabelCreateFields


class LabelUpdateMutation(BaseMutation):
    type: Literal["label.update"]
    fields: LabelUpdateFields


class LabelDeleteMutation(MutationWithoutFields):
    type: Literal["label.delete"]


class FavouriteCreateMutation(MutationWithoutFields):
    type: Literal["favourite.create"]


class FavouriteDeleteMutation(MutationWithoutFields):
    type: Literal["favourite.delete"]


class ReminderCreateMutation(BaseMutation):
    type: Literal["reminder.create"]
    fields: ReminderCreateFields


class ReminderUpdateMutation(BaseMutation):
    type: Literal["reminder.update"]
    fields: ReminderUpdateFields


Mutation = Annotated[
    VisitCreateMutation
    | VisitUpdateMutation
    | VisitMoveMutation
    | VisitDeleteMutation
    | VisitRestoreMutation
    | JournalEntryCreateMutation
    | JournalEntryUpdateMutation
    | JournalEntryDeleteMutation
    | LabelCreateMutation
    | LabelUpdateMutation
    | LabelDeleteMutation
    | FavouriteCreateMutation
    | FavouriteDeleteMutation
    | ReminderCreateMutation
    | ReminderUpdateMutation,
    Field(discriminator="type"),
]
