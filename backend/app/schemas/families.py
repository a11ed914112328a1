from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from app.enums import SnapshotReason
from app.limits import INVITE_CODE_LENGTH, MAX_MEMBER_COUNT
from app.schemas.base import ApiModel
from app.schemas.fields import FamilyName, Identifier


class FamilyMember(ApiModel, from_attributes=True):
    id: UUID
    display_name: str


class Family(ApiModel):
    id: UUID
    name: str
    owner_id: UUID
    invite_code: str = Field(min_length=INVITE_CODE_LENGTH, max_length=INVITE_CODE_LENGTH)
    member_ids: list[UUID]
    members: list[FamilyMember] = Field(max_length=MAX_MEMBER_COUNT)
    created_at: datetime


class JoinedFamily(Family):
    """The family that the user created or joined, and the outcome of moving their visits."""

    moved_visit_count: int
    skipped_visit_count: int


class PendingSnapshot(ApiModel, from_attributes=True):
    id: UUID
    family_name: str
    reason: SnapshotReason
    visit_count: int


class CreateFamilyRequest(ApiModel):
    name: FamilyName
    should_move_visits: StrictBool = True


class JoinFamilyRequest(ApiModel):
    invite_code: Annotated[Identifier, Field(description="Case, spaces and hyphens are ignored.")]
    should_move_visits: StrictBool = True


class CopyChoiceRequest(ApiModel):
    should_copy_visits: StrictBool


class TransferOwnershipRequest(ApiModel):
    user_id: UUID
