import asyncio
import unicodedata
from collections import Counter

import pytest

from tests.support.accounts import (
    PASSWORD,
    Account,
    get_error,
    get_retry_minutes,
    post_sign_in,
    sign_up,
)
from tests.support.asgi_client import create_asgi_client


async def post_sign_in_from(app, client_address, email, password):
    async with create_asgi_client(app, client=(client_address, 50000)) as client:
        return await post_sign_in(client, email, password)


async def fail_sign_ins(client, email, attempt_count):
    attempts = [post_sign_in(client, email, "wrong password") for _ in range(attempt_count)]
    return await asyncio.gather(*attempts)


async def test_returns_a_working_token(client, account):
    response = await post_sign_in(client, account.email)

    assert (await Account(client, response.json()).pull())["user"]["id"] == account.id


async def test_ignores_email_case_and_surrounding_spaces(client, account):
    assert (await post_sign_in(client, f" {account.email.upper()} ")).status_code == 200


async def test_refuses_a_wrong_password(client, account):
    response = await post_sign_in(client, account.email, "wrong password")

    assert get_error(response) == (401, "invalid_credentials")


async def test_refuses_an_unknown_email_like_a_wrong_password(client):
    assert get_error(await post_sign_in(client, "nobody@example.com")) == (
        401,
        "invalid_credentials",
    )


@pytest.mark.parametrize("password", ["x" * 8, "密" * 128, " padded \x00 password "])
async def test_accepts_a_password_of_any_script(client, password):
    account = await sign_up(client, password=password)

    assert (await post_sign_in(client, account.email, password)).status_code == 200


async def test_does_not_truncate_a_long_password(client):
    account = await sign_up(client, password="密" * 127 + "a")

    assert (await post_sign_in(client, account.email, "密" * 127 + "b")).status_code == 401


async def test_accepts_a_password_with_decomposed_accents(client):
    account = await sign_up(client, password="crème brûlée")

    response = await post_sign_in(
        client, account.email, unicodedata.normalize("NFD", "crème brûlée")
    )

    assert response.status_code == 200


async def test_refuses_the_correct_password_after_10_failures(client, account):
    await fail_sign_ins(client, account.email, 10)

    response = await post_sign_in(client, account.email)

    assert get_error(response) == (429, "rate_limited")
    assert 10 < get_retry_minutes(response) <= 15


async def test_concurrent_failures_cannot_exceed_the_limit(client, account):
    responses = await fail_sign_ins(client, account.email, 15)

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 5}


async def test_successful_sign_ins_do_not_count_towards_the_limit(client, account):
    responses = [await post_sign_in(client, account.email) for _ in range(11)]

    assert {response.status_code for response in responses} == {200}


async def test_failures_of_one_client_do_not_block_another(app, client, account):
    await fail_sign_ins(client, account.email, 55)

    response = await post_sign_in_from(app, "192.0.2.1", account.email, PASSWORD)

    assert response.status_code == 200


async def test_limits_an_email_to_50_failures_across_clients(app, account):
    for index in range(50):
        await post_sign_in_from(app, f"192.0.2.{index}", account.email, "wrong password")

    response = await post_sign_in_from(app, "192.0.2.200", account.email, PASSWORD)

    assert get_error(response) == (429, "rate_limited")
