"""Development entry point: creates, migrates and seeds the database, then serves the API."""

import asyncio
import sys
from contextlib import suppress

import asyncpg
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.application import create_postgres_dev_app
from dev.databases import create_database_if_missing, get_database_url, migrate_database
from dev.serving import seed_and_serve


async def run_server() -> None:
    database_url = get_database_url()
    try:
        await create_database_if_missing(database_url)
    except (OSError, DBAPIError, asyncpg.PostgresError) as error:
        sys.exit(describe_connection_error(database_url, error))
    await migrate_database(database_url)
    await seed_and_serve(create_postgres_dev_app(database_url))


def describe_connection_error(database_url: str, error: Exception) -> str:
    address = make_url(database_url).render_as_string(hide_password=True)
    reason = str(error).partition("\n")[0] or type(error).__name__
    return (
        f"Cannot use PostgreSQL at {address} ({reason}). Start it, set DATABASE_URL to another "
        "server, or run `npm run dev:memory`, which needs no database."
    )


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(run_server())
