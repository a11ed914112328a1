"""Shares change notifications between server processes through LISTEN/NOTIFY."""

import asyncio
import logging
from collections.abc import AsyncIterator, Set
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import asyncpg
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from app.adapters.change_broker import ChangeBroker

logger = logging.getLogger(__name__)

CHANNEL = "porchlight_changes"
RECONNECT_DELAY_SECONDS = 0.5
HEALTH_CHECK_INTERVAL_SECONDS = 15
TIMEOUT_SECONDS = 5


class PostgresChangeBroker(ChangeBroker):
    def __init__(self, database_url: str) -> None:
        super().__init__()
        self._database_url = database_url

    async def publish(self, session: AsyncSession, topics: Set[UUID]) -> None:
        await session.execute(
            text("SELECT pg_notify(:channel, topic) FROM unnest(CAST(:topics AS text[])) AS topic"),
            {"channel": CHANNEL, "topics": [str(topic) for topic in topics]},
        )

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnect())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                # Any uncaught error would end live updates for the lifetime of the process.
                logger.warning("The LISTEN connection failed with %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self._database_url,
            timeout=TIMEOUT_SECONDS,
            command_timeout=TIMEOUT_SECONDS,
            server_settings={"application_name": "porchlight_listener"},
        )
        try:
            disconnected = asyncio.Event()
            connection.add_termination_listener(lambda _: disconnected.set())
            await connection.add_listener(CHANNEL, self._handle_notification)
            # PostgreSQL does not replay notifications sent while no connection was listening.
            self.notify_all_subscribers()
            while not disconnected.is_set():
                try:
                    async with asyncio.timeout(HEALTH_CHECK_INTERVAL_SECONDS):
                        await disconnected.wait()
                except TimeoutError:
                    # Only a query detects a half-open TCP connection.
                    await connection.execute("SELECT 1")
        finally:
            connection.terminate()

    def _handle_notification(
        self, connection: object, process_id: int, channel: str, payload: str
    ) -> None:
        self.notify_subscribers([UUID(payload)])
