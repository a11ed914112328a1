from uuid import uuid4

import pytest
from sqlalchemy import insert, select, text

from app.models import JournalEntry, Visit
from app.services.change_log import ChangeLog
from tests.support.accounts import sign_up
from tests.support.database import count_rows, record_statements
from tests.support.mutations import build_entry_create, build_mutation, build_visit_create


async def create_account_with_visits(client, visit_count):
    account = await sign_up(client)
    label_id = await account.create_label()
    mutations = []
    for index in range(visit_count):
        # Alternating null columns must not split a bulk statement.
        phone = "555 0100" if index % 2 else None
        create = build_visit_create(account.scope_id, labelIds=[label_id], phone=phone)
        visit_id = create["recordId"]
        mutations += [create, build_mutation("favourite.create", visit_id)]
        mutations += [build_entry_create(visit_id) for _ in range(10)]
    for index in range(0, len(mutations), 100):
        await account.push(*mutations[index : index + 100])
    return account


async def count_move_and_copy_statements(client, engine, visit_count):
    account = await create_account_with_visits(client, visit_count)
    with record_statements(engine) as statements:
        await account.create_family(should_move_visits=True)
        await account.dissolve_family()
        await account.resolve_snapshot(should_copy_visits=True)
    return len(statements)


async def clone_only_visit(engine, clone_count):
    """Insert clones of the visit and its journal, which is much faster than pushing them."""
    async with engine.begin() as connection:
        visit = (await connection.execute(select(Visit))).mappings().one()
        journal = (await connection.execute(select(JournalEntry))).mappings().all()
        visits = [{**visit, "id": uuid4()} for _ in range(clone_count)]
        entries = [
            {**entry, "id": uuid4(), "visit_id": clone["id"]}
            for clone in visits
            for entry in journal
        ]
        for model, rows in ((Visit, visits), (JournalEntry, entries)):
            await connection.execute(insert(model), rows)
            # Otherwise, queries use plans for an almost empty table until autovacuum runs.
            await connection.execute(text(f"ANALYZE {model.__tablename__}"))


async def fail_save(change_log):
    raise RuntimeError("injected failure")


async def test_statement_count_does_not_grow_with_the_visit_count(client, engine):
    expected = await count_move_and_copy_statements(client, engine, visit_count=2)

    assert await count_move_and_copy_statements(client, engine, visit_count=120) == expected


async def test_3000_visits_and_30000_entries_are_moved_and_copied(client, engine, owner):
    account = await create_account_with_visits(client, 1)
    await clone_only_visit(engine, 2999)

    await account.join_family(owner.family["inviteCode"], should_move_visits=True)
    await account.leave_family(should_copy_visits=True)

    assert await count_rows(engine, Visit) == 2 * 3000
    assert await count_rows(engine, JournalEntry) == 2 * 30_000


async def test_failed_move_changes_nothing(client, monkeypatch):
    account = await create_account_with_visits(client, 2)
    expected = await account.pull()
    monkeypatch.setattr(ChangeLog, "save", fail_save)

    with pytest.raises(RuntimeError, match="injected failure"):
        await account.create_family(should_move_visits=True)

    assert await account.pull() == expected


async def test_failed_copy_changes_nothing(owner, member, engine, monkeypatch):
    await owner.create_visit()
    expected = await member.pull()
    monkeypatch.setattr(ChangeLog, "save", fail_save)

    with pytest.raises(RuntimeError, match="injected failure"):
        await member.leave_family(should_copy_visits=True)

    assert await member.pull() == expected
    assert await count_rows(engine, Visit) == 1
