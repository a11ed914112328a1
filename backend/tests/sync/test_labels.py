import pytest

from tests.support.mutations import (
    build_label_create,
    build_mutation,
    build_visit_create,
    generate_id,
)


@pytest.fixture
async def label_id(account):
    return await account.create_label(name="Evenings")


async def pull_visit_label_ids(account, visit_id):
    return (await account.pull_record("visits", visit_id))["labelIds"]


async def test_update_renames_and_recolours(account, label_id):
    await account.apply_mutation("label.update", label_id, name="EVENINGS", color="#546277")

    label = await account.pull_record("labels", label_id)
    assert (label["name"], label["color"]) == ("EVENINGS", "#546277")


async def test_update_to_a_taken_name_changes_nothing(account, label_id):
    expected = await account.pull_record("labels", label_id)

    outcome = await account.push_mutation(
        "label.update", label_id, name=" pending ", color="#546277"
    )

    assert outcome == "label_name_taken"
    assert await account.pull_record("labels", label_id) == expected


async def test_two_labels_can_swap_names_in_one_batch(account, label_id):
    other_id = await account.create_label(name="Mornings")

    await account.push(
        build_mutation("label.update", label_id, name="Temporary"),
        build_mutation("label.update", other_id, name="Evenings"),
        build_mutation("label.update", label_id, name="Mornings"),
    )

    label_ids = await account.pull_label_ids(account.scope_id)
    assert (label_ids["Mornings"], label_ids["Evenings"]) == (label_id, other_id)


async def test_deleted_name_can_be_reused_in_the_same_batch(account, label_id):
    create = build_label_create(account.scope_id, name="Evenings")

    await account.push(build_mutation("label.delete", label_id), create)

    assert (await account.pull_label_ids(account.scope_id))["Evenings"] == create["recordId"]


@pytest.mark.parametrize(
    ("name", "variant"), [("Deaf", " deaf "), ("Straße", "STRASSE"), ("Café", "CAFE\u0301")]
)
async def test_create_with_an_existing_name_becomes_an_alias(account, name, variant):
    label_id = await account.create_label(name=name)
    alias_id = await account.create_label(name=variant)

    visit_id = await account.create_visit(labelIds=[alias_id])

    assert await pull_visit_label_ids(account, visit_id) == [label_id]


async def test_alias_resolves_within_its_own_batch(account):
    label = build_label_create(account.scope_id)
    alias = build_label_create(account.scope_id)
    visit = build_visit_create(account.scope_id, labelIds=[alias["recordId"]])

    await account.push(label, alias, visit)

    assert await pull_visit_label_ids(account, visit["recordId"]) == [label["recordId"]]


async def test_alias_cannot_rename_or_delete_its_label(account, label_id):
    alias_id = await account.create_label(name="evenings")

    outcomes = await account.push(
        build_mutation("label.update", alias_id, name="Other"),
        build_mutation("label.delete", alias_id),
    )

    assert outcomes == ["not_found", "applied"]
    assert (await account.pull_record("labels", label_id))["name"] == "Evenings"


async def test_label_ids_keep_their_order_without_duplicates(account, label_id, visit_id):
    other_id = await account.create_label(name="Mornings")

    await account.apply_mutation("visit.update", visit_id, labelIds=[other_id, label_id, other_id])

    assert await pull_visit_label_ids(account, visit_id) == [other_id, label_id]


async def test_deleted_foreign_and_unknown_labels_are_dropped(account, owner, label_id):
    alias_id = await account.create_label(name="evenings")
    await account.apply_mutation("label.delete", label_id)
    foreign_id = await owner.create_label(name="Pending")

    visit_id = await account.create_visit(labelIds=[label_id, alias_id, foreign_id, generate_id()])

    assert await pull_visit_label_ids(account, visit_id) == []


async def test_label_of_the_other_scope_maps_by_name(owner):
    personal_ids = await owner.pull_label_ids(owner.personal_scope_id)

    visit_id = await owner.create_visit(labelIds=[personal_ids["Pending"]])

    family_ids = await owner.pull_label_ids(owner.scope_id)
    assert await pull_visit_label_ids(owner, visit_id) == [family_ids["Pending"]]


async def test_delete_removes_the_label_from_its_visits(account, label_id):
    other_id = await account.create_label(name="Mornings")
    await account.create_visit(labelIds=[label_id, other_id])
    cursors = await account.pull_cursors()

    await account.apply_mutation("label.delete", label_id)

    scope = await account.pull_scope(account.scope_id, cursors)
    assert [visit["labelIds"] for visit in scope["visits"]] == [[other_id]]
    assert scope["tombstones"] == [{"recordType": "label", "recordId": label_id}]


async def test_delete_removes_the_label_from_a_deleted_visit_of_the_same_batch(account):
    label = build_label_create(account.scope_id)
    visit = build_visit_create(account.scope_id, labelIds=[label["recordId"]])

    await account.push(
        label,
        visit,
        build_mutation("visit.delete", visit["recordId"]),
        build_mutation("label.delete", label["recordId"]),
    )

    assert await pull_visit_label_ids(account, visit["recordId"]) == []


async def test_second_delete_in_one_batch_counts_as_applied(account, label_id):
    deletes = [build_mutation("label.delete", label_id) for _ in range(2)]

    assert await account.push(*deletes) == ["applied", "applied"]
