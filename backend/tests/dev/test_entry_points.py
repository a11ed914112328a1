import asyncio
import signal

import pytest
from sqlalchemy import make_url, text

from dev import main
from dev.memory import open_memory_app
from tests.support.accounts import sign_up
from tests.support.asgi_client import create_asgi_client
from tests.support.database import select_scalar
from tests.support.live_server import run_server_process


@pytest.fixture
async def memory_client():
    async with open_memory_app() as app, create_asgi_client(app) as client:
        yield client


async def test_in_memory_server_keeps_concurrent_writes_through_a_dissolve(memory_client):
    account = await sign_up(memory_client)
    visit_ids = await asyncio.gather(*(account.create_visit() for _ in range(10)))
    await asyncio.gather(*(account.create_entry(visit_id) for visit_id in visit_ids))

    await account.create_family()
    await account.dissolve_family()
    await account.resolve_snapshot(should_copy_visits=True)

    assert {visit["originId"] for visit in await account.pull_records("visits")} == set(visit_ids)
    assert len(await account.pull_records("journalEntries")) == 10


async def test_only_dev_servers_allow_cross_origin_requests(client, memory_client):
    headers = {"Origin": "http://localhost:8082"}

    dev_response = await memory_client.get("/health", headers=headers)
    production_response = await client.get("/health", headers=headers)

    assert "Access-Control-Allow-Origin" in dev_response.headers
    assert "Access-Control-Allow-Origin" not in production_response.headers


async def test_dev_server_exits_with_one_line_when_it_cannot_connect(unused_tcp_port, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://user:secret@127.0.0.1:{unused_tcp_port}/name")

    with pytest.raises(SystemExit, match=r"^.*:\*\*\*@.*DATABASE_URL.*npm run dev:memory.*$"):
        await main.run_server()


@pytest.mark.parametrize("signal_number", [signal.SIGTERM, signal.SIGINT])
async def test_test_server_drops_its_database_on_a_signal(engine, signal_number):
    async with run_server_process() as server:
        await sign_up(server.client)
        server.process.send_signal(signal_number)
        await server.process.wait()

    query = text("SELECT count(*) FROM pg_database WHERE datname = :name")
    database_name = make_url(server.database_url).database
    assert await select_scalar(engine, query.bindparams(name=database_name)) == 0
