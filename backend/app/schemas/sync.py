from datetime import datetime
from typing import Literal

from pydantic import Field, SkipValidation

from app import limits
from app.schemas.auth import User
from app.schemas.base import ApiModel
from app.schemas.errors import ErrorResponse
from app.schemas.families import Family, PendingSnapshot
from app.schemas.fields import Timestamp
from app.schemas.mutations import Mutation
from app.schemas.records import Favourite, JournalEntry, Label, Reminder, Tombstone, Visit


class PushRequest(ApiModel):
    # The push service validates each mutation separately, so an invalid one cannot fail the batch.
    mutations: list[SkipValidation[Mutation]] = Field(max_length=limits.MAX_PUSH_MUTATION_COUNT)


class MutationResult(ApiModel):
    id: str
    status: Literal["applied", "rejected"]
    error: ErrorResponse | None


class PushResponse(ApiModel):
    results: list[MutationResult]


class PullRequest(ApiModel):
    cursors: dict[str, Timestamp]


class ScopeChanges(ApiModel, json_schema_serialization_defaults_required=True):
    scope_id: str
    cursor: datetime = Field(description="Opaque. Send it back unchanged in the next pull.")
    has_more: bool
    visits: list[Visit] = Field(default_factory=list)
    journal_entries: list[JournalEntry] = Field(default_factory=list)
    labels: list[Label] = Field(default_factory=list)
    favourites: list[Favourite] = Field(default_factory=list)
    reminders: list[Reminder] = Field(default_factory=list)
    tombstones: list[Tombstone] = Field(default_factory=list)


class PullResponse(ApiModel):
    user: User
    family: Family | None
    pending_snapshots: list[PendingSnapshot]
    scopes: list[ScopeChanges]
