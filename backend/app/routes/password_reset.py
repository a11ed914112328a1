from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Response

from app.routes.dependencies import ClientAddress, Context, DatabaseSession
from app.schemas.account import ConfirmPasswordResetRequest, PasswordResetRequest
from app.services.account import password_reset

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/reset-request", status_code=HTTPStatus.ACCEPTED, response_class=Response)
async def request_password_reset(
    body: PasswordResetRequest, session: DatabaseSession, context: Context, tasks: BackgroundTasks
) -> None:
    """Mail a reset code. The response is the same whether or not the account exists."""
    reset_code = await password_reset.create_reset_code(session, context.settings, body.email)
    if reset_code is not None:
        tasks.add_task(password_reset.send_reset_code, context.mailer, body.email, reset_code)


@router.post("/reset-confirm", status_code=HTTPStatus.NO_CONTENT)
async def confirm_password_reset(
    body: ConfirmPasswordResetRequest,
    session: DatabaseSession,
    context: Context,
    client_address: ClientAddress,
) -> None:
    """Set a new password and revoke every token of the account."""
    await password_reset.reset_password(session, context.settings, body, client_address)
