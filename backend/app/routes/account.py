from http import HTTPStatus

from fastapi import APIRouter

from app.routes.dependencies import Context, CurrentPrincipal, DatabaseSession
from app.schemas.account import ChangePasswordRequest, DeleteAccountRequest, UpdateAccountRequest
from app.schemas.auth import User
from app.services.account import credentials, deletion, profile

router = APIRouter(prefix="/account", tags=["account"])


@router.patch("")
async def update_account(
    body: UpdateAccountRequest, session: DatabaseSession, principal: CurrentPrincipal
) -> User:
    return await profile.rename_user(session, principal.user_id, body.display_name)


@router.post("/password", status_code=HTTPStatus.NO_CONTENT)
async def change_password(
    body: ChangePasswordRequest,
    session: DatabaseSession,
    context: Context,
    principal: CurrentPrincipal,
) -> None:
    """Set a new password and revoke every token except that of this request."""
    await credentials.change_password(session, context.settings, principal, body)


@router.post("/delete", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    body: DeleteAccountRequest, session: DatabaseSession, principal: CurrentPrincipal
) -> None:
    """Delete the account and its personal data. Shared entries remain, without an author."""
    await deletion.delete_account(session, principal.user_id, body.password)
