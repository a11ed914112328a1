"""Rules that hold for each way in which a membership ends."""

import pytest

from app.models import Favourite, Reminder
from tests.support.database import count_rows


async def leave_family(owner, member, *, should_copy_visits):
    await member.leave_family(should_copy_visits=should_copy_visits)


async def remove_member(owner, member, *, should_copy_visits):
    await owner.remove_member(member)
    await member.resolve_snapshot(should_copy_visits=should_copy_visits)


async def dissolve_family(owner, member, *, should_copy_visits):
    await owner.dissolve_family()
    await member.resolve_snapshot(should_copy_visits=should_copy_visits)


pytestmark = pytest.mark.parametrize(
    "end_membership", [leave_family, remove_member, dissolve_family]
)


async def test_former_member_reads_only_the_personal_scope(owner, member, end_membership):
    await owner.create_visit()

    await end_membership(owner, member, should_copy_visits=False)

    response = await member.pull()
    assert (response["family"], response["pendingSnapshots"]) == (None, [])
    assert [(scope["scopeId"], scope["visits"]) for scope in response["scopes"]] == [
        (member.personal_scope_id, [])
    ]


async def test_copy_has_a_new_id_and_the_original_as_origin(owner, member, end_membership):
    visit_id = await owner.create_visit(notes="Side door")

    await end_membership(owner, member, should_copy_visits=True)

    [copy] = await member.pull_records("visits")
    assert copy["id"] != visit_id
    assert (copy["originId"], copy["notes"]) == (visit_id, "Side door")


async def test_copy_keeps_the_journal_and_its_authors(owner, member, end_membership):
    entry_id = await owner.create_entry(await owner.create_visit(), publications=["Bible"])
    original = await owner.pull_record("journalEntries", entry_id)

    await end_membership(owner, member, should_copy_visits=True)

    [visit] = await member.pull_records("visits")
    [entry] = await member.pull_records("journalEntries")
    assert entry["id"] != entry_id
    assert entry == original | {"id": entry["id"], "visitId": visit["id"]}


async def test_copy_keeps_its_labels(owner, member, end_membership):
    await owner.create_label(name="Evenings")
    family_ids = await owner.pull_label_ids(owner.scope_id)
    await owner.create_visit(labelIds=[family_ids["Evenings"], family_ids["Pending"]])

    await end_membership(owner, member, should_copy_visits=True)

    [copy] = await member.pull_records("visits")
    personal_ids = await member.pull_label_ids(member.personal_scope_id)
    assert copy["labelIds"] == [personal_ids["Evenings"], personal_ids["Pending"]]


async def test_only_own_favourites_and_reminders_follow_the_copy(owner, member, end_membership):
    visit_id = await owner.create_visit()
    for account in (owner, member):
        await account.create_reminder(visit_id)
        await account.apply_mutation("favourite.create", visit_id)

    await end_membership(owner, member, should_copy_visits=True)

    scope = await member.pull_scope(member.personal_scope_id)
    expected = [(member.id, scope["visits"][0]["id"])]
    assert [(record["userId"], record["visitId"]) for record in scope["favourites"]] == expected
    assert [(record["userId"], record["visitId"]) for record in scope["reminders"]] == expected


async def test_discarding_deletes_favourites_and_reminders(owner, member, engine, end_membership):
    visit_id = await owner.create_visit()
    reminder_id = await member.create_reminder(visit_id)
    await member.apply_mutation("favourite.create", visit_id)

    await end_membership(owner, member, should_copy_visits=False)

    assert await member.pull_records("tombstones") == [
        {"recordType": "favourite", "recordId": visit_id},
        {"recordType": "reminder", "recordId": reminder_id},
    ]
    assert (await count_rows(engine, Favourite), await count_rows(engine, Reminder)) == (0, 0)


async def test_deleted_visits_are_not_copied(owner, member, end_membership):
    visit_id = await owner.create_visit()
    await owner.create_entry(visit_id)
    await owner.apply_mutation("visit.delete", visit_id)

    await end_membership(owner, member, should_copy_visits=True)

    scope = await member.pull_scope(member.personal_scope_id)
    assert (scope["visits"], scope["journalEntries"]) == ([], [])
