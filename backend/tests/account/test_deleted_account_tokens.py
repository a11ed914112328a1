"""A device erases its data on account_deleted, so only a recorded deletion may cause that code."""

import asyncio

import jwt
from sqlalchemy import delete

from app.models import User
from tests.support.accounts import get_error, sign_in, sign_up
from tests.support.database import execute_statement
from tests.support.scope_locks import hold_scope_lock, wait_for_blocked_queries


async def test_token_of_another_device_reports_the_deletion(client, account):
    other_device = await sign_in(client, account.email)

    await account.delete_account()

    assert get_error(await other_device.post_pull()) == (401, "account_deleted")


async def test_token_revoked_earlier_reports_the_deletion(client, account):
    other_device = await sign_in(client, account.email)
    await other_device.post("/auth/sign-out")

    await account.delete_account()

    assert get_error(await other_device.post_pull()) == (401, "account_deleted")


async def test_token_reports_the_deletion_after_the_email_is_reused(client, account):
    await account.delete_account()

    await sign_up(client, email=account.email)

    assert get_error(await account.post_pull()) == (401, "account_deleted")


async def test_request_authenticated_before_the_deletion_reports_it(engine, account):
    async with asyncio.TaskGroup() as tasks, hold_scope_lock(engine, account.scope_id):
        tasks.create_task(account.delete_account())
        await wait_for_blocked_queries(engine, 1)
        push_task = tasks.create_task(account.post("/sync/push", {"mutations": []}))
        await wait_for_blocked_queries(engine, 2)

    assert get_error(push_task.result()) == (401, "account_deleted")


async def test_absent_user_row_is_not_reported_as_a_deletion(engine, account):
    await execute_statement(engine, delete(User))

    assert get_error(await account.post_pull()) == (401, "invalid_token")


async def test_token_signed_with_another_secret_does_not_report_the_deletion(account):
    await account.delete_account()
    claims = jwt.decode(account.token, options={"verify_signature": False})

    account.token = jwt.encode(claims, "x" * 32)

    assert get_error(await account.post_pull()) == (401, "invalid_token")
