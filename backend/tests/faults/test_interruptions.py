"""A server process is killed, loses its database connections, or cannot commit."""

import asyncio
from contextlib import asynccontextmanager
from unittest.mock import AsyncMock

import httpx
import pytest
from sqlalchemy import delete, text
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import AuthSession
from tests.faults.replica import Replica
from tests.support.accounts import get_error, sign_up
from tests.support.asgi_client import create_asgi_client
from tests.support.database import execute_statement
from tests.support.live_server import open_event_stream, wait_for_listener
from tests.support.mutations import build_visit_create
from tests.support.scope_locks import wait_for_blocked_queries

TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
    "WHERE datname = current_database() AND backend_type = 'client backend' "
    "AND pid <> pg_backend_pid()"
)


def build_batch(account):
    return [build_visit_create(account.scope_id) for _ in range(20)]


@asynccontextmanager
async def start_blocked_push(engine, account, mutations):
    """Yield the task of a push that cannot store its results, and the blocking connection."""
    async with engine.begin() as connection:
        await connection.execute(text("LOCK TABLE mutation_results IN SHARE MODE"))
        push_task = asyncio.create_task(account.push(*mutations))
        await wait_for_blocked_queries(engine, 1)
        yield push_task, connection


@asynccontextmanager
async def open_idle_stream(engine, server, account):
    """Yield a stream that has no event pending, once the server listens for notifications."""
    await wait_for_listener(engine)
    async with open_event_stream(server.client, account) as stream:
        await stream.read_event()
        yield stream


async def assert_retry_applies_once(replica, mutations):
    assert set(await replica.account.push(*mutations)) == {"applied"}
    await replica.pull_changes()
    expected_ids = sorted(mutation["recordId"] for mutation in mutations)
    assert sorted(replica.get_record_ids("visit")) == expected_ids


async def test_process_killed_during_a_push_loses_nothing(engine, server, client):
    account = await sign_up(server.client)
    acknowledged, interrupted = build_batch(account), build_batch(account)
    await account.push(*acknowledged)

    async with start_blocked_push(engine, account, interrupted) as (push_task, _):
        await server.kill()

    with pytest.raises(httpx.TransportError):
        await push_task
    account.client = client
    replica = Replica(account)
    await replica.pull_changes()
    assert len(replica.get_record_ids("visit")) == len(acknowledged)
    await assert_retry_applies_once(replica, acknowledged + interrupted)


async def test_connections_terminated_during_a_push_lose_nothing(engine, shared_server):
    account = await sign_up(shared_server.client)
    acknowledged, interrupted = build_batch(account), build_batch(account)
    await account.push(*acknowledged)

    async with start_blocked_push(engine, account, interrupted) as (push_task, connection):
        await connection.execute(TERMINATE_CONNECTIONS)
        with pytest.raises(httpx.HTTPStatusError, match="Server error"):
            await push_task

    replica = Replica(account)
    await replica.pull_changes()
    assert len(replica.get_record_ids("visit")) == len(acknowledged)
    await assert_retry_applies_once(replica, acknowledged + interrupted)


async def test_push_is_not_acknowledged_before_its_commit(app, account, monkeypatch):
    monkeypatch.setattr(AsyncSession, "commit", AsyncMock(side_effect=ConnectionResetError))
    body = {"mutations": build_batch(account)}

    async with create_asgi_client(app, raise_app_exceptions=False) as client:
        response = await client.post("/sync/push", json=body, headers=account.headers)

    assert get_error(response) == (500, "internal_error")


async def test_live_updates_resume_after_connections_are_terminated(
    engine, shared_server, owner, member
):
    async with open_idle_stream(engine, shared_server, member) as stream:
        await execute_statement(engine, TERMINATE_CONNECTIONS)
        # This event covers the changes that were committed while no connection was listening.
        assert await stream.read_event() == "pull"

        await owner.create_visit()

        assert await stream.read_event() == "pull"


async def test_stream_ends_if_its_revocation_was_missed_during_an_outage(
    engine, shared_server, account
):
    async with open_idle_stream(engine, shared_server, account) as stream:
        await execute_statement(engine, delete(AuthSession))
        await execute_statement(engine, TERMINATE_CONNECTIONS)

        assert await stream.read_remaining_events() == ["pull"]
