"""Runs migrations on DATABASE_URL, or on the `database_url` attribute that a caller sets."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from app.database import create_database_engine
from app.models import Base
from app.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_database_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_migrate())
