"""A member leaves with a copy, rejoins, and leaves with a copy again."""

import pytest

APRIL = "2020-04-01T10:00:00Z"


@pytest.fixture
async def visit_id(owner):
    return await owner.create_visit(notes="Side door", labelIds=[await owner.create_label()])


@pytest.fixture
async def entry_id(owner, visit_id):
    return await owner.create_entry(visit_id, topics="First", publications=["Tract"])


@pytest.fixture(autouse=True)
async def copy_id(owner, member, entry_id):
    """The personal copy that `member` holds after leaving and rejoining."""
    await member.leave_family(should_copy_visits=True)
    [copy] = await member.pull_records("visits")
    await member.join_family(owner.family["inviteCode"])
    return copy["id"]


async def pull_journals(account):
    """Return the topics of each visit, sorted."""
    entries = await account.pull_records("journalEntries")
    return sorted(
        sorted(entry["topics"] for entry in entries if entry["visitId"] == visit["id"])
        for visit in await account.pull_records("visits")
    )


async def test_unchanged_visit_is_not_duplicated(member):
    await member.leave_family(should_copy_visits=True)

    assert await pull_journals(member) == [["First"]]


async def test_earlier_copy_receives_the_new_entries(owner, member, visit_id):
    await owner.create_entry(visit_id, topics="Second")

    await member.leave_family(should_copy_visits=True)

    assert await pull_journals(member) == [["First", "Second"]]


async def test_new_entry_that_equals_an_earlier_one_is_kept(owner, member, visit_id):
    await owner.create_entry(visit_id, topics="First", publications=["Tract"])

    await member.leave_family(should_copy_visits=True)

    assert await pull_journals(member) == [["First", "First"]]


async def test_devices_receive_the_new_last_visit_time(owner, member, visit_id, copy_id):
    await owner.create_entry(visit_id, at=APRIL)
    cursors = await member.pull_cursors()

    await member.leave_family(should_copy_visits=True)

    [copy] = await member.pull_records("visits", cursors)
    assert (copy["id"], copy["lastVisitAt"]) == (copy_id, APRIL)


async def test_earlier_copy_keeps_its_own_entries(member, copy_id):
    await member.create_entry(copy_id, topics="Personal")

    await member.leave_family(should_copy_visits=True)

    assert await pull_journals(member) == [["First", "Personal"]]


async def test_favourites_and_reminders_of_both_versions_are_merged(member, visit_id, copy_id):
    for record_id in (visit_id, copy_id):
        await member.apply_mutation("favourite.create", record_id)
        await member.create_reminder(record_id)

    await member.leave_family(should_copy_visits=True)

    scope = await member.pull_scope(member.personal_scope_id)
    assert [favourite["visitId"] for favourite in scope["favourites"]] == [copy_id]
    assert [reminder["visitId"] for reminder in scope["reminders"]] == [copy_id, copy_id]


async def test_versions_with_different_fields_are_both_kept(member, copy_id):
    await member.apply_mutation("visit.update", copy_id, notes="Personal")

    await member.leave_family(should_copy_visits=True)

    visits = await member.pull_records("visits")
    assert [visit["notes"] for visit in visits] == ["Personal", "Side door"]


async def test_versions_with_different_labels_are_both_kept(member, copy_id):
    await member.apply_mutation("visit.update", copy_id, labelIds=[])

    await member.leave_family(should_copy_visits=True)

    assert [len(visit["labelIds"]) for visit in await member.pull_records("visits")] == [0, 1]


async def test_versions_with_an_edited_entry_are_both_kept(owner, member, entry_id):
    await owner.apply_mutation("journalEntry.update", entry_id, topics="Edited")

    await member.leave_family(should_copy_visits=True)

    assert await pull_journals(member) == [["Edited"], ["First"]]


async def test_deleted_earlier_copy_is_not_merged(member, copy_id):
    await member.apply_mutation("visit.delete", copy_id)

    await member.leave_family(should_copy_visits=True)

    assert [visit["deleted"] for visit in await member.pull_records("visits")] == [True, False]
