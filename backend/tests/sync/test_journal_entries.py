from tests.support.mutations import build_entry_create, build_mutation

MARCH = "2020-03-01T10:00:00Z"
APRIL = "2020-04-01T10:00:00Z"


async def pull_last_visit_time(account, visit_id):
    return (await account.pull_record("visits", visit_id))["lastVisitAt"]


async def test_create_records_the_author(account, visit_id):
    entry = await account.pull_record("journalEntries", await account.create_entry(visit_id))

    assert (entry["authorId"], entry["authorName"]) == (account.id, "Naomi")


async def test_create_stores_every_field(account, visit_id):
    fields = {
        "at": MARCH,
        "outcome": "not_at_home",
        "publications": ["Tract", "Bíblia"],
        "topics": "Hope",
        "followUpPlan": "Try mornings",
        "nextVisitAt": APRIL,
    }

    entry_id = await account.create_entry(visit_id, **fields)

    entry = await account.pull_record("journalEntries", entry_id)
    assert {name: entry[name] for name in fields} == fields


async def test_timestamps_are_returned_in_utc(account, visit_id):
    entry_id = await account.create_entry(visit_id, at="2020-03-01T23:00:00+13:00")

    assert (await account.pull_record("journalEntries", entry_id))["at"] == MARCH


async def test_next_visit_may_precede_the_entry(account, visit_id):
    assert await account.push(build_entry_create(visit_id, at=APRIL, nextVisitAt=MARCH)) == [
        "applied"
    ]


async def test_update_changes_only_the_given_fields(account, visit_id):
    entry_id = await account.create_entry(visit_id, topics="Hope", nextVisitAt=APRIL)

    await account.apply_mutation("journalEntry.update", entry_id, nextVisitAt=None)

    entry = await account.pull_record("journalEntries", entry_id)
    assert (entry["topics"], entry["nextVisitAt"]) == ("Hope", None)


async def test_delete_leaves_a_tombstone(account, visit_id):
    entry_id = await account.create_entry(visit_id)

    await account.apply_mutation("journalEntry.delete", entry_id)

    scope = await account.pull_scope(account.scope_id)
    assert scope["journalEntries"] == []
    assert scope["tombstones"] == [{"recordType": "journalEntry", "recordId": entry_id}]


async def test_deleted_entry_cannot_be_recreated_or_updated(account, visit_id):
    entry_id = await account.create_entry(visit_id)
    await account.apply_mutation("journalEntry.delete", entry_id)

    outcomes = await account.push(
        build_entry_create(visit_id) | {"recordId": entry_id},
        build_mutation("journalEntry.update", entry_id, topics="Hope"),
    )

    assert outcomes == ["validation_failed", "not_found"]


async def test_entry_created_and_deleted_in_one_batch_has_no_effect(account, visit_id):
    create = build_entry_create(visit_id)

    await account.push(create, build_mutation("journalEntry.delete", create["recordId"]))

    assert await account.pull_records("journalEntries") == []
    assert await pull_last_visit_time(account, visit_id) == "2020-01-10T00:00:00Z"


async def test_last_visit_time_is_the_latest_entry_of_any_outcome(account, visit_id):
    await account.create_entry(visit_id, at=APRIL, outcome="not_at_home")
    await account.create_entry(visit_id, at=MARCH)

    assert await pull_last_visit_time(account, visit_id) == APRIL


async def test_last_visit_time_follows_an_edited_entry(account, visit_id):
    entry_id = await account.create_entry(visit_id, at=APRIL)
    cursors = await account.pull_cursors()

    await account.apply_mutation("journalEntry.update", entry_id, at=MARCH)

    [visit] = await account.pull_records("visits", cursors)
    assert visit["lastVisitAt"] == MARCH


async def test_last_visit_time_follows_a_deleted_entry(account, visit_id):
    await account.create_entry(visit_id, at=MARCH)
    entry_id = await account.create_entry(visit_id, at=APRIL)

    await account.apply_mutation("journalEntry.delete", entry_id)

    assert await pull_last_visit_time(account, visit_id) == MARCH


async def test_last_visit_time_is_never_before_the_first_contact(account, visit_id):
    await account.create_entry(visit_id, at=MARCH)

    await account.apply_mutation("visit.update", visit_id, firstContactAt="2020-06-01")

    assert await pull_last_visit_time(account, visit_id) == "2020-06-01T00:00:00Z"
