import asyncio
from uuid import UUID

import pytest

from app.services.families.joining import join_family
from app.services.families.leaving import remove_member
from app.services.push import push_mutations
from tests.support.mutations import build_entry_create, build_mutation, build_visit_create
from tests.support.scope_locks import wait_for_blocked_queries


@pytest.fixture
async def visit_id(owner):
    return await owner.create_visit()


async def test_edits_of_different_fields_both_survive(owner, member, visit_id):
    await asyncio.gather(
        owner.apply_mutation("visit.update", visit_id, phone="555 0100"),
        member.apply_mutation("visit.update", visit_id, notes="Side door"),
    )

    visit = await owner.pull_record("visits", visit_id)
    assert (visit["phone"], visit["notes"]) == ("555 0100", "Side door")


async def test_last_edit_of_one_field_wins(owner, member, visit_id):
    await owner.apply_mutation("visit.update", visit_id, notes="First")
    await member.apply_mutation("visit.update", visit_id, notes="Second")

    assert (await owner.pull_record("visits", visit_id))["notes"] == "Second"


async def test_concurrent_entries_both_survive(owner, member, visit_id):
    await asyncio.gather(owner.create_entry(visit_id), member.create_entry(visit_id))

    entries = await owner.pull_records("journalEntries")
    assert sorted(entry["authorName"] for entry in entries) == ["Daniel", "Ruth"]


async def test_entry_keeps_its_author_after_they_leave(owner, member, visit_id):
    entry_id = await member.create_entry(visit_id)

    await member.leave_family(should_copy_visits=False)

    assert (await owner.pull_record("journalEntries", entry_id))["authorName"] == "Daniel"


async def test_favourites_and_reminders_are_private(owner, member, visit_id):
    await owner.apply_mutation("favourite.create", visit_id)
    expected = await owner.pull()

    await member.apply_mutation("favourite.create", visit_id)
    await member.create_reminder(visit_id)

    assert await owner.pull() == expected


async def test_member_cannot_change_private_records_of_another(owner, member, visit_id):
    await owner.apply_mutation("favourite.create", visit_id)
    reminder_id = await owner.create_reminder(visit_id)
    personal_visit_id = await owner.create_visit(scopeId=owner.personal_scope_id)
    expected = await owner.pull()

    await member.push(
        build_mutation("favourite.delete", visit_id),
        build_mutation("reminder.update", reminder_id, state="cancelled"),
        build_mutation("visit.delete", personal_visit_id),
        build_visit_create(owner.personal_scope_id),
    )

    assert await owner.pull() == expected


async def test_deleting_a_visit_deletes_every_members_private_records(owner, member, visit_id):
    await member.apply_mutation("favourite.create", visit_id)
    reminder_id = await member.create_reminder(visit_id)
    cursors = await member.pull_cursors()

    await owner.apply_mutation("visit.delete", visit_id)

    assert (await member.pull_scope(member.personal_scope_id, cursors))["tombstones"] == [
        {"recordType": "favourite", "recordId": visit_id},
        {"recordType": "reminder", "recordId": reminder_id},
    ]


async def test_member_removed_while_offline_keeps_new_visits_as_personal(owner, member):
    create = build_visit_create(owner.scope_id)
    await owner.remove_member(member)

    await member.push(create, build_entry_create(create["recordId"]))

    scope = await member.pull_scope(member.personal_scope_id)
    assert (len(scope["visits"]), len(scope["journalEntries"])) == (1, 1)


async def test_push_that_waits_for_a_removal_is_rejected(owner, member, visit_id, database, engine):
    async with database.open_session() as session:
        await remove_member(session, UUID(owner.id), UUID(member.id))
        push = asyncio.create_task(member.push_mutation("visit.delete", visit_id))
        await wait_for_blocked_queries(engine, 1)

    assert await push == "not_found"


async def test_push_that_waits_for_a_join_includes_the_new_member(
    owner, account, visit_id, database, engine
):
    async with database.open_session() as session:
        user_id = UUID(account.id)
        await join_family(
            session, user_id, invite_code=owner.family["inviteCode"], should_move_visits=False
        )
        await push_mutations(session, user_id, [build_mutation("favourite.create", visit_id)])
        push = asyncio.create_task(owner.apply_mutation("visit.delete", visit_id))
        await wait_for_blocked_queries(engine, 1)
    await push

    assert await account.pull_records("tombstones") == [
        {"recordType": "favourite", "recordId": visit_id}
    ]
