"""Makes a test database's deletions and sessions older, then runs the purge on it."""

import argparse
import asyncio
from datetime import timedelta

from sqlalchemy import literal, update

from app.adapters.postgres_change_broker import PostgresChangeBroker
from app.database import Database, create_database_engine
from app.models import AuthSession, Visit
from app.services.purge import purge_expired_data


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--database-url", required=True)
    parser.add_argument("--days", type=int, required=True)
    return parser.parse_args()


async def advance_time(database_url: str, duration: timedelta) -> None:
    engine = create_database_engine(database_url)
    database = Database(engine, PostgresChangeBroker(database_url))
    interval = literal(duration)
    async with database.open_session() as session:
        await session.execute(update(Visit).values(deleted_at=Visit.deleted_at - interval))
        await session.execute(
            update(AuthSession).values(last_used_at=AuthSession.last_used_at - interval)
        )
    await purge_expired_data(database)
    await engine.dispose()


if __name__ == "__main__":
    arguments = parse_arguments()
    asyncio.run(advance_time(arguments.database_url, timedelta(days=arguments.days)))
