"""Development entry point without PostgreSQL: the same application on in-memory SQLite."""

import asyncio
import sqlite3
from collections.abc import AsyncIterator, Set
from contextlib import (
    AbstractAsyncContextManager,
    asynccontextmanager,
    closing,
    nullcontext,
    suppress,
)
from uuid import UUID, uuid4

from fastapi import FastAPI
from sqlalchemy import AsyncAdaptedQueuePool, Connection, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine

from app.adapters.change_broker import ChangeBroker
from app.models import Base
from dev.application import build_dev_settings, create_dev_app
from dev.serving import seed_and_serve


class InProcessChangeBroker(ChangeBroker):
    async def publish(self, session: AsyncSession, topics: Set[UUID]) -> None:
        event.listen(
            session.sync_session, "after_commit", lambda _: self.notify_subscribers(topics)
        )

    def listen(self) -> AbstractAsyncContextManager[None]:
        return nullcontext()


def enable_foreign_keys(connection: DBAPIConnection, pool_entry: object) -> None:
    connection.cursor().execute("PRAGMA foreign_keys = ON")


def remove_isolation_level(connection: Connection, options: dict[str, object]) -> None:
    """SQLite has no REPEATABLE READ. Its single connection serializes transactions instead."""
    options.pop("isolation_level", None)


@asynccontextmanager
async def open_memory_app() -> AsyncIterator[FastAPI]:
    database_uri = f"file:{uuid4().hex}?mode=memory&cache=shared"
    database_url = f"sqlite+aiosqlite:///{database_uri}&uri=true"
    # The default in-memory pool shares one connection between concurrent transactions.
    engine = create_async_engine(
        database_url,
        poolclass=AsyncAdaptedQueuePool,
        pool_size=1,
        max_overflow=0,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "connect", enable_foreign_keys)
    event.listen(engine.sync_engine, "set_connection_execution_options", remove_isolation_level)

    # This idle connection keeps the database alive when the pool replaces its own.
    with closing(sqlite3.connect(database_uri, uri=True)):
        try:
            async with engine.begin() as connection:
                await connection.run_sync(Base.metadata.create_all)
            yield create_dev_app(build_dev_settings(database_url), engine, InProcessChangeBroker())
        finally:
            await engine.dispose()


async def run_server() -> None:
    async with open_memory_app() as app:
        await seed_and_serve(app)


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(run_server())
