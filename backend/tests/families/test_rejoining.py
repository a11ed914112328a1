"""Moving copies back into a family never duplicates its visits."""

from datetime import timedelta
from itertools import permutations

import pytest

from dev.advance_time import advance_time
from tests.support.accounts import get_move_counts

REGROUPING_ORDERS = [
    order
    for order in permutations(["owner copies", "member copies", "create", "join"])
    if order.index("create") < order.index("join")
]


async def delete_and_purge_visit(database_url, account, visit_id):
    await account.apply_mutation("visit.delete", visit_id)
    await advance_time(database_url, timedelta(days=31))


async def test_rejoining_skips_copies_of_the_familys_visits(owner, member):
    await owner.create_visit()
    await member.leave_family(should_copy_visits=True)
    await member.create_visit(scopeId=member.personal_scope_id)

    family = await member.join_family(owner.family["inviteCode"])

    assert get_move_counts(family) == (1, 1)
    assert len(await owner.pull_records("visits")) == 2


async def test_skipped_copy_cannot_be_moved_by_mutation(owner, member):
    await owner.create_visit()
    await member.leave_family(should_copy_visits=True)
    await member.join_family(owner.family["inviteCode"])
    [copy] = (await member.pull_scope(member.personal_scope_id))["visits"]

    outcome = await member.push_mutation("visit.move", copy["id"], scopeId=owner.scope_id)

    assert outcome == "already_shared"


async def test_rejoining_does_not_undo_a_deletion_in_the_family(owner, member):
    visit_id = await owner.create_visit()
    await member.leave_family(should_copy_visits=True)
    await owner.apply_mutation("visit.delete", visit_id)

    await member.join_family(owner.family["inviteCode"])

    assert [visit["deleted"] for visit in await owner.pull_records("visits")] == [True]


async def test_rejoining_does_not_return_a_purged_visit(owner, member, database_url):
    visit_id = await owner.create_visit()
    await member.leave_family(should_copy_visits=True)
    await delete_and_purge_visit(database_url, owner, visit_id)

    await member.join_family(owner.family["inviteCode"])

    assert await owner.pull_records("visits") == []


async def test_joining_does_not_return_a_copy_that_the_family_purged(owner, member, database_url):
    await owner.create_visit()
    await owner.dissolve_family()
    for account in (owner, member):
        await account.resolve_snapshot(should_copy_visits=True)
    await owner.create_family()
    [copy] = await owner.pull_records("visits")
    await delete_and_purge_visit(database_url, owner, copy["id"])

    await member.join_family(owner.family["inviteCode"])

    assert await owner.pull_records("visits") == []


async def test_copy_of_a_purged_visit_can_be_moved_by_mutation(owner, member, database_url):
    visit_id = await owner.create_visit()
    await member.leave_family(should_copy_visits=True)
    await delete_and_purge_visit(database_url, owner, visit_id)
    await member.join_family(owner.family["inviteCode"])
    [copy] = await member.pull_records("visits")

    await member.apply_mutation("visit.move", copy["id"], scopeId=owner.scope_id)

    assert [visit["id"] for visit in await owner.pull_records("visits")] == [copy["id"]]


@pytest.mark.parametrize("order", REGROUPING_ORDERS, ids=", ".join)
async def test_regrouped_family_holds_each_visit_once(owner, member, order):
    visit_id = await owner.create_visit()
    await owner.dissolve_family()
    steps = {
        "owner copies": lambda: owner.resolve_snapshot(should_copy_visits=True),
        "member copies": lambda: member.resolve_snapshot(should_copy_visits=True),
        "create": owner.create_family,
        "join": lambda: member.join_family(owner.family["inviteCode"]),
    }

    for step_name in order:
        await steps[step_name]()
    for account in (owner, member):
        for copy in (await account.pull_scope(account.personal_scope_id))["visits"]:
            await account.push_mutation("visit.move", copy["id"], scopeId=owner.scope_id)

    visits = (await owner.pull_scope(owner.scope_id))["visits"]
    assert [visit["originId"] for visit in visits] == [visit_id]


async def test_newer_version_is_moved_even_if_the_older_was_copied_last(owner, member):
    visit_id = await owner.create_visit(notes="Older")
    await owner.remove_member(member)
    await member.join_family(await owner.pull_invite_code())
    await owner.apply_mutation("visit.update", visit_id, notes="Newer")
    await member.leave_family(should_copy_visits=True)
    await member.resolve_snapshot(should_copy_visits=True)

    family = await member.create_family()

    visits = (await member.pull_scope(family["id"]))["visits"]
    assert [visit["notes"] for visit in visits] == ["Newer"]


async def test_label_of_a_skipped_copy_does_not_return_to_the_family(owner, member):
    label_id = await owner.create_label(name="Evenings")
    await owner.create_visit(labelIds=[label_id])
    await member.leave_family(should_copy_visits=True)
    await owner.apply_mutation("label.delete", label_id)

    await member.join_family(owner.family["inviteCode"])

    assert "Evenings" not in await owner.pull_label_ids(owner.scope_id)
