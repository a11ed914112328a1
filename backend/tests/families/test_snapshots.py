import asyncio

from app.models import JournalEntry, Visit
from tests.support.accounts import get_error
from tests.support.database import count_rows


async def pull_snapshot(account):
    [snapshot] = (await account.pull())["pendingSnapshots"]
    return snapshot


async def post_resolve(account, snapshot):
    path = f"/family/snapshots/{snapshot['id']}/resolve"
    return await account.post(path, {"shouldCopyVisits": True})


async def test_removed_member_gets_a_snapshot_of_the_active_visits(owner, member):
    await owner.create_visit()
    await owner.apply_mutation("visit.delete", await owner.create_visit())

    await owner.remove_member(member)

    snapshot = await pull_snapshot(member)
    assert snapshot == {
        "id": snapshot["id"],
        "familyName": "Bennett family",
        "reason": "removed",
        "visitCount": 1,
    }


async def test_dissolve_gives_a_snapshot_to_the_owner_too(owner, member):
    await owner.dissolve_family()

    assert (await pull_snapshot(owner))["reason"] == "dissolved"
    assert (await pull_snapshot(member))["reason"] == "dissolved"


async def test_later_family_changes_do_not_affect_a_snapshot(owner, member):
    visit_id = await owner.create_visit(notes="Before removal")
    await member.apply_mutation("favourite.create", visit_id)
    await owner.remove_member(member)
    await owner.apply_mutation("visit.update", visit_id, notes="After removal")
    await owner.create_entry(visit_id)
    await owner.apply_mutation("visit.delete", visit_id)
    await owner.create_visit()

    await member.resolve_snapshot(should_copy_visits=True)

    scope = await member.pull_scope(member.personal_scope_id)
    assert [visit["notes"] for visit in scope["visits"]] == ["Before removal"]
    assert (scope["journalEntries"], len(scope["favourites"])) == ([], 1)


async def test_one_members_discard_keeps_the_snapshots_of_others(owner, member):
    await owner.create_visit()
    await owner.dissolve_family()

    await owner.resolve_snapshot(should_copy_visits=False)
    await member.resolve_snapshot(should_copy_visits=True)

    assert len(await member.pull_records("visits")) == 1


async def test_frozen_records_are_deleted_with_the_last_snapshot(owner, member, engine):
    await owner.create_entry(await owner.create_visit())
    await owner.dissolve_family()

    await owner.resolve_snapshot(should_copy_visits=False)
    await member.resolve_snapshot(should_copy_visits=False)

    assert (await count_rows(engine, Visit), await count_rows(engine, JournalEntry)) == (0, 0)


async def test_frozen_reminder_is_neither_pulled_nor_writable(owner):
    reminder_id = await owner.create_reminder(await owner.create_visit())
    await owner.dissolve_family()

    assert (
        await owner.push_mutation("reminder.update", reminder_id, message="Edited") == "not_found"
    )
    assert await owner.pull_records("reminders") == []


async def test_frozen_favourite_is_not_writable(owner):
    visit_id = await owner.create_visit()
    await owner.apply_mutation("favourite.create", visit_id)
    await owner.dissolve_family()

    await owner.apply_mutation("favourite.delete", visit_id)

    await owner.resolve_snapshot(should_copy_visits=True)
    assert len(await owner.pull_records("favourites")) == 1


async def test_snapshot_of_another_user_is_not_found(owner, member):
    await owner.remove_member(member)

    assert get_error(await post_resolve(owner, await pull_snapshot(member))) == (404, "not_found")


async def test_concurrent_resolves_copy_once(owner, member):
    await owner.create_visit()
    await owner.dissolve_family()
    snapshot = await pull_snapshot(member)

    responses = await asyncio.gather(*(post_resolve(member, snapshot) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [204, 404, 404]
    assert len(await member.pull_records("visits")) == 1


async def test_copies_are_personal_even_in_a_new_family(owner, member):
    await owner.create_visit()
    await owner.remove_member(member)
    await member.create_family()

    await member.resolve_snapshot(should_copy_visits=True)

    [copy] = await member.pull_records("visits")
    assert copy["scopeId"] == member.personal_scope_id
