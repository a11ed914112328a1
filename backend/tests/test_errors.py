import pytest

from tests.support.accounts import get_error
from tests.support.asgi_client import create_asgi_client


async def test_unknown_route_has_an_error_code(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


async def test_wrong_method_has_an_error_code(client):
    assert get_error(await client.get("/sync/push")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"{",
        b"[]",
        b"\xff\xfe\xfd",
        b'{"email": "\\ud800@example.com", "password": "\\ud800"}',
        pytest.param(b"[" * 100_000, id="deep nesting"),
    ],
)
async def test_malformed_body_fails_validation(client, content):
    headers = {"Content-Type": "application/json"}

    response = await client.post("/auth/sign-in", content=content, headers=headers)

    assert get_error(response) == (422, "validation_failed")


async def test_validation_message_names_the_field_but_not_the_input(account):
    response = await account.post("/sync/pull", {"cursors": {"private key": "private value"}})

    assert "cursors" in response.json()["message"]
    assert "private" not in response.text


async def test_unexpected_exception_hides_its_details(isolated_app):
    @isolated_app.get("/failing")
    async def raise_error():
        raise RuntimeError("private detail")

    async with create_asgi_client(isolated_app, raise_app_exceptions=False) as client:
        response = await client.get("/failing")

    assert response.json() == {"code": "internal_error", "message": "Internal server error"}
