"""Confirms and changes the password of a signed-in user."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import IncorrectPasswordError
from app.models import PasswordReset, User
from app.schemas.account import ChangePasswordRequest
from app.services.auth_sessions import Principal, build_token_error, revoke_user_sessions
from app.services.passwords import hash_password, verify_password
from app.services.rate_limits import RateLimit, consume_attempt, refund_attempt
from app.settings import Settings

PASSWORD_CONFIRMATION_LIMIT = RateLimit("password_confirmation", 10, timedelta(minutes=15))


async def change_password(
    session: AsyncSession, settings: Settings, principal: Principal, request: ChangePasswordRequest
) -> None:
    confirmed_hash = await confirm_password(session, principal.user_id, request.current_password)
    new_hash = await hash_password(request.new_password, rounds=settings.bcrypt_rounds)
    user = await lock_confirmed_user(session, principal.user_id, confirmed_hash)
    user.password_hash = new_hash
    await session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))
    await revoke_user_sessions(session, user.id, except_session_id=principal.auth_session_id)


async def confirm_password(session: AsyncSession, user_id: UUID, password: str) -> str:
    """Return the stored hash that `password` matches, or raise. Commits `session`."""
    password_hash = await session.scalar(select(User.password_hash).where(User.id == user_id))
    if password_hash is None:
        # The account was deleted after the request was authenticated.
        raise await build_token_error(session, user_id)
    # The commit in consume_attempt returns the connection to the pool while bcrypt runs.
    await consume_attempt(session, PASSWORD_CONFIRMATION_LIMIT, str(user_id))
    if not await verify_password(password, password_hash):
        raise IncorrectPasswordError
    await refund_attempt(session, PASSWORD_CONFIRMATION_LIMIT, str(user_id))
    return password_hash


async def lock_confirmed_user(session: AsyncSession, user_id: UUID, confirmed_hash: str) -> User:
    """Lock the user's row, and raise if the password changed after confirm_password returned.

    The lock order is scopes, then the user, then their sessions and reset code.
    """
    user = await session.scalar(
        select(User)
        .where(User.id == user_id, User.password_hash == confirmed_hash)
        # FOR NO KEY UPDATE, which does not block inserts that refer to the user.
        .with_for_update(key_share=True)
    )
    if user is None:
        raise IncorrectPasswordError
    return user
