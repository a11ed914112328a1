"""A user outside the family can neither read nor change its records, even with their ids."""

import pytest

from tests.support.mutations import (
    PAST_TIME,
    build_entry_create,
    build_label_create,
    build_mutation,
    build_reminder_create,
    build_visit_create,
)


@pytest.fixture(params=["never a member", "left", "removed", "in another family"])
async def outsider(request, owner, account):
    if request.param in ("left", "removed"):
        await account.join_family(owner.family["inviteCode"])
    match request.param:
        case "left":
            await account.leave_family(should_copy_visits=False)
        case "removed":
            await owner.remove_member(account)
        case "in another family":
            await account.create_family()
    return account


@pytest.fixture
async def record_ids(owner):
    visit_id = await owner.create_visit()
    return {
        "visit": visit_id,
        "entry": await owner.create_entry(visit_id),
        "label": await owner.create_label(),
        "reminder": await owner.create_reminder(visit_id),
    }


async def test_cursor_for_the_family_scope_grants_no_access(owner, outsider, record_ids):
    response = await outsider.post("/sync/pull", {"cursors": {owner.scope_id: PAST_TIME}})

    assert owner.scope_id not in response.raise_for_status().text
    assert record_ids["visit"] not in response.text


async def test_mutations_of_family_records_are_not_found(owner, outsider, record_ids):
    expected = await owner.pull()

    outcomes = await outsider.push(
        build_mutation("visit.update", record_ids["visit"], name="Changed"),
        build_mutation("visit.move", record_ids["visit"], scopeId=outsider.scope_id),
        build_mutation("visit.restore", record_ids["visit"]),
        build_mutation("visit.delete", record_ids["visit"]),
        build_entry_create(record_ids["visit"]),
        build_mutation("journalEntry.update", record_ids["entry"], topics="Changed"),
        build_mutation("journalEntry.delete", record_ids["entry"]),
        build_mutation("label.update", record_ids["label"], name="Changed"),
        build_mutation("label.delete", record_ids["label"]),
        build_mutation("favourite.create", record_ids["visit"]),
        build_reminder_create(record_ids["visit"]),
        build_mutation("reminder.update", record_ids["reminder"], state="cancelled"),
    )

    assert set(outcomes) == {"not_found"}
    assert await owner.pull() == expected


async def test_creates_cannot_reuse_ids_of_family_records(outsider, record_ids):
    own_visit_id = await outsider.create_visit()

    outcomes = await outsider.push(
        build_visit_create(outsider.scope_id) | {"recordId": record_ids["visit"]},
        build_entry_create(own_visit_id) | {"recordId": record_ids["entry"]},
        build_label_create(outsider.scope_id, name="Pending") | {"recordId": record_ids["label"]},
        build_reminder_create(own_visit_id) | {"recordId": record_ids["reminder"]},
    )

    assert set(outcomes) == {"validation_failed"}


async def test_creates_for_the_family_scope_go_to_the_personal_scope(owner, outsider):
    visit_id = await outsider.create_visit(scopeId=owner.scope_id)
    label_id = await outsider.create_label(scopeId=owner.scope_id)

    assert (await outsider.pull_record("visits", visit_id))["scopeId"] == outsider.personal_scope_id
    assert (await outsider.pull_record("labels", label_id))["scopeId"] == outsider.personal_scope_id


async def test_visit_cannot_be_moved_into_the_family(owner, outsider):
    visit_id = await outsider.create_visit(scopeId=outsider.personal_scope_id)

    assert (
        await outsider.push_mutation("visit.move", visit_id, scopeId=owner.scope_id) == "not_found"
    )
