"""POST /geocode, through the real adapter and a local server that responds like Nominatim."""

import asyncio
import json
import socket
from datetime import timedelta

import pytest
from pydantic import HttpUrl
from sqlalchemy import select, update

from app.adapters import nominatim_geocoder
from app.adapters.geocoder import GeocoderUnavailableError
from app.adapters.nominatim_geocoder import NominatimGeocoder
from app.clock import get_current_time
from app.models import RateLimitCounter
from tests.support.accounts import get_error
from tests.support.database import execute_statement, select_scalar
from tests.support.nominatim_server import build_search_result
from tests.support.threaded_server import LOOPBACK_HOST
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

ADDRESS = "14 Linden Road"
UNAVAILABLE = {"status": "unavailable", "results": []}


@pytest.fixture(autouse=True)
def extend_timeout(monkeypatch):
    monkeypatch.setattr(nominatim_geocoder, "TIMEOUT_SECONDS", TIMEOUT_SECONDS)


@pytest.fixture
def geocoder(nominatim, database):
    return NominatimGeocoder(HttpUrl(nominatim.url), database)


async def geocode_address(account, address=ADDRESS):
    return (await account.post("/geocode", {"address": address})).raise_for_status().json()


async def set_rate_limit_expiry(engine, expires_at):
    await execute_statement(engine, update(RateLimitCounter).values(expires_at=expires_at))


async def test_matches_are_returned_in_order_with_numeric_coordinates(account, nominatim):
    first = build_search_result(lat="-33.8688", lon="151.2093", display_name="Rue de l'Église")
    second = build_search_result(lat="0", lon="0", display_name="Null Island")
    nominatim.body = json.dumps([first, second], ensure_ascii=False)

    assert await geocode_address(account) == {
        "status": "found",
        "results": [
            {"lat": -33.8688, "lng": 151.2093, "displayName": "Rue de l'Église"},
            {"lat": 0, "lng": 0, "displayName": "Null Island"},
        ],
    }


async def test_empty_list_is_not_found(account, nominatim):
    nominatim.body = "[]"

    assert await geocode_address(account) == {"status": "not_found", "results": []}


async def test_address_is_sent_as_one_query_parameter(account, nominatim):
    address = "Straße 5 & 7 #2+3 100% &format=xml"

    await geocode_address(account, f" {address} ")

    assert nominatim.requests[0].query == {"q": address, "format": "jsonv2", "limit": "5"}


async def test_request_identifies_the_application(account, nominatim):
    await geocode_address(account)

    assert nominatim.requests[0].user_agent.startswith("Porchlight/")


@pytest.mark.parametrize(
    ("base_path", "expected_path"),
    [("", "/search"), ("/nominatim", "/nominatim/search"), ("/nominatim/", "/nominatim/search")],
)
async def test_search_path_extends_the_base_url(database, nominatim, base_path, expected_path):
    await NominatimGeocoder(HttpUrl(nominatim.url + base_path), database).find_address(ADDRESS)

    assert nominatim.requests[0].path == expected_path


@pytest.mark.parametrize("status", [302, 403, 429, 500, 503])
async def test_error_status_is_unavailable(account, nominatim, status):
    nominatim.status = status

    assert await geocode_address(account) == UNAVAILABLE


@pytest.mark.parametrize(
    "body",
    [
        "<html>Maintenance</html>",
        '{"error": {"code": 400, "message": "Nothing to search for."}}',
        '[{"display_name": "Ashford"}]',
        '[{"lat": "91", "lon": "0", "display_name": "Ashford"}]',
        '[{"lat": "NaN", "lon": "0", "display_name": "Ashford"}]',
        '[{"lat": "0", "lon": "0", "display_name": "\\ud800"}]',
    ],
)
async def test_malformed_response_is_unavailable(account, nominatim, body):
    nominatim.body = body

    assert await geocode_address(account) == UNAVAILABLE


async def test_unset_url_is_unavailable(database):
    with pytest.raises(GeocoderUnavailableError, match="GEOCODER_URL"):
        await NominatimGeocoder(None, database).find_address(ADDRESS)


async def test_refused_connection_is_unavailable(account, nominatim):
    nominatim.shutdown()
    nominatim.server_close()

    assert await geocode_address(account) == UNAVAILABLE


async def test_server_that_never_responds_is_unavailable(database, monkeypatch):
    monkeypatch.setattr(nominatim_geocoder, "TIMEOUT_SECONDS", 0.2)
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        url = HttpUrl(f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}")

        with pytest.raises(GeocoderUnavailableError, match="Timeout"):
            await NominatimGeocoder(url, database).find_address(ADDRESS)


async def test_request_without_a_token_is_not_forwarded(client, nominatim):
    response = await client.post("/geocode", json={"address": ADDRESS})

    assert get_error(response) == (401, "invalid_token")
    assert nominatim.requests == []


@pytest.mark.parametrize("address", ["  ", "x" * 201])
async def test_invalid_address_is_refused(account, address):
    response = await account.post("/geocode", {"address": address})

    assert get_error(response) == (422, "validation_failed")


async def test_lookup_holds_no_database_connection(account, engine, nominatim):
    connection_counts = []

    def record_connection_count(request, client_address):
        connection_counts.append(engine.pool.checkedout())
        return True

    nominatim.verify_request = record_connection_count

    await geocode_address(account)

    assert connection_counts == [0]


async def test_request_slot_is_released_one_second_after_the_lookup(engine, geocoder):
    start_time = get_current_time()

    await geocoder.find_address(ADDRESS)

    expires_at = await select_scalar(engine, select(RateLimitCounter.expires_at))
    assert start_time <= expires_at - timedelta(seconds=1) <= get_current_time()


async def test_second_instance_waits_until_the_request_slot_is_released(
    engine, database, geocoder, nominatim
):
    await geocoder.find_address(ADDRESS)
    await set_rate_limit_expiry(engine, get_current_time() + timedelta(hours=1))
    second_geocoder = NominatimGeocoder(HttpUrl(nominatim.url), database)

    lookup = asyncio.create_task(second_geocoder.find_address(ADDRESS))
    await wait_until(lambda: select_scalar(engine, select(RateLimitCounter.attempt_count > 2)))
    assert len(nominatim.requests) == 1

    await set_rate_limit_expiry(engine, get_current_time())
    await lookup
    assert len(nominatim.requests) == 2
