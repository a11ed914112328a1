from datetime import datetime
from uuid import UUID

from app.schemas.base import ApiModel
from app.schemas.fields import CurrentPassword, DisplayName, Email, NewPassword


class User(ApiModel, from_attributes=True):
    id: UUID
    email: str
    display_name: str
    family_id: UUID | None
    created_at: datetime


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    display_name: DisplayName


class SignInRequest(ApiModel):
    email: Email
    password: CurrentPassword


class AuthResponse(ApiModel):
    token: str
    user: User
