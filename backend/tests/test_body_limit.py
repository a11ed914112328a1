import pytest

from tests.support.accounts import get_error

MEGABYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


class ChunkedBody:
    """A request body of ten megabytes that counts how many the server reads."""

    read_megabyte_count = 0

    async def __aiter__(self):
        for _ in range(10):
            self.read_megabyte_count += 1
            yield b" " * MEGABYTE


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(4 * MEGABYTE, 200), (4 * MEGABYTE + 1, 413)]
)
async def test_limit_is_four_megabytes(client, account, byte_count, expected_status):
    body = b'{"mutations": []}'.ljust(byte_count)

    response = await client.post("/sync/push", content=body, headers=account.headers | JSON_HEADERS)

    assert response.status_code == expected_status


async def test_declared_length_over_the_limit_is_refused_unread(client):
    body = ChunkedBody()
    headers = JSON_HEADERS | {"Content-Length": str(10 * MEGABYTE)}

    response = await client.post("/auth/sign-in", content=body, headers=headers)

    assert get_error(response) == (413, "payload_too_large")
    assert body.read_megabyte_count == 0


async def test_chunked_body_is_refused_once_it_exceeds_the_limit(client):
    body = ChunkedBody()

    response = await client.post("/auth/sign-in", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")
    assert body.read_megabyte_count == 5
