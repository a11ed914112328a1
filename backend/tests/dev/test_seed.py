from collections import Counter
from datetime import UTC, datetime

import pytest

from app.models import Visit
from dev.seed.data_files import read_accounts, read_visits
from dev.seed.seeding import seed_database_if_empty
from tests.support.accounts import sign_in
from tests.support.database import count_rows


@pytest.fixture
async def demo_owner(client, database, settings):
    await seed_database_if_empty(database, settings)
    credentials = read_accounts()[0]
    return await sign_in(client, credentials.email, credentials.password)


async def test_three_members_wrote_the_journals(demo_owner):
    entries = await demo_owner.pull_records("journalEntries")

    assert {entry["authorName"] for entry in entries} == {"Ruth", "Daniel", "Naomi"}


async def test_no_entry_is_in_the_future(demo_owner):
    entries = await demo_owner.pull_records("journalEntries")

    assert max(datetime.fromisoformat(entry["at"]) for entry in entries) <= datetime.now(UTC)


async def test_every_visit_is_seeded(demo_owner):
    assert len(await demo_owner.pull_records("visits")) == len(read_visits())


def test_data_includes_a_visit_without_a_location():
    assert None in [visit.location for visit in read_visits()]


def test_data_includes_two_visits_at_one_location():
    visit_counts = Counter(visit.location for visit in read_visits() if visit.location)

    assert max(visit_counts.values()) == 2


def test_data_includes_a_deleted_visit():
    assert any(visit.is_deleted for visit in read_visits())


async def test_database_with_a_user_is_not_seeded(account, database, settings, engine):
    await seed_database_if_empty(database, settings)

    assert await count_rows(engine, Visit) == 0
