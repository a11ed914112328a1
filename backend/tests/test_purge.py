import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import literal, update

from app import scheduler
from app.clock import get_current_time
from app.models import AuthSession, PasswordReset, RateLimitCounter, Visit
from app.services.purge import purge_expired_data
from tests.support.database import count_rows, execute_statement
from tests.support.scope_locks import hold_scope_lock, wait_for_blocked_queries
from tests.support.table_scan import find_tables_containing
from tests.support.waiting import wait_until


async def create_deleted_visit(engine, account, *, age_days):
    """Return the ids of a visit that was deleted `age_days` ago, and of its entry."""
    visit_id = await account.create_visit(notes="private text")
    entry_id = await account.create_entry(visit_id, topics="private text")
    await account.apply_mutation("visit.delete", visit_id)
    deleted_at = get_current_time() - timedelta(days=age_days)
    await execute_statement(
        engine, update(Visit).filter_by(id=visit_id).values(deleted_at=deleted_at)
    )
    return visit_id, entry_id


async def test_purge_removes_an_expired_visit_and_its_journal(engine, database, account):
    await create_deleted_visit(engine, account, age_days=30)

    await purge_expired_data(database)

    assert await find_tables_containing(engine, "private text") == set()


async def test_purge_keeps_active_and_recently_deleted_visits(engine, database, account):
    await create_deleted_visit(engine, account, age_days=31)
    recent_visit_id, _ = await create_deleted_visit(engine, account, age_days=29)
    active_visit_id = await account.create_visit()

    await purge_expired_data(database)

    visit_ids = {visit["id"] for visit in await account.pull_records("visits")}
    assert visit_ids == {recent_visit_id, active_visit_id}


@pytest.mark.parametrize("purge_count", [1, 4])
async def test_concurrent_purges_leave_one_tombstone_per_record(
    engine, database, owner, member, purge_count
):
    visit_id, entry_id = await create_deleted_visit(engine, owner, age_days=31)
    cursors = await member.pull_cursors()

    await asyncio.gather(*(purge_expired_data(database) for _ in range(purge_count)))

    tombstones = await member.pull_records("tombstones", cursors)
    assert sorted((tombstone["recordType"], tombstone["recordId"]) for tombstone in tombstones) == [
        ("journalEntry", entry_id),
        ("visit", visit_id),
    ]


async def test_visit_restored_while_the_purge_awaits_its_lock_is_kept(engine, database, account):
    visit_id, _ = await create_deleted_visit(engine, account, age_days=31)

    async with asyncio.TaskGroup() as tasks, hold_scope_lock(engine, account.scope_id):
        tasks.create_task(account.apply_mutation("visit.restore", visit_id))
        await wait_for_blocked_queries(engine, 1)
        tasks.create_task(purge_expired_data(database))
        await wait_for_blocked_queries(engine, 2)

    assert (await account.pull_record("visits", visit_id))["deleted"] is False


@pytest.mark.parametrize(
    ("column", "age", "expected_row_count"),
    [
        (AuthSession.last_used_at, timedelta(days=179), 1),
        (AuthSession.last_used_at, timedelta(days=181), 0),
        (PasswordReset.expires_at, timedelta(minutes=9), 1),
        (PasswordReset.expires_at, timedelta(minutes=11), 0),
        # The sign-up and the reset request each have a counter.
        (RateLimitCounter.expires_at, timedelta(minutes=59), 2),
        (RateLimitCounter.expires_at, timedelta(minutes=61), 0),
    ],
    ids=str,
)
async def test_purge_removes_credential_rows_once_they_expire(
    client, engine, database, account, column, age, expected_row_count
):
    await client.post("/auth/reset-request", json={"email": account.email})
    await execute_statement(engine, update(column.class_).values({column: column - literal(age)}))

    await purge_expired_data(database)

    assert await count_rows(engine, column.class_) == expected_row_count


async def test_running_application_purges_on_schedule(isolated_app, engine, account, monkeypatch):
    monkeypatch.setattr(scheduler, "FIRST_PURGE_DELAY", timedelta(0))
    await create_deleted_visit(engine, account, age_days=31)

    async with isolated_app.router.lifespan_context(isolated_app):
        await wait_until(lambda: account.pull_records("tombstones"))

    assert await account.pull_records("visits") == []
