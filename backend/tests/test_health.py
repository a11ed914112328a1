from dev.application import create_postgres_dev_app
from dev.databases import replace_database_name
from tests.support.accounts import get_error
from tests.support.asgi_client import create_asgi_client


async def test_health_succeeds_while_the_database_answers(client):
    assert (await client.get("/health")).status_code == 200


async def test_health_fails_without_the_database(database_url):
    app = create_postgres_dev_app(replace_database_name(database_url, "porchlight_test_missing"))

    async with create_asgi_client(app) as client:
        assert get_error(await client.get("/health")) == (503, "service_unavailable")
