from datetime import timedelta

import pytest
from sqlalchemy import select, update

from app.clock import get_current_time
from app.errors import RateLimitedError
from app.models import RateLimitCounter
from app.services.rate_limits import RateLimit, consume_attempt, refund_attempt
from tests.support.database import execute_statement, select_scalar

LIMIT = RateLimit("example", max_attempt_count=1, window=timedelta(minutes=1))
KEY = "ruth@example.com"


async def is_attempt_allowed(database, key=KEY):
    try:
        async with database.open_session() as session:
            await consume_attempt(session, LIMIT, key)
    except RateLimitedError:
        return False
    return True


@pytest.fixture(autouse=True)
async def exhaust_limit(database):
    async with database.open_session() as session:
        await consume_attempt(session, LIMIT, KEY)
        await session.rollback()


async def test_count_survives_a_rollback(database):
    assert not await is_attempt_allowed(database)


async def test_keys_are_counted_separately(database):
    assert await is_attempt_allowed(database, "daniel@example.com")


async def test_expired_window_starts_a_new_count(database, engine):
    await execute_statement(engine, update(RateLimitCounter).values(expires_at=get_current_time()))

    assert [await is_attempt_allowed(database) for _ in range(2)] == [True, False]


async def test_refund_allows_one_more_attempt(database):
    async with database.open_session() as session:
        await refund_attempt(session, LIMIT, KEY)

    assert [await is_attempt_allowed(database) for _ in range(2)] == [True, False]


async def test_key_is_not_stored_in_plain_text(engine):
    assert KEY not in await select_scalar(engine, select(RateLimitCounter.key_hash))
