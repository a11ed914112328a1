from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select, update

from app.models import AuthSession
from tests.support.accounts import get_error, sign_in
from tests.support.database import execute_statement, select_scalar


async def add_idle_time(engine, duration):
    last_used_at = await select_scalar(engine, select(AuthSession.last_used_at))
    await execute_statement(
        engine, update(AuthSession).values(last_used_at=last_used_at - duration)
    )


@pytest.mark.parametrize("token", ["", "not-a-jwt", "a.b.c"])
async def test_refuses_a_malformed_token(account, token):
    account.token = token

    assert get_error(await account.post_pull()) == (401, "invalid_token")


async def test_refuses_a_token_signed_with_another_secret(account):
    claims = jwt.decode(account.token, options={"verify_signature": False})

    account.token = jwt.encode(claims, "x" * 32)

    assert get_error(await account.post_pull()) == (401, "invalid_token")


async def test_sign_out_revokes_the_token(account):
    await account.post("/auth/sign-out")

    assert get_error(await account.post_pull()) == (401, "invalid_token")


async def test_sign_out_keeps_the_sessions_of_other_devices(client, account):
    other_device = await sign_in(client, account.email)

    await account.post("/auth/sign-out")

    assert (await other_device.post_pull()).status_code == 200


async def test_session_expires_after_180_days_without_use(account, engine):
    await add_idle_time(engine, timedelta(days=181))

    assert get_error(await account.post_pull()) == (401, "invalid_token")


async def test_use_extends_the_session(account, engine):
    await add_idle_time(engine, timedelta(days=179))
    await account.pull()
    await add_idle_time(engine, timedelta(days=179))

    assert (await account.post_pull()).status_code == 200


async def test_last_used_time_is_written_at_most_once_a_day(account, engine):
    await add_idle_time(engine, timedelta(hours=23))
    expected = await select_scalar(engine, select(AuthSession.last_used_at))

    await account.pull()

    assert await select_scalar(engine, select(AuthSession.last_used_at)) == expected
