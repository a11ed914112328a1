"""Bearer tokens. A token is a JWT that names a session row, so it can be revoked."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import and_, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.clock import get_current_time
from app.database import Database, queue_notifications
from app.errors import AccountDeletedError, InvalidTokenError
from app.models import AuthSession, DeletedAccount
from app.settings import Settings

JWT_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=180)
LAST_USED_UPDATE_INTERVAL = timedelta(days=1)


@dataclass(frozen=True)
class Principal:
    """The authenticated caller of a request."""

    user_id: UUID
    auth_session_id: UUID


def issue_token(session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    now = get_current_time()
    auth_session = AuthSession(id=uuid4(), user_id=user_id, created_at=now, last_used_at=now)
    session.add(auth_session)
    claims = {"sub": str(user_id), "sid": str(auth_session.id)}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> Principal:
    """Return the caller that `token` identifies, and extend the lifetime of their session."""
    principal = _decode_token(settings, token)
    is_named_session = and_(
        AuthSession.id == principal.auth_session_id, AuthSession.user_id == principal.user_id
    )
    last_used_at = await session.scalar(select(AuthSession.last_used_at).where(is_named_session))
    now = get_current_time()
    if last_used_at is None or now - last_used_at > SESSION_IDLE_TIMEOUT:
        raise await build_token_error(session, principal.user_id)
    if now - last_used_at > LAST_USED_UPDATE_INTERVAL:
        await session.execute(update(AuthSession).where(is_named_session).values(last_used_at=now))
        await session.commit()
    return principal


async def build_token_error(session: AsyncSession, user_id: UUID) -> InvalidTokenError:
    """Return the error for a correctly signed token whose session or user no longer exists.

    A device erases its data on AccountDeletedError, so only a DeletedAccount row causes it.
    """
    is_deleted = await session.get(DeletedAccount, user_id) is not None
    return AccountDeletedError() if is_deleted else InvalidTokenError()


async def is_session_revoked(database: Database, auth_session_id: UUID) -> bool:
    async with database.open_session() as session:
        return await session.get(AuthSession, auth_session_id) is None


async def revoke_session(session: AsyncSession, auth_session_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))
    queue_notifications(session, [auth_session_id])


async def revoke_user_sessions(
    session: AsyncSession, user_id: UUID, *, except_session_id: UUID | None = None
) -> None:
    revoked_ids = await session.scalars(
        delete(AuthSession)
        .where(AuthSession.user_id == user_id, AuthSession.id != except_session_id)
        .returning(AuthSession.id)
    )
    queue_notifications(session, revoked_ids)


def _decode_token(settings: Settings, token: str) -> Principal:
    secret = settings.jwt_secret.get_secret_value()
    try:
        claims = jwt.decode(token, secret, [JWT_ALGORITHM], options={"require": ["sub", "sid"]})
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return Principal(user_id=UUID(claims["sub"]), auth_session_id=UUID(claims["sid"]))
