"""Streams connect to a separate server process, while writes go through the test process."""

import asyncio
from contextlib import AsyncExitStack

import pytest

from tests.support.live_server import open_event_stream, run_server_process
from tests.support.waiting import TIMEOUT_SECONDS


@pytest.fixture
async def member_stream(shared_server, member):
    """The stream of `member`, after its initial event."""
    async with open_event_stream(shared_server.client, member) as stream:
        await stream.read_event()
        yield stream


async def test_sends_a_pull_event_on_connecting(shared_server, account):
    async with open_event_stream(shared_server.client, account) as stream:
        assert await stream.read_event() == "pull"


async def test_event_reaches_a_member_on_another_process(owner, member_stream):
    await owner.create_visit()

    assert await member_stream.read_event() == "pull"


async def test_event_reaches_a_removed_member(owner, member, member_stream):
    await owner.remove_member(member)

    assert await member_stream.read_event() == "pull"


async def test_stream_ends_when_its_token_is_revoked(member, member_stream):
    await member.post("/auth/sign-out")

    assert await member_stream.read_remaining_events() == ["pull"]


async def test_streams_outnumber_the_connection_pool(shared_server, account):
    async with AsyncExitStack() as stack:
        streams = [
            await stack.enter_async_context(open_event_stream(shared_server.client, account))
            for _ in range(30)
        ]

        assert [await stream.read_event() for stream in streams] == ["pull"] * 30


async def test_open_stream_does_not_block_shutdown(database_url, account):
    async with (
        run_server_process(database_url) as server,
        open_event_stream(server.client, account) as stream,
    ):
        server.process.terminate()
        await stream.read_remaining_events()

        assert await asyncio.wait_for(server.process.wait(), TIMEOUT_SECONDS) == 0
