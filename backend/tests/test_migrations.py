import asyncio

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text

from app.database import create_database_engine
from app.models import Base
from dev.databases import build_alembic_config, create_temporary_database

CONSTRAINT_QUERY = text(
    "SELECT conname, pg_get_constraintdef(oid) FROM pg_constraint "
    "WHERE connamespace = 'public'::regnamespace"
)


@pytest.fixture(scope="module")
async def downgraded_engine():
    async with create_temporary_database() as database_url:
        await asyncio.to_thread(command.downgrade, build_alembic_config(database_url), "base")
        engine = create_database_engine(database_url)
        yield engine
        await engine.dispose()


def compare_with_models(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


async def test_migrated_tables_and_indexes_match_the_models(engine):
    async with engine.connect() as connection:
        assert await connection.run_sync(compare_with_models) == []


async def test_migrated_constraints_match_the_models(engine, downgraded_engine):
    # Alembic's comparison does not cover the expressions of check constraints.
    async with downgraded_engine.connect() as connection:
        await connection.run_sync(Base.metadata.create_all)
        expected = set(await connection.execute(CONSTRAINT_QUERY))
        await connection.rollback()

    async with engine.connect() as connection:
        assert set(await connection.execute(CONSTRAINT_QUERY)) == expected


async def test_downgrade_removes_every_table(downgraded_engine):
    async with downgraded_engine.connect() as connection:
        table_names = await connection.run_sync(lambda sync: inspect(sync).get_table_names())

    assert table_names == ["alembic_version"]
