import pytest

from tests.support.accounts import get_error

OWNER_ROUTES = [
    ("POST", "/family/regenerate-code"),
    ("POST", "/family/transfer"),
    ("DELETE", "/family/members/{user_id}"),
    ("DELETE", "/family"),
]


@pytest.mark.parametrize(("method", "path"), OWNER_ROUTES)
async def test_member_cannot_use_an_owner_route(owner, member, method, path):
    response = await member.request(method, path.format(user_id=owner.id), {"userId": member.id})

    assert get_error(response) == (403, "not_owner")


@pytest.mark.parametrize(("method", "path"), [*OWNER_ROUTES, ("POST", "/family/leave")])
async def test_outsider_cannot_use_a_family_route(account, member, method, path):
    body = {"userId": member.id, "shouldCopyVisits": True}

    response = await account.request(method, path.format(user_id=member.id), body)

    assert get_error(response) == (409, "not_in_family")


async def test_regenerated_code_replaces_the_old_one(owner, account):
    new_code = (await owner.post("/family/regenerate-code")).json()["inviteCode"]

    old_response = await account.post("/family/join", {"inviteCode": owner.family["inviteCode"]})
    new_response = await account.post("/family/join", {"inviteCode": new_code})

    assert (old_response.status_code, new_response.status_code) == (404, 200)


async def test_transfer_changes_the_owner(owner, member):
    response = await owner.post("/family/transfer", {"userId": member.id})

    assert response.json()["ownerId"] == member.id


async def test_former_owner_can_leave(owner, member):
    await owner.post("/family/transfer", {"userId": member.id})

    await owner.leave_family(should_copy_visits=False)

    assert (await member.pull())["family"]["memberIds"] == [member.id]


async def test_transfer_to_an_outsider_is_refused(owner, account):
    assert get_error(await owner.post("/family/transfer", {"userId": account.id})) == (
        404,
        "not_found",
    )


async def test_owner_cannot_leave(owner):
    response = await owner.post("/family/leave", {"shouldCopyVisits": True})

    assert get_error(response) == (409, "owner_must_transfer")


async def test_owner_cannot_remove_themselves(owner):
    response = await owner.request("DELETE", f"/family/members/{owner.id}")

    assert get_error(response) == (409, "owner_must_transfer")


async def test_owner_cannot_remove_a_member_of_another_family(account, member):
    await account.create_family()

    response = await account.request("DELETE", f"/family/members/{member.id}")

    assert get_error(response) == (404, "not_found")


async def test_removed_member_cannot_rejoin_with_the_previous_code(owner, member):
    await owner.remove_member(member)

    response = await member.post("/family/join", {"inviteCode": member.family["inviteCode"]})

    assert get_error(response) == (404, "code_not_found")
