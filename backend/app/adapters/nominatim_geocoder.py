"""Looks addresses up on a server that implements Nominatim's search API."""

import asyncio
import ssl
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

import httpx
from pydantic import BaseModel, Field, HttpUrl, TypeAdapter, ValidationError

from app.adapters.geocoder import GeocodeMatch, GeocoderUnavailableError
from app.database import Database
from app.errors import RateLimitedError
from app.services.rate_limits import RateLimit, consume_attempt, end_window_after

USER_AGENT = "Porchlight/1.0 (visit tracker server)"
MAX_MATCH_COUNT = 5
# Covers both the wait for a request slot and the request.
TIMEOUT_SECONDS = 8.0
# Nominatim allows one request a second.
REQUEST_INTERVAL = timedelta(seconds=1)
# All server processes share one slot. The window frees it if its holder crashes.
SLOT_LIMIT = RateLimit("geocoder", 1, timedelta(seconds=TIMEOUT_SECONDS) + REQUEST_INTERVAL)
SLOT_KEY = "slot"
SLOT_POLL_INTERVAL_SECONDS = 0.2


class NominatimResult(BaseModel):
    """Nominatim sends lat and lon as strings, which pydantic converts."""

    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)
    display_name: str


RESULTS_ADAPTER = TypeAdapter(list[NominatimResult])


class NominatimGeocoder:
    def __init__(self, base_url: HttpUrl | None, database: Database) -> None:
        self._base_url = base_url
        self._database = database
        self._ssl_context = ssl.create_default_context()
        # Serves lookups in order of arrival, with only one of them polling the database.
        self._lock = asyncio.Lock()

    async def find_address(self, address: str) -> list[GeocodeMatch]:
        if self._base_url is None:
            raise GeocoderUnavailableError("GEOCODER_URL is not set")
        # The messages of the caught errors quote the address, so none is passed on.
        try:
            async with asyncio.timeout(TIMEOUT_SECONDS), self._lock, self._hold_request_slot():
                results = await self._fetch_results(address)
        except httpx.HTTPStatusError as error:
            raise GeocoderUnavailableError(f"status {error.response.status_code}") from None
        except (TimeoutError, httpx.HTTPError, ValidationError) as error:
            raise GeocoderUnavailableError(type(error).__name__) from None
        return [GeocodeMatch(result.lat, result.lon, result.display_name) for result in results]

    @asynccontextmanager
    async def _hold_request_slot(self) -> AsyncIterator[None]:
        """Block other requests until REQUEST_INTERVAL after the context exits."""
        await self._acquire_request_slot()
        try:
            yield
        finally:
            async with self._database.open_session() as session:
                await end_window_after(session, SLOT_LIMIT, SLOT_KEY, REQUEST_INTERVAL)

    async def _acquire_request_slot(self) -> None:
        while True:
            try:
                async with self._database.open_session() as session:
                    await consume_attempt(session, SLOT_LIMIT, SLOT_KEY)
                return
            except RateLimitedError:
                await asyncio.sleep(SLOT_POLL_INTERVAL_SECONDS)

    async def _fetch_results(self, address: str) -> list[NominatimResult]:
        async with httpx.AsyncClient(
            base_url=str(self._base_url),
            headers={"User-Agent": USER_AGENT},
            timeout=TIMEOUT_SECONDS,
            verify=self._ssl_context,
        ) as client:
            response = await client.get(
                "search", params={"q": address, "format": "jsonv2", "limit": MAX_MATCH_COUNT}
            )
        return RESULTS_ADAPTER.validate_json(response.raise_for_status().content)
