from tests.support.accounts import post_sign_in


async def test_response_with_a_token_may_not_be_cached(client, account):
    assert (await post_sign_in(client, account.email)).headers["Cache-Control"] == "no-store"


async def test_response_with_records_may_not_be_cached(account):
    assert (await account.post_pull()).headers["Cache-Control"] == "no-store"


async def test_error_response_may_not_be_cached(client):
    assert (await client.get("/unknown")).headers["Cache-Control"] == "no-store"
