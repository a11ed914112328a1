import asyncio

from tests.support.accounts import PASSWORD, get_error, post_sign_in, sign_in

NEW_PASSWORD = "a different password"


async def post_change(account, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await account.post("/account/password", body)


async def test_change_replaces_the_password(client, account):
    await post_change(account)

    assert (await post_sign_in(client, account.email, NEW_PASSWORD)).status_code == 200
    assert (await post_sign_in(client, account.email, PASSWORD)).status_code == 401


async def test_change_revokes_only_the_other_tokens(client, account):
    other_device = await sign_in(client, account.email)

    await post_change(account)

    assert (await account.post_pull()).status_code == 200
    assert (await other_device.post_pull()).status_code == 401


async def test_wrong_password_is_403_and_changes_nothing(client, account):
    response = await post_change(account, "wrong")

    assert get_error(response) == (403, "invalid_credentials")
    assert (await post_sign_in(client, account.email)).status_code == 200


async def test_short_new_password_is_refused(account):
    assert get_error(await post_change(account, PASSWORD, "short")) == (422, "validation_failed")


async def test_ten_wrong_passwords_block_both_routes_that_confirm_one(account):
    for _ in range(10):
        await post_change(account, "wrong")

    change = await post_change(account)
    deletion = await account.post("/account/delete", {"password": PASSWORD})

    assert get_error(change) == get_error(deletion) == (429, "rate_limited")


async def test_correct_passwords_are_not_rate_limited(account):
    responses = [await post_change(account, PASSWORD, PASSWORD) for _ in range(11)]

    assert {response.status_code for response in responses} == {204}


async def test_only_one_of_concurrent_changes_succeeds(account):
    responses = await asyncio.gather(*(post_change(account) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [204, 403, 403]
