"""Fixtures: one migrated database per test process, emptied before each test that uses it."""

import gc

import pytest
from sqlalchemy import delete, update

from app.adapters.postgres_change_broker import PostgresChangeBroker
from app.application import GARBAGE_COLLECTOR_THRESHOLDS, create_app
from app.database import Database, create_database_engine
from app.models import Base, User
from app.routes.dependencies import AppContext
from dev.application import build_dev_settings
from dev.databases import create_temporary_database
from dev.stub_geocoder import StubGeocoder
from tests.support.accounts import sign_up
from tests.support.asgi_client import create_asgi_client
from tests.support.fake_mailer import FakeMailer
from tests.support.live_server import run_server_process, wait_for_listener
from tests.support.nominatim_server import NominatimServer
from tests.support.threaded_server import serve_in_thread


def pytest_configure():
    # Most tests skip the application's lifespan, which sets these in a server process.
    gc.set_threshold(*GARBAGE_COLLECTOR_THRESHOLDS)


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def shared_engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
async def engine(shared_engine):
    async with shared_engine.begin() as connection:
        await connection.execute(update(User).values(family_id=None))
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(delete(table))
    return shared_engine


@pytest.fixture
def settings(database_url):
    return build_dev_settings(database_url)


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def geocoder():
    return StubGeocoder()


@pytest.fixture
def nominatim():
    with serve_in_thread(NominatimServer()) as server:
        yield server


@pytest.fixture
def change_broker(database_url):
    return PostgresChangeBroker(database_url)


@pytest.fixture
def database(engine, change_broker):
    return Database(engine, change_broker)


@pytest.fixture(scope="session")
def shared_app(database_url):
    """Building the routes costs more CPU time than a typical test, so it is done once."""
    return create_app(
        build_dev_settings(database_url),
        create_database_engine(database_url),
        FakeMailer(),
        StubGeocoder(),
        PostgresChangeBroker(database_url),
    )


@pytest.fixture
def app(shared_app, settings, database, mailer, geocoder, change_broker):
    shared_app.state.context = AppContext(settings, database, mailer, geocoder, change_broker)
    return shared_app


@pytest.fixture
def isolated_app(settings, engine, mailer, geocoder, change_broker):
    """For a test that modifies the application or runs its lifespan."""
    return create_app(settings, engine, mailer, geocoder, change_broker)


@pytest.fixture
async def client(app):
    async with create_asgi_client(app) as client:
        yield client


@pytest.fixture(scope="module")
async def shared_server(database_url, shared_engine):
    """A server process on the test database."""
    async with run_server_process(database_url) as server:
        # Connecting the listener sends a pull event, which a test could mistake for its own.
        await wait_for_listener(shared_engine)
        yield server


@pytest.fixture
async def account(client):
    """A user who is in no family."""
    return await sign_up(client, "Naomi")


@pytest.fixture
async def owner(client):
    """The owner of a family."""
    owner = await sign_up(client, "Ruth")
    await owner.create_family()
    return owner


@pytest.fixture
async def member(client, owner):
    """A second member of the family of `owner`."""
    member = await sign_up(client, "Daniel")
    await member.join_family(owner.family["inviteCode"])
    return member
