import asyncio
from collections import Counter
from uuid import UUID

import pytest

from app.services.families.administration import regenerate_invite_code
from tests.support.accounts import get_error, sign_up
from tests.support.scope_locks import wait_for_blocked_queries

# 0 and 1 are not in the alphabet of invite codes.
UNKNOWN_CODE = "010101"


async def post_join(account, invite_code):
    return await account.post("/family/join", {"inviteCode": invite_code, "shouldMoveVisits": True})


async def add_members(client, owner, member_count):
    for _ in range(member_count):
        await (await sign_up(client)).join_family(owner.family["inviteCode"])


async def pull_member_ids(account):
    return (await account.pull())["family"]["memberIds"]


async def test_member_cannot_join_another_family(member, account):
    other_family = await account.create_family()

    assert get_error(await post_join(member, other_family["inviteCode"])) == (
        409,
        "already_in_family",
    )


async def test_members_are_listed_in_joining_order(owner, member):
    assert await pull_member_ids(member) == [owner.id, member.id]


async def test_code_ignores_case_spaces_and_hyphens(owner, account):
    code = owner.family["inviteCode"].lower()

    family = await account.join_family(f" {code[:2]}-{code[2:4]}\u00a0\u2011{code[4:]}\n")

    assert family["id"] == owner.family["id"]


async def test_unknown_code_is_refused(account):
    response = await post_join(account, UNKNOWN_CODE)

    assert response.json() == {"code": "code_not_found", "message": "Code not found"}


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 200), (10, 429)])
async def test_user_is_limited_to_10_wrong_codes(owner, account, failure_count, expected_status):
    for _ in range(failure_count):
        await post_join(account, UNKNOWN_CODE)

    assert (await post_join(account, owner.family["inviteCode"])).status_code == expected_status


async def test_11th_user_is_refused(client, owner, account):
    await add_members(client, owner, 9)

    response = await post_join(account, owner.family["inviteCode"])

    assert response.json() == {"code": "family_full", "message": "Family is full"}
    assert account.id not in await pull_member_ids(owner)


async def test_concurrent_joins_to_a_family_of_nine_leave_ten(client, owner):
    await add_members(client, owner, 8)
    candidates = [await sign_up(client) for _ in range(5)]

    responses = await asyncio.gather(
        *(post_join(candidate, owner.family["inviteCode"]) for candidate in candidates)
    )

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 4}
    assert len(await pull_member_ids(owner)) == 10


async def test_user_joining_two_families_at_once_ends_in_one(client, owner, account):
    families = [owner.family, await (await sign_up(client)).create_family()]

    responses = await asyncio.gather(
        *(post_join(account, family["inviteCode"]) for family in families)
    )

    [joined_family] = [response.json() for response in responses if response.is_success]
    assert (await account.pull())["user"]["familyId"] == joined_family["id"]


async def test_code_regenerated_during_a_join_is_refused(owner, account, database, engine):
    async with database.open_session() as session:
        await regenerate_invite_code(session, UUID(owner.id))
        join = asyncio.create_task(post_join(account, owner.family["inviteCode"]))
        await wait_for_blocked_queries(engine, 1)

    assert get_error(await join) == (404, "code_not_found")
