import pytest
from sqlalchemy import delete

from app.models import RateLimitCounter
from tests.faults.production_server import run_production_server
from tests.support.accounts import sign_up
from tests.support.database import execute_statement
from tests.support.smtp_server import SmtpServer
from tests.support.threaded_server import LOOPBACK_HOST, serve_in_thread

pytest.register_assert_rewrite("tests.faults.replica")


@pytest.fixture
def smtp_server():
    with serve_in_thread(SmtpServer()) as server:
        yield server


@pytest.fixture
async def server(engine, settings, smtp_server, nominatim, tmp_path):
    """A production server process on the emptied test database."""
    environment = {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "BCRYPT_ROUNDS": str(settings.bcrypt_rounds),
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": smtp_server.security,
        "SMTP_FROM": settings.smtp_from,
        "GEOCODER_URL": nominatim.url,
    }
    # In tmp_path, the process cannot read a developer's .env file.
    async with run_production_server(environment, tmp_path) as server:
        yield server


@pytest.fixture
def clear_rate_limits(engine):
    return lambda: execute_statement(engine, delete(RateLimitCounter))


@pytest.fixture
def create_account(client, clear_rate_limits):
    """A function that signs up a user. Hypothesis does not reset fixtures between examples."""

    async def sign_up_without_limit():
        await clear_rate_limits()
        return await sign_up(client)

    return sign_up_without_limit
