import asyncio

import pytest
from sqlalchemy import select

from app.models import User
from tests.support.accounts import PASSWORD, get_error, get_retry_minutes, sign_up
from tests.support.asgi_client import create_asgi_client
from tests.support.database import select_scalar


async def post_sign_up(client, **fields):
    defaults = {"email": "ruth@example.com", "password": PASSWORD, "displayName": "Ruth"}
    return await client.post("/auth/sign-up", json=defaults | fields)


async def test_returns_the_user_with_normalized_email_and_name(client):
    response = await post_sign_up(client, email=" Ruth@Example.COM ", displayName=" Ruth ")

    user = response.json()["user"]
    assert (user["email"], user["displayName"], user["familyId"]) == (
        "ruth@example.com",
        "Ruth",
        None,
    )


async def test_creates_the_four_default_labels(account):
    labels = await account.pull_records("labels")

    assert {label["name"]: label["color"] for label in labels} == {
        "Bible Study": "#833BBF",
        "Interested": "#17753F",
        "Pending": "#8F5C00",
        "Publication": "#1C62C4",
    }


async def test_stores_a_bcrypt_hash(account, engine):
    assert (await select_scalar(engine, select(User.password_hash))).startswith("$2b$")


async def test_refuses_an_email_that_differs_only_in_case(client):
    await post_sign_up(client)

    assert get_error(await post_sign_up(client, email="RUTH@example.com")) == (409, "email_taken")


async def test_concurrent_sign_ups_with_one_email_create_one_account(client):
    responses = await asyncio.gather(*(post_sign_up(client) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


@pytest.mark.parametrize(
    "fields",
    [
        {"email": "ruth"},
        {"email": "ru\x00th@example.com"},
        {"email": "r" * 250 + "@example.com"},
        {"password": "x" * 7},
        {"password": "x" * 129},
        {"displayName": "  "},
        {"displayName": "x" * 81},
        {"displayName": "Ru\x00th"},
    ],
)
async def test_refuses_invalid_fields(client, fields):
    assert get_error(await post_sign_up(client, **fields)) == (422, "validation_failed")


async def exhaust_sign_up_limit(client):
    for _ in range(60):
        await sign_up(client)


async def test_limits_a_client_address_to_60_sign_ups_an_hour(client):
    await exhaust_sign_up_limit(client)

    response = await post_sign_up(client)

    assert get_error(response) == (429, "rate_limited")
    assert 55 < get_retry_minutes(response) <= 60


async def test_sign_ups_of_one_client_do_not_block_another(app, client):
    await exhaust_sign_up_limit(client)

    async with create_asgi_client(app, client=("192.0.2.1", 50000)) as other_client:
        assert (await post_sign_up(other_client)).status_code == 200
