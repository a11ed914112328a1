import pytest

from tests.support.accounts import get_move_counts
from tests.support.mutations import build_entry_create, build_mutation, build_visit_create


async def move_by_joining(account, invite_code, visit_id):
    await account.join_family(invite_code, should_move_visits=True)


async def move_by_mutation(account, invite_code, visit_id):
    await account.join_family(invite_code, should_move_visits=False)
    await account.apply_mutation("visit.move", visit_id, scopeId=account.scope_id)


each_move_method = pytest.mark.parametrize("move_visit", [move_by_joining, move_by_mutation])


@each_move_method
async def test_moved_visit_keeps_its_id_and_journal(owner, account, move_visit):
    visit_id = await account.create_visit()
    entry_id = await account.create_entry(visit_id)

    await move_visit(account, owner.family["inviteCode"], visit_id)

    assert (await owner.pull_record("visits", visit_id))["scopeId"] == owner.scope_id
    assert (await owner.pull_record("journalEntries", entry_id))["visitId"] == visit_id


@each_move_method
async def test_move_leaves_tombstones_in_the_personal_scope(owner, account, move_visit):
    visit_id = await account.create_visit()
    entry_id = await account.create_entry(visit_id)

    await move_visit(account, owner.family["inviteCode"], visit_id)

    scope = await account.pull_scope(account.personal_scope_id)
    assert [tombstone["recordId"] for tombstone in scope["tombstones"]] == [visit_id, entry_id]
    assert (scope["visits"], scope["journalEntries"]) == ([], [])


@each_move_method
async def test_move_keeps_favourites_and_reminders_personal(owner, account, move_visit):
    visit_id = await account.create_visit()
    await account.create_reminder(visit_id)
    await account.apply_mutation("favourite.create", visit_id)

    await move_visit(account, owner.family["inviteCode"], visit_id)

    scope = await account.pull_scope(account.personal_scope_id)
    [favourite], [reminder] = scope["favourites"], scope["reminders"]
    assert favourite["visitId"] == reminder["visitId"] == visit_id


@each_move_method
async def test_move_merges_labels_by_name(owner, account, move_visit):
    family_label_id = await owner.create_label(name="Evenings")
    personal_ids = [await account.create_label(name=name) for name in ("EVENINGS", "Deaf")]
    visit_id = await account.create_visit(labelIds=personal_ids)

    await move_visit(account, owner.family["inviteCode"], visit_id)

    new_label_id = (await owner.pull_label_ids(owner.scope_id))["Deaf"]
    visit = await owner.pull_record("visits", visit_id)
    assert visit["labelIds"] == [family_label_id, new_label_id]


async def test_visits_that_are_not_moved_stay_private(owner, account):
    visit_id = await account.create_visit()

    await account.join_family(owner.family["inviteCode"], should_move_visits=False)

    assert await owner.pull_records("visits") == []
    assert (await account.pull_record("visits", visit_id))["scopeId"] == account.personal_scope_id


async def test_deleted_visits_are_not_moved(account):
    await account.create_visit()
    deleted_id = await account.create_visit()
    await account.create_entry(deleted_id)
    await account.apply_mutation("visit.delete", deleted_id)

    family = await account.create_family()

    assert get_move_counts(family) == (1, 0)
    assert (await account.pull_scope(family["id"]))["journalEntries"] == []


async def test_new_family_keeps_the_colour_of_a_moved_default_label(account):
    label_id = (await account.pull_label_ids(account.scope_id))["Pending"]
    await account.apply_mutation("label.update", label_id, color="#546277")

    await account.create_family()

    family_label_id = (await account.pull_label_ids(account.scope_id))["Pending"]
    assert (await account.pull_record("labels", family_label_id))["color"] == "#546277"


async def test_joining_does_not_restore_a_default_label_that_the_family_deleted(owner, account):
    label_id = (await owner.pull_label_ids(owner.scope_id))["Pending"]
    await owner.apply_mutation("label.delete", label_id)
    await account.create_visit()

    await account.join_family(owner.family["inviteCode"])

    assert "Pending" not in await owner.pull_label_ids(owner.scope_id)


async def test_visit_created_and_moved_in_one_batch_reaches_the_family(owner, member):
    create = build_visit_create(member.personal_scope_id)
    visit_id = create["recordId"]

    await member.push(
        create,
        build_entry_create(visit_id),
        build_mutation("visit.move", visit_id, scopeId=owner.scope_id),
    )

    assert [entry["visitId"] for entry in await owner.pull_records("journalEntries")] == [visit_id]


async def test_move_to_any_other_scope_is_not_found(owner, account):
    visit_id = await owner.create_visit()
    scope_ids = [owner.personal_scope_id, (await account.create_family())["id"]]

    outcomes = await owner.push(
        *(build_mutation("visit.move", visit_id, scopeId=scope_id) for scope_id in scope_ids)
    )

    assert outcomes == ["not_found", "not_found"]


async def test_move_of_a_visit_that_is_already_in_the_family_counts_as_applied(owner):
    visit_id = await owner.create_visit()

    assert await owner.push_mutation("visit.move", visit_id, scopeId=owner.scope_id) == "applied"


@pytest.mark.parametrize("should_move_visits", [True, False])
async def test_unused_custom_label_is_shared_only_with_a_move(owner, account, should_move_visits):
    await account.create_label(name="Deaf")

    await account.join_family(owner.family["inviteCode"], should_move_visits=should_move_visits)

    assert ("Deaf" in await owner.pull_label_ids(owner.scope_id)) == should_move_visits


async def test_visit_deleted_before_joining_is_restored_as_personal(owner, account):
    visit_id = await account.create_visit()
    await account.apply_mutation("visit.delete", visit_id)
    await account.join_family(owner.family["inviteCode"])

    await account.apply_mutation("visit.restore", visit_id)

    assert (await account.pull_record("visits", visit_id))["scopeId"] == account.personal_scope_id
