import asyncio

import pytest

from app.models import Visit
from tests.support.accounts import PASSWORD, get_error, post_sign_in, sign_up
from tests.support.database import count_rows
from tests.support.scope_locks import hold_scope_lock, wait_for_blocked_queries
from tests.support.table_scan import find_tables_containing

ANONYMOUS_ENTRY = {"authorId": None, "authorName": None, "topics": "Hope"}


async def post_deletion(account, password=PASSWORD):
    return await account.post("/account/delete", {"password": password})


async def pull_entries(account, cursors=None):
    entries = await account.pull_records("journalEntries", cursors)
    return [{key: entry[key] for key in ANONYMOUS_ENTRY} for entry in entries]


@pytest.fixture
async def author(member):
    """A member named Daniel, with an entry, a favourite and a reminder on a family visit."""
    visit_id = await member.create_visit()
    await member.create_entry(visit_id, topics="Hope")
    await member.create_reminder(visit_id)
    await member.apply_mutation("favourite.create", visit_id)
    return member


async def test_wrong_password_is_403_and_keeps_the_account(account):
    response = await post_deletion(account, "wrong")

    assert get_error(response) == (403, "invalid_credentials")
    assert (await account.pull())["user"]["id"] == account.id


async def test_email_can_be_used_for_a_new_empty_account(client, account):
    await account.create_visit()
    await account.delete_account()

    new_account = await sign_up(client, email=account.email)

    assert await new_account.pull_records("visits") == []


async def test_owner_cannot_delete_their_account(owner):
    assert get_error(await post_deletion(owner)) == (409, "owner_must_transfer")


async def test_former_owner_can_delete_their_account_after_a_transfer(owner, member):
    await owner.post("/family/transfer", {"userId": member.id})

    await owner.delete_account()

    assert (await member.pull())["family"]["memberIds"] == [member.id]


async def test_deletion_removes_personal_records(engine, account):
    visit_id = await account.create_visit(notes="private text")
    await account.create_entry(visit_id, topics="private text")
    await account.create_reminder(visit_id, message="private text")
    await account.create_label(name="private text")
    assert len(await find_tables_containing(engine, "private text")) == 4

    await account.delete_account()

    assert await find_tables_containing(engine, "private text") == set()


async def test_deletion_removes_the_visits_of_a_pending_snapshot(engine, owner):
    await owner.create_visit(notes="private text")
    await owner.dissolve_family()

    await owner.delete_account()

    assert await find_tables_containing(engine, "private text") == set()


async def test_deletion_removes_the_frozen_copy_of_a_removed_member(engine, owner, author):
    await owner.remove_member(author)

    await author.delete_account()

    assert await count_rows(engine, Visit) == 1


async def test_family_receives_the_entry_without_its_author(owner, author):
    cursors = await owner.pull_cursors()

    await author.delete_account()

    assert await pull_entries(owner, cursors) == [ANONYMOUS_ENTRY]


async def test_family_receives_the_visit_without_its_creator(owner, author):
    cursors = await owner.pull_cursors()

    await author.delete_account()

    assert [visit["createdBy"] for visit in await owner.pull_records("visits", cursors)] == [None]


async def test_former_member_receives_their_copy_without_its_author(account, author):
    await account.join_family(author.family["inviteCode"])
    await account.leave_family(should_copy_visits=True)
    cursors = await account.pull_cursors()

    await author.delete_account()

    assert await pull_entries(account, cursors) == [ANONYMOUS_ENTRY]


async def test_shared_snapshot_remains_for_the_other_members(owner, author):
    await owner.dissolve_family()

    await author.delete_account()
    await owner.resolve_snapshot(should_copy_visits=True)

    assert await pull_entries(owner) == [ANONYMOUS_ENTRY]


async def test_snapshot_made_while_the_deletion_awaits_its_locks_is_anonymized(
    engine, account, owner, author
):
    await account.join_family(author.family["inviteCode"])

    async with asyncio.TaskGroup() as tasks, hold_scope_lock(engine, author.scope_id):
        tasks.create_task(owner.remove_member(account))
        await wait_for_blocked_queries(engine, 1)
        tasks.create_task(author.delete_account())
        await wait_for_blocked_queries(engine, 2)
    await account.resolve_snapshot(should_copy_visits=True)

    assert await pull_entries(account) == [ANONYMOUS_ENTRY]


async def test_no_table_holds_the_email_or_name_afterwards(client, engine, account, owner, author):
    deleted_visit_id = await author.create_visit()
    await author.create_entry(deleted_visit_id)
    await author.apply_mutation("visit.delete", deleted_visit_id)
    await author.create_entry(await author.create_visit(scopeId=author.personal_scope_id))
    await account.join_family(owner.family["inviteCode"])
    await account.leave_family(should_copy_visits=True)
    await account.join_family(owner.family["inviteCode"])
    await owner.remove_member(account)
    await client.post("/auth/reset-request", json={"email": author.email})
    await post_sign_in(client, author.email, "wrong")
    assert await find_tables_containing(engine, "Daniel") == {"users", "journal_entries"}

    await author.delete_account()

    assert await find_tables_containing(engine, author.email) == set()
    assert await find_tables_containing(engine, "Daniel") == set()
    # These tables hold only ids.
    assert await find_tables_containing(engine, author.id) == {"change_log", "deleted_accounts"}
