"""Creates, migrates and drops development and test databases on an existing PostgreSQL server."""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection

from app.database import create_database_engine

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/porchlight"
ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


async def migrate_database(database_url: str) -> None:
    # Alembic's env.py starts an event loop, so it needs a thread of its own.
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), "head")


async def create_database_if_missing(database_url: str) -> None:
    async with _connect_to_maintenance_database(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(query, {"name": make_url(database_url).database}):
            quoted_name = _quote_database_name(connection, database_url)
            await connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )


async def drop_database(database_url: str) -> None:
    async with _connect_to_maintenance_database(database_url) as connection:
        quoted_name = _quote_database_name(connection, database_url)
        await connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the URL of a new, migrated database, and drop the database on exit."""
    database_url = replace_database_name(get_database_url(), f"porchlight_test_{uuid4().hex}")
    try:
        await create_database_if_missing(database_url)
        await migrate_database(database_url)
        yield database_url
    finally:
        await drop_database(database_url)


@asynccontextmanager
async def _connect_to_maintenance_database(database_url: str) -> AsyncIterator[AsyncConnection]:
    engine = create_database_engine(replace_database_name(database_url, "postgres"))
    try:
        async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
            yield connection
    finally:
        await engine.dispose()


def _quote_database_name(connection: AsyncConnection, database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise ValueError("DATABASE_URL must include a database name")
    return connection.dialect.identifier_preparer.quote_identifier(database_name)
