"""A geocoder that knows a few fictional addresses in the town of the seed data."""

import re

from app.adapters.geocoder import GeocodeMatch

KNOWN_ADDRESSES = [
    GeocodeMatch(51.1489, 0.8712, "14 Linden Road, Ashford"),
    GeocodeMatch(51.1532, 0.8631, "2 Market Street, Ashford"),
    GeocodeMatch(51.1481, 0.8824, "88 Orchard Way, Ashford"),
    GeocodeMatch(51.1412, 0.8851, "31 Station Road, Ashford"),
    GeocodeMatch(51.1467, 0.8598, "7 Chapel Close, Ashford"),
    GeocodeMatch(51.1405, 0.8669, "5 Mill Lane, Ashford"),
    GeocodeMatch(51.1498, 0.8745, "12 Church Street, Ashford"),
    GeocodeMatch(51.1621, 0.8802, "12 Church Street, Upper Ashford"),
    GeocodeMatch(51.1338, 0.8617, "12 Church Street, South Ashford"),
]


class StubGeocoder:
    async def find_address(self, address: str) -> list[GeocodeMatch]:
        """Return the known addresses that contain every word of `address`."""
        words = split_words(address)
        if not words:
            return []
        return [match for match in KNOWN_ADDRESSES if words <= split_words(match.display_name)]


def split_words(text: str) -> set[str]:
    return set(re.findall(r"\w+", text.casefold()))
