"""Account changes reach the event streams of the devices that they concern."""

import asyncio
from contextlib import aclosing, asynccontextmanager

import anyio
import pytest

from app.routes.sync import PULL_EVENT, generate_pull_events
from app.services.auth_sessions import authenticate_token
from tests.support.accounts import PASSWORD, sign_in
from tests.support.waiting import TIMEOUT_SECONDS


@pytest.fixture
def open_events(app, database, settings, change_broker):
    """A function that authenticates an account and yields its event generator, not yet started."""

    @asynccontextmanager
    async def open_account_events(account):
        async with database.open_session() as session:
            principal = await authenticate_token(session, settings, account.token)
        events = generate_pull_events(app.state.context, principal, anyio.Event())
        async with asyncio.timeout(TIMEOUT_SECONDS), change_broker.listen(), aclosing(events):
            # The broker notifies every subscriber once it has connected.
            with change_broker.subscribe({principal.user_id}) as subscription:
                await subscription.receive_topics()
            yield events

    return open_account_events


async def test_rename_notifies_the_family(open_events, owner, member):
    async with open_events(owner) as events:
        await anext(events)

        await member.request("PATCH", "/account", {"displayName": "Dan"})

        assert await anext(events) == PULL_EVENT


async def test_deletion_notifies_the_family(open_events, owner, member):
    async with open_events(owner) as events:
        await anext(events)

        await member.delete_account()

        assert await anext(events) == PULL_EVENT


async def test_deletion_ends_the_stream_with_a_final_event(open_events, account):
    async with open_events(account) as events:
        await anext(events)

        await account.delete_account()

        assert [event async for event in events] == [PULL_EVENT]


async def test_password_change_ends_the_stream_of_another_device(open_events, client, account):
    other_device = await sign_in(client, account.email)
    body = {"currentPassword": PASSWORD, "newPassword": "a different password"}
    async with open_events(other_device) as events:
        await anext(events)

        await account.post("/account/password", body)

        assert [event async for event in events] == [PULL_EVENT]


async def test_stream_ends_if_the_token_is_revoked_before_it_subscribes(open_events, account):
    async with open_events(account) as events:
        await account.post("/auth/sign-out")

        assert [event async for event in events] == [PULL_EVENT]
