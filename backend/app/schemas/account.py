from typing import Annotated

from pydantic import Field

from app.schemas.base import ApiModel
from app.schemas.fields import CurrentPassword, DisplayName, Email, Identifier, NewPassword


class PasswordResetRequest(ApiModel):
    email: Email


class ConfirmPasswordResetRequest(ApiModel):
    email: Email
    reset_code: Annotated[Identifier, Field(description="8 digits. Separators are ignored.")]
    password: NewPassword


class UpdateAccountRequest(ApiModel):
    display_name: DisplayName


class ChangePasswordRequest(ApiModel):
    current_password: CurrentPassword
    new_password: NewPassword


class DeleteAccountRequest(ApiModel):
    password: CurrentPassword
