from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class GeocodeMatch:
    lat: float
    lng: float
    display_name: str


class GeocoderUnavailableError(Exception):
    """The geocoding service is not configured, timed out, failed or sent a malformed response."""


class Geocoder(Protocol):
    async def find_address(self, address: str) -> list[GeocodeMatch]:
        """Return the matches for `address`, best first, or raise GeocoderUnavailableError."""
