from app.models import Favourite
from tests.support.database import count_rows
from tests.support.mutations import build_mutation


async def pull_favourite_visit_ids(account):
    return [favourite["visitId"] for favourite in await account.pull_records("favourites")]


async def test_creating_twice_keeps_one_favourite(account, visit_id):
    await account.apply_mutation("favourite.create", visit_id)
    await account.apply_mutation("favourite.create", visit_id)

    assert await pull_favourite_visit_ids(account) == [visit_id]


async def test_delete_leaves_a_tombstone_with_the_visit_id(account, visit_id):
    await account.apply_mutation("favourite.create", visit_id)

    await account.apply_mutation("favourite.delete", visit_id)

    assert await account.pull_records("tombstones") == [
        {"recordType": "favourite", "recordId": visit_id}
    ]


async def test_delete_and_create_in_one_batch_keep_the_favourite(account, visit_id):
    await account.apply_mutation("favourite.create", visit_id)

    await account.push(
        build_mutation("favourite.delete", visit_id), build_mutation("favourite.create", visit_id)
    )

    assert await pull_favourite_visit_ids(account) == [visit_id]
    assert await account.pull_records("tombstones") == []


async def test_repeated_toggling_in_one_batch_ends_in_the_last_state(account, visit_id, engine):
    await account.apply_mutation("favourite.create", visit_id)
    types = ["favourite.delete", "favourite.create", "favourite.delete"]

    await account.push(*(build_mutation(name, visit_id) for name in types))

    assert await count_rows(engine, Favourite) == 0
