"""A real server process, for tests of event streams and shutdown."""

import asyncio
import json
import sys
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx
from sqlalchemy import text

from tests.support.database import select_scalar
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

BACKEND_DIRECTORY = Path(__file__).parents[2]
LISTENER_PID_QUERY = text(
    "SELECT pid FROM pg_stat_activity "
    "WHERE datname = current_database() AND application_name = 'porchlight_listener' "
    "AND state = 'idle' AND query <> ''"
)


@dataclass
class ServerProcess:
    process: asyncio.subprocess.Process
    client: httpx.AsyncClient
    database_url: str


@asynccontextmanager
async def run_server_process(database_url=None):
    arguments = ["--database-url", database_url] if database_url else []
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        "-m",
        "dev.test_server",
        *arguments,
        cwd=BACKEND_DIRECTORY,
        stdout=asyncio.subprocess.PIPE,
    )
    try:
        addresses = json.loads(await process.stdout.readline())
        async with httpx.AsyncClient(base_url=addresses["url"], timeout=TIMEOUT_SECONDS) as client:
            yield ServerProcess(process, client, addresses["databaseUrl"])
    finally:
        if process.returncode is None:
            process.terminate()
        await process.communicate()


async def wait_for_listener(engine):
    """Wait until a server process has established its LISTEN connection."""
    await wait_until(lambda: select_scalar(engine, LISTENER_PID_QUERY))


class EventStream:
    def __init__(self, response):
        self._lines = response.aiter_lines()

    async def read_event(self):
        """Return the name of the next event, or None once the stream has ended."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            async for line in self._lines:
                if line.startswith("event: "):
                    return line.removeprefix("event: ")
        return None

    async def read_remaining_events(self):
        events = []
        while event := await self.read_event():
            events.append(event)
        return events


@asynccontextmanager
async def open_event_stream(client, account):
    async with client.stream("GET", "/sync/events", headers=account.headers) as response:
        yield EventStream(response.raise_for_status())
