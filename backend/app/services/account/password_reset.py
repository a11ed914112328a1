"""Password reset with a single-use code that is sent by mail."""

import hmac
import logging
import secrets
import string
import unicodedata
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.adapters.mailer import Mailer
from app.clock import get_current_time
from app.errors import InvalidResetCodeError
from app.models import PasswordReset, User
from app.schemas.account import ConfirmPasswordResetRequest
from app.services.auth import clear_sign_in_failures
from app.services.auth_sessions import revoke_user_sessions
from app.services.passwords import hash_password
from app.services.rate_limits import RateLimit, consume_attempt
from app.settings import Settings

logger = logging.getLogger(__name__)

RESET_CODE_LENGTH = 8
RESET_CODE_LIFETIME_MINUTES = 10
MAX_RESET_ATTEMPT_COUNT = 5
RESET_MAIL_LIMIT = RateLimit("reset_mail", 5, timedelta(hours=1))

RESET_MAIL_SUBJECT = "Your Porchlight reset code"
RESET_MAIL_TEMPLATE = """\
Your Porchlight code is {reset_code}

Enter it in the app within {minutes} minutes to choose a new password.

If you didn't ask for a code, you can ignore this email.
Your password hasn't changed.
"""


async def create_reset_code(session: AsyncSession, settings: Settings, email: str) -> str | None:
    """Return a code that replaces any earlier one, or None if no account has `email`."""
    # Unknown addresses count too, so that a 429 does not reveal whether the account exists.
    await consume_attempt(session, RESET_MAIL_LIMIT, email)
    # The row lock keeps the account from being deleted before the insert.
    user_id = await session.scalar(
        select(User.id).where(User.email == email).with_for_update(read=True)
    )
    if user_id is None:
        return None
    reset_code = "".join(secrets.choice(string.digits) for _ in range(RESET_CODE_LENGTH))
    values = {
        "code_hash": _hash_reset_code(settings, email, reset_code),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=RESET_CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(PasswordReset)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[PasswordReset.user_id], set_=values)
    )
    return reset_code


def send_reset_code(mailer: Mailer, recipient: str, reset_code: str) -> None:
    """Mail `reset_code`. This runs after the response, so a failure is only logged."""
    body = RESET_MAIL_TEMPLATE.format(reset_code=reset_code, minutes=RESET_CODE_LIFETIME_MINUTES)
    try:
        mailer.send_mail(recipient=recipient, subject=RESET_MAIL_SUBJECT, body=body)
    except Exception:
        # An uncaught error would close the client's connection and so reveal the account.
        logger.exception("Sending a password reset mail failed")


async def reset_password(
    session: AsyncSession,
    settings: Settings,
    request: ConfirmPasswordResetRequest,
    client_address: str,
) -> None:
    code_hash = _hash_reset_code(settings, request.email, _extract_digits(request.reset_code))
    user_id = await _verify_code_hash(session, request.email, code_hash)
    new_hash = await hash_password(request.password, rounds=settings.bcrypt_rounds)

    await session.execute(update(User).where(User.id == user_id).values(password_hash=new_hash))
    # Of concurrent requests with one code, only the first finds the row. The others roll back.
    deleted_user_id = await session.scalar(
        delete(PasswordReset)
        .where(PasswordReset.user_id == user_id, PasswordReset.code_hash == code_hash)
        .returning(PasswordReset.user_id)
    )
    if deleted_user_id is None:
        raise InvalidResetCodeError
    await revoke_user_sessions(session, user_id)
    # The failures that led to the reset must not block a sign-in with the new password.
    await clear_sign_in_failures(session, request.email, client_address)


async def _verify_code_hash(session: AsyncSession, email: str, code_hash: str) -> UUID:
    """Count one attempt, and return the user's id if `code_hash` matches. Commits `session`."""
    result = await session.execute(
        update(PasswordReset)
        .where(
            PasswordReset.user_id.in_(select(User.id).where(User.email == email)),
            PasswordReset.expires_at > get_current_time(),
            PasswordReset.attempt_count < MAX_RESET_ATTEMPT_COUNT,
        )
        .values(attempt_count=PasswordReset.attempt_count + 1)
        .returning(PasswordReset)
    )
    reset = result.scalar_one_or_none()
    await session.commit()
    if reset is None or not hmac.compare_digest(reset.code_hash, code_hash):
        raise InvalidResetCodeError
    return reset.user_id


def _hash_reset_code(settings: Settings, email: str, reset_code: str) -> str:
    """Use a keyed hash: a plain digest of 8 digits can be reversed by trying every code."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.digest(key, f"password_reset:{email}:{reset_code}".encode(), "sha256").hex()


def _extract_digits(text: str) -> str:
    """Drop separators, and convert the digits of any script to ASCII."""
    return "".join(str(unicodedata.decimal(digit)) for digit in filter(str.isdecimal, text))
