import asyncio
from collections import Counter
from uuid import UUID

from app.services.families.administration import regenerate_invite_code
from tests.support.accounts import get_error, get_retry_minutes, sign_up
from tests.support.scope_locks import hold_scope_lock, wait_for_blocked_queries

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


async def test_user_is_limited_to_10_wrong_codes_an_hour(owner, account):
    for _ in range(10):
        await post_join(account, UNKNOWN_CODE)

    response = await post_join(account, owner.family["inviteCode"])

    assert get_error(response) == (429, "rate_limited")
    assert 55 < get_retry_minutes(response) <= 60


async def test_correct_code_does_not_count_towards_the_limit(owner, member):
    await member.leave_family(should_copy_visits=False)
    for _ in range(9):
        await post_join(member, UNKNOWN_CODE)

    assert (await post_join(member, owner.family["inviteCode"])).status_code == 200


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


async def test_user_joining_two_families_at_once_ends_in_one(client, owner, account, engine):
    families = [owner.family, await (await sign_up(client)).create_family()]

    async with hold_scope_lock(engine, account.personal_scope_id):
        joins = asyncio.gather(*(post_join(account, family["inviteCode"]) for family in families))
        await wait_for_blocked_queries(engine, 2)

    [joined_family] = [response.json() for response in await joins if response.is_success]
    assert (await account.pull())["user"]["familyId"] == joined_family["id"]


async def test_code_regenerated_during_a_join_is_refused(owner, account, database, engine):
    async with database.open_session() as session:
        await regenerate_invite_code(session, UUID(owner.id))
        join = asyncio.create_task(post_join(account, owner.family["inviteCode"]))
        await wait_for_blocked_queries(engine, 1)

    assert get_error(await join) == (404, "code_not_found")
