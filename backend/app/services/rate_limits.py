"""Fixed-window rate limits, stored in the database so that all server processes share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, or_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.clock import get_current_time
from app.errors import RateLimitedError
from app.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta


async def consume_attempt(session: AsyncSession, limit: RateLimit, key: str) -> None:
    """Count one attempt for `key`, and raise RateLimitedError if it exceeds `limit`.

    Commits `session`, so that the count survives a later rollback: call it before any other write.
    To limit only failures, call refund_attempt after a success. Counting first keeps concurrent
    attempts within the limit.
    """
    now = get_current_time()
    new_counter = insert(RateLimitCounter).values(
        key_hash=_hash_key(limit, key), attempt_count=1, expires_at=now + limit.window
    )
    is_new_window = or_(RateLimitCounter.expires_at <= now, RateLimitCounter.attempt_count == 0)
    upsert = new_counter.on_conflict_do_update(
        index_elements=[RateLimitCounter.key_hash],
        set_={
            "attempt_count": case((is_new_window, 1), else_=RateLimitCounter.attempt_count + 1),
            "expires_at": case(
                (is_new_window, new_counter.excluded.expires_at), else_=RateLimitCounter.expires_at
            ),
        },
    ).returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    attempt_count, expires_at = (await session.execute(upsert)).one()
    await session.commit()
    if attempt_count > limit.max_attempt_count:
        raise RateLimitedError(math.ceil((expires_at - now).total_seconds()))


async def refund_attempt(session: AsyncSession, limit: RateLimit, key: str) -> None:
    """Reverse one consume_attempt call for `key`. Commits `session`."""
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key_hash == _hash_key(limit, key))
        .where(RateLimitCounter.attempt_count > 0)
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )
    await session.commit()


async def end_window_after(
    session: AsyncSession, limit: RateLimit, key: str, delay: timedelta
) -> None:
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key_hash == _hash_key(limit, key))
        .values(expires_at=get_current_time() + delay)
    )


async def clear_attempts(session: AsyncSession, limit: RateLimit, key: str) -> None:
    key_hash = _hash_key(limit, key)
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key_hash == key_hash))


def _hash_key(limit: RateLimit, key: str) -> str:
    return hashlib.sha256(f"{limit.name}:{key}".encode()).hexdigest()
