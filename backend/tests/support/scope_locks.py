"""Orders concurrent requests by making them queue for a database lock."""

from contextlib import asynccontextmanager

from sqlalchemy import select, text

from app.models import Scope
from tests.support.database import select_scalar
from tests.support.waiting import wait_until

BLOCKED_QUERY_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@asynccontextmanager
async def hold_scope_lock(engine, scope_id):
    async with engine.begin() as connection:
        await connection.execute(select(Scope).where(Scope.id == scope_id).with_for_update())
        yield


async def wait_for_blocked_queries(engine, expected_count):
    async def has_expected_count():
        return await select_scalar(engine, BLOCKED_QUERY_COUNT) >= expected_count

    await wait_until(has_expected_count)
