from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select, update

from app.models import AuthSession
from tests.support.accounts import Account, get_error, post_sign_in
from tests.support.database import execute_statement, select_scalar


async def post_pull(client, token):
    headers = {"Authorization": f"Bearer {token}"}
    return await client.post("/sync/pull", json={"cursors": {}}, headers=headers)


async def add_idle_time(engine, duration):
    last_used_at = await select_scalar(engine, select(AuthSession.last_used_at))
    await execute_statement(
        engine, update(AuthSession).values(last_used_at=last_used_at - duration)
    )


@pytest.mark.parametrize("token", ["", "not-a-jwt", "a.b.c"])
async def test_refuses_a_malformed_token(client, token):
    assert get_error(await post_pull(client, token)) == (401, "invalid_token")


async def test_refuses_a_token_signed_with_another_secret(client, account):
    claims = jwt.decode(account.token, options={"verify_signature": False})

    response = await post_pull(client, jwt.encode(claims, "x" * 32))

    assert get_error(response) == (401, "invalid_token")


async def test_sign_out_revokes_the_token(client, account):
    await account.post("/auth/sign-out")

    assert get_error(await post_pull(client, account.token)) == (401, "invalid_token")


async def test_sign_out_keeps_the_sessions_of_other_devices(client, account):
    other_device = Account(client, (await post_sign_in(client, account.email)).json())

    await account.post("/auth/sign-out")

    assert (await post_pull(client, other_device.token)).status_code == 200


async def test_session_expires_after_180_days_without_use(client, account, engine):
    await add_idle_time(engine, timedelta(days=181))

    assert get_error(await post_pull(client, account.token)) == (401, "invalid_token")


async def test_use_extends_the_session(client, account, engine):
    await add_idle_time(engine, timedelta(days=179))
    await account.pull()
    await add_idle_time(engine, timedelta(days=179))

    assert (await post_pull(client, account.token)).status_code == 200


async def test_last_used_time_is_written_at_most_once_a_day(account, engine):
    await add_idle_time(engine, timedelta(hours=23))
    expected = await select_scalar(engine, select(AuthSession.last_used_at))

    await account.pull()

    assert await select_scalar(engine, select(AuthSession.last_used_at)) == expected
