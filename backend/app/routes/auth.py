from http import HTTPStatus

from fastapi import APIRouter

from app.routes.dependencies import ClientAddress, Context, CurrentPrincipal, DatabaseSession
from app.schemas.auth import AuthResponse, SignInRequest, SignUpRequest
from app.services import auth, auth_sessions

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/sign-up")
async def sign_up(
    body: SignUpRequest, session: DatabaseSession, context: Context, client_address: ClientAddress
) -> AuthResponse:
    return await auth.sign_up(session, context.settings, body, client_address)


@router.post("/sign-in")
async def sign_in(
    body: SignInRequest, session: DatabaseSession, context: Context, client_address: ClientAddress
) -> AuthResponse:
    return await auth.sign_in(session, context.settings, body, client_address)


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(session: DatabaseSession, principal: CurrentPrincipal) -> None:
    """Revoke the token of this request."""
    await auth_sessions.revoke_session(session, principal.auth_session_id)
