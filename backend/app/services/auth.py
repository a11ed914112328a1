"""Sign-up and sign-in."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.clock import get_current_time
from app.errors import EmailTakenError, InvalidCredentialsError
from app.models import User
from app.schemas import auth as schemas
from app.services.auth_sessions import issue_token
from app.services.change_log import ChangeLog
from app.services.label_index import LabelIndex
from app.services.passwords import hash_password, verify_password
from app.services.rate_limits import RateLimit, clear_attempts, consume_attempt, refund_attempt
from app.services.scope_ids import get_personal_scope_id
from app.settings import Settings

SIGN_UP_LIMIT = RateLimit("sign_up", 60, timedelta(hours=1))
SIGN_IN_CLIENT_LIMIT = RateLimit("sign_in_client", 10, timedelta(minutes=15))
SIGN_IN_EMAIL_LIMIT = RateLimit("sign_in_email", 50, timedelta(minutes=15))


async def sign_up(
    session: AsyncSession, settings: Settings, request: schemas.SignUpRequest, client_address: str
) -> schemas.AuthResponse:
    await consume_attempt(session, SIGN_UP_LIMIT, client_address)
    password_hash = await hash_password(request.password, rounds=settings.bcrypt_rounds)
    user = await session.scalar(
        insert(User)
        .values(
            id=uuid4(),
            email=request.email,
            password_hash=password_hash,
            display_name=request.display_name,
            created_at=get_current_time(),
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise EmailTakenError

    scope_id = get_personal_scope_id(user.id)
    change_log = ChangeLog(session)
    await change_log.create_scope(scope_id)
    LabelIndex(session, change_log).add_default_labels(scope_id)
    await change_log.save()
    return _start_session(session, settings, user)


async def sign_in(
    session: AsyncSession, settings: Settings, request: schemas.SignInRequest, client_address: str
) -> schemas.AuthResponse:
    client_key = _build_client_key(request.email, client_address)
    # The per-client limit comes first, so a single client cannot exhaust the per-email limit.
    await consume_attempt(session, SIGN_IN_CLIENT_LIMIT, client_key)
    await consume_attempt(session, SIGN_IN_EMAIL_LIMIT, request.email)
    password_hash = await _verify_credentials(session, settings, request)
    await refund_attempt(session, SIGN_IN_CLIENT_LIMIT, client_key)
    await refund_attempt(session, SIGN_IN_EMAIL_LIMIT, request.email)

    # With the row lock, a concurrent password change either fails this query or revokes the token.
    user = await session.scalar(
        select(User)
        .where(User.email == request.email, User.password_hash == password_hash)
        .with_for_update(read=True)
    )
    if user is None:
        raise InvalidCredentialsError
    return _start_session(session, settings, user)


async def clear_sign_in_failures(session: AsyncSession, email: str, client_address: str) -> None:
    await clear_attempts(session, SIGN_IN_CLIENT_LIMIT, _build_client_key(email, client_address))
    await clear_attempts(session, SIGN_IN_EMAIL_LIMIT, email)


def _build_client_key(email: str, client_address: str) -> str:
    return f"{email} {client_address}"


async def _verify_credentials(
    session: AsyncSession, settings: Settings, request: schemas.SignInRequest
) -> str:
    """Return the stored hash that request.password matches, or raise InvalidCredentialsError."""
    password_hash = await session.scalar(
        select(User.password_hash).where(User.email == request.email)
    )
    # Return the connection to the pool while bcrypt runs.
    await session.commit()
    if password_hash is None:
        # Hash anyway, so that the response time does not reveal whether the account exists.
        await hash_password(request.password, rounds=settings.bcrypt_rounds)
        raise InvalidCredentialsError
    if not await verify_password(request.password, password_hash):
        raise InvalidCredentialsError
    return password_hash


def _start_session(session: AsyncSession, settings: Settings, user: User) -> schemas.AuthResponse:
    token = issue_token(session, settings, user.id)
    return schemas.AuthResponse(token=token, user=schemas.User.model_validate(user))
