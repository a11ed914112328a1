import asyncio
import socket

import httpx
import pytest
import uvicorn

from tests.support.threaded_server import LOOPBACK_HOST
from tests.support.waiting import TIMEOUT_SECONDS


@pytest.fixture
async def live_client(app):
    """A client of `app` on uvicorn in this process, where the ping interval can be patched."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        base_url = f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}"
        server_task = asyncio.create_task(server.serve(sockets=[listener]))
        async with httpx.AsyncClient(base_url=base_url, timeout=TIMEOUT_SECONDS) as client:
            yield client
        server.should_exit = True
        await server_task


async def test_idle_stream_sends_a_comment_as_its_ping(live_client, account, monkeypatch):
    monkeypatch.setattr("app.routes.sync.PING_INTERVAL_SECONDS", 0.01)

    async with live_client.stream("GET", "/sync/events", headers=account.headers) as response:
        comment = await anext(line async for line in response.aiter_lines() if line.startswith(":"))

    assert comment.startswith(": ping")
