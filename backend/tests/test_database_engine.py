import asyncio

import pytest
from sqlalchemy import make_url, select

from app import database
from app.database import create_database_engine
from app.models import Scope
from tests.support.database import select_scalar
from tests.support.mutations import build_visit_create
from tests.support.waiting import TIMEOUT_SECONDS


async def test_url_may_have_libpq_parameters(database_url):
    url = make_url(database_url).update_query_dict({"sslmode": "prefer"})
    engine = create_database_engine(url.render_as_string(hide_password=False))

    result = await select_scalar(engine, select(1))

    await engine.dispose()
    assert result == 1


def test_url_with_a_driver_name_is_refused_before_connecting():
    with pytest.raises(ValueError, match="DATABASE_URL must start with postgresql://"):
        create_database_engine("postgresql+asyncpg://localhost/porchlight")


async def test_abandoned_transaction_releases_its_scope_locks(account, database_url, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(database, "IDLE_TRANSACTION_TIMEOUT_SECONDS", 1)
        connection = await create_database_engine(database_url).connect()
    await connection.execute(select(Scope).with_for_update())

    async with asyncio.timeout(TIMEOUT_SECONDS):
        outcomes = await account.push(build_visit_create(account.scope_id))

    await connection.invalidate()
    assert outcomes == ["applied"]
