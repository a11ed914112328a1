"""The engine, and sessions that publish their change notifications when they commit."""

from collections.abc import AsyncIterator, Iterable, Mapping, Sequence
from contextlib import asynccontextmanager
from uuid import UUID

import asyncpg
from pydantic_core import from_json
from sqlalchemy import Insert, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from app.adapters.change_broker import ChangeBroker

TOPICS_KEY = "notification_topics"
IDLE_TRANSACTION_TIMEOUT_SECONDS = 60


def create_database_engine(database_url: str) -> AsyncEngine:
    """Create an asyncpg engine from a plain postgresql:// URL."""
    if not database_url.startswith(("postgresql://", "postgres://")):
        raise ValueError("DATABASE_URL must start with postgresql://")
    return create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        async_creator=lambda: _open_connection(database_url),
        # Statement parameters hold user data, which must not reach the logs.
        hide_parameters=True,
        json_deserializer=from_json,
        pool_pre_ping=True,
        pool_size=10,
    )


async def _open_connection(database_url: str) -> asyncpg.Connection:
    # asyncpg accepts URL parameters such as sslmode only if it parses the URL itself.
    connection = await asyncpg.connect(database_url)
    # Without the timeout, a host that fails during a transaction keeps its scope locks for hours.
    await connection.execute(
        f"SET idle_in_transaction_session_timeout = '{IDLE_TRANSACTION_TIMEOUT_SECONDS}s'"
    )
    return connection


async def insert_rows(
    session: AsyncSession, statement: Insert, rows: Sequence[Mapping[str, object]]
) -> None:
    """Execute `statement` in bulk for `rows`, which may be empty."""
    if rows:
        # Executing on the connection skips the ORM's per-row processing, and also its autoflush.
        await session.flush()
        connection = await session.connection()
        await connection.execute(statement, rows)


def queue_notifications(session: AsyncSession, topics: Iterable[UUID]) -> None:
    """Notify the event streams subscribed to `topics` once `session` commits.

    A topic is a user id, which requests a pull, or the id of a revoked authentication session.
    """
    session.info.setdefault(TOPICS_KEY, set()).update(topics)


class Database:
    def __init__(self, engine: AsyncEngine, change_broker: ChangeBroker) -> None:
        self._session_factory = async_sessionmaker(engine, expire_on_commit=False)
        self._change_broker = change_broker

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits when the block exits, or rolls back if it raises."""
        async with self._session_factory() as session:
            yield session
            if topics := session.info.get(TOPICS_KEY):
                await self._change_broker.publish(session, topics)
            await session.commit()
