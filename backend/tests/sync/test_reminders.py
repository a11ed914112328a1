import pytest

from tests.support.mutations import (
    FUTURE_TIME,
    PAST_TIME,
    build_mutation,
    build_reminder_create,
    generate_id,
)


@pytest.fixture
async def reminder_ids_at_limit(account, visit_id):
    mutations = [build_reminder_create(visit_id) for _ in range(64)]
    assert set(await account.push(*mutations)) == {"applied"}
    return [mutation["recordId"] for mutation in mutations]


async def test_create_schedules_the_reminder(account, visit_id):
    reminder_id = await account.create_reminder(visit_id, message="Bring the Bible")

    assert await account.pull_record("reminders", reminder_id) == {
        "id": reminder_id,
        "userId": account.id,
        "visitId": visit_id,
        "deviceId": "device-1",
        "fireAt": FUTURE_TIME,
        "message": "Bring the Bible",
        "localNotificationId": None,
        "state": "scheduled",
    }


async def test_update_cancels_through_state(account, visit_id):
    reminder_id = await account.create_reminder(visit_id)

    await account.apply_mutation("reminder.update", reminder_id, state="cancelled")

    assert (await account.pull_record("reminders", reminder_id))["state"] == "cancelled"


async def test_limit_applies_within_one_batch(account, visit_id):
    outcomes = await account.push(*(build_reminder_create(visit_id) for _ in range(65)))

    assert outcomes == ["applied"] * 64 + ["reminder_limit"]


async def test_65th_reminder_is_rejected(account, visit_id, reminder_ids_at_limit):
    assert await account.push(build_reminder_create(visit_id)) == ["reminder_limit"]


async def test_past_reminder_is_accepted_at_the_limit(account, visit_id, reminder_ids_at_limit):
    assert await account.push(build_reminder_create(visit_id, fireAt=PAST_TIME)) == ["applied"]


@pytest.mark.parametrize(
    "fields", [{"state": "cancelled"}, {"state": "fired"}, {"fireAt": PAST_TIME}]
)
async def test_only_future_scheduled_reminders_count(
    account, visit_id, reminder_ids_at_limit, fields
):
    await account.apply_mutation("reminder.update", reminder_ids_at_limit[0], **fields)

    assert await account.push(build_reminder_create(visit_id)) == ["applied"]


async def test_scheduled_reminder_can_be_edited_at_the_limit(account, reminder_ids_at_limit):
    mutation = build_mutation("reminder.update", reminder_ids_at_limit[0], message="Edited")

    assert await account.push(mutation) == ["applied"]


async def test_rescheduling_cannot_exceed_the_limit(account, visit_id, reminder_ids_at_limit):
    reminder_id = await account.create_reminder(visit_id, fireAt=PAST_TIME)

    outcome = await account.push_mutation("reminder.update", reminder_id, fireAt=FUTURE_TIME)

    assert outcome == "reminder_limit"


async def test_rejected_create_can_be_retried_under_a_new_mutation_id(
    account, visit_id, reminder_ids_at_limit
):
    create = build_reminder_create(visit_id)
    assert await account.push(create) == ["reminder_limit"]
    await account.apply_mutation("reminder.update", reminder_ids_at_limit[0], state="cancelled")

    assert await account.push(create | {"id": generate_id()}) == ["applied"]


@pytest.fixture
async def account_with_frozen_reminders(account, reminder_ids_at_limit):
    await account.create_family()
    await account.dissolve_family()
    return account


@pytest.fixture
async def account_above_limit(account_with_frozen_reminders):
    account = account_with_frozen_reminders
    await account.create_reminder(await account.create_visit())
    await account.resolve_snapshot(should_copy_visits=True)
    return account


async def test_reminders_frozen_with_a_snapshot_do_not_count(account_with_frozen_reminders):
    create = build_reminder_create(await account_with_frozen_reminders.create_visit())

    assert await account_with_frozen_reminders.push(create) == ["applied"]


async def test_copying_a_snapshot_keeps_reminders_above_the_limit(account_above_limit):
    reminders = await account_above_limit.pull_records("reminders")

    assert [reminder["state"] for reminder in reminders] == ["scheduled"] * 65


async def test_scheduled_reminder_can_be_edited_above_the_limit(account_above_limit):
    reminder_id = (await account_above_limit.pull_records("reminders"))[0]["id"]
    mutation = build_mutation("reminder.update", reminder_id, message="Edited")

    assert await account_above_limit.push(mutation) == ["applied"]
