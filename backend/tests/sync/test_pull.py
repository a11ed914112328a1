import asyncio
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import text, update

from app.models import User, Visit
from tests.support.database import record_statements
from tests.support.mutations import FUTURE_TIME, build_visit_create
from tests.support.scope_locks import wait_for_blocked_queries


def get_ids(records):
    return [record["id"] for record in records]


async def test_user_without_a_family_has_only_the_personal_scope(account):
    response = await account.pull()

    assert [scope["scopeId"] for scope in response["scopes"]] == [account.personal_scope_id]
    assert (response["family"], response["pendingSnapshots"]) == (None, [])


async def test_returns_only_changes_after_the_cursor(account, visit_id):
    cursors = await account.pull_cursors()
    new_visit_id = await account.create_visit()

    scope = await account.pull_scope(account.scope_id, cursors)

    assert (get_ids(scope["visits"]), scope["labels"]) == ([new_visit_id], [])


async def test_keeps_the_cursor_when_nothing_changed(account, visit_id):
    cursors = await account.pull_cursors()

    scope = await account.pull_scope(account.scope_id, cursors)

    assert (scope["cursor"], scope["hasMore"], scope["visits"]) == (
        cursors[account.scope_id],
        False,
        [],
    )


async def test_pull_without_changes_needs_four_statements(account, engine):
    cursors = await account.pull_cursors()

    with record_statements(engine) as statements:
        await account.pull(cursors)

    assert len(statements) == 4


async def test_cursor_ahead_of_the_scope_restarts_from_the_beginning(account, visit_id):
    visits = await account.pull_records("visits", {account.scope_id: FUTURE_TIME})

    assert get_ids(visits) == [visit_id]


async def test_cursor_advances_when_the_server_clock_goes_back(account, monkeypatch):
    cursors = await account.pull_cursors()
    earlier_time = datetime(2001, 1, 1, tzinfo=UTC)
    monkeypatch.setattr("app.services.change_log.get_current_time", lambda: earlier_time)

    visit_id = await account.create_visit()

    assert get_ids(await account.pull_records("visits", cursors)) == [visit_id]


async def test_pages_hold_2000_records(account):
    cursors = await account.pull_cursors()
    mutations = [build_visit_create(account.scope_id) for _ in range(2001)]
    for index in range(0, len(mutations), 100):
        await account.push(*mutations[index : index + 100])

    first_page = await account.pull_scope(account.scope_id, cursors)
    last_page = await account.pull_scope(account.scope_id, {account.scope_id: first_page["cursor"]})

    expected_ids = [mutation["recordId"] for mutation in mutations]
    assert (get_ids(first_page["visits"]), first_page["hasMore"]) == (expected_ids[:2000], True)
    assert (get_ids(last_page["visits"]), last_page["hasMore"]) == (expected_ids[2000:], False)


async def test_reader_misses_no_change_of_concurrent_writers(owner, member):
    writers = asyncio.gather(*(writer.create_visit() for writer in [owner, member] * 8))
    cursors = {}
    received_ids = []

    is_final_pull = False
    while not is_final_pull:
        is_final_pull = writers.done()
        scope = await member.pull_scope(owner.scope_id, cursors)
        cursors = {owner.scope_id: scope["cursor"]}
        received_ids += get_ids(scope["visits"])

    assert sorted(received_ids) == sorted(await writers)


async def test_member_removed_during_a_pull_receives_no_later_write(owner, member, engine):
    await owner.create_visit(notes="Before removal")

    async with engine.begin() as connection:
        # The table lock suspends the pull after its membership check.
        await connection.execute(text("LOCK TABLE snapshots"))
        pull = asyncio.create_task(member.pull_records("visits"))
        await wait_for_blocked_queries(engine, 1)
        await connection.execute(
            update(User).where(User.id == UUID(member.id)).values(family_id=None)
        )
        await connection.execute(update(Visit).values(notes="After removal"))

    assert [visit["notes"] for visit in await pull] == ["Before removal"]
