from collections import Counter
from datetime import UTC, datetime

import pytest

from app.models import Visit
from dev.seed.data_files import read_accounts, read_visits
from dev.seed.seeding import seed_database_if_empty
from tests.support.accounts import Account, post_sign_in
from tests.support.database import count_rows


@pytest.fixture
async def demo_owner(client, database, settings):
    await seed_database_if_empty(database, settings)
    credentials = read_accounts()[0]
    response = await post_sign_in(client, credentials.email, credentials.password)
    return Account(client, response.json())


async def test_three_members_wrote_the_journals_in_the_past(demo_owner):
    entries = await demo_owner.pull_records("journalEntries")

    assert {entry["authorName"] for entry in entries} == {"Ruth", "Daniel", "Naomi"}
    assert max(datetime.fromisoformat(entry["at"]) for entry in entries) <= datetime.now(UTC)


async def test_visits_include_the_edge_cases_of_the_screens(demo_owner):
    visits = await demo_owner.pull_records("visits")

    visit_counts = Counter((visit["lat"], visit["lng"]) for visit in visits)
    assert len(visits) == len(read_visits())
    assert visit_counts.pop((None, None)) == 3
    assert max(visit_counts.values()) == 2
    assert sum(visit["deleted"] for visit in visits) == 1


async def test_database_with_a_user_is_not_seeded(account, database, settings, engine):
    await seed_database_if_empty(database, settings)

    assert await count_rows(engine, Visit) == 0
