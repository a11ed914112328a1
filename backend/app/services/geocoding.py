import logging

from app.adapters.geocoder import Geocoder, GeocoderUnavailableError
from app.schemas.geocoding import GeocodeResponse, GeocodeResult

logger = logging.getLogger(__name__)


async def geocode_address(geocoder: Geocoder, address: str) -> GeocodeResponse:
    try:
        matches = await geocoder.find_address(address)
    except GeocoderUnavailableError as error:
        logger.warning("The geocoder is unavailable: %s", error)
        return GeocodeResponse(status="unavailable", results=[])
    return GeocodeResponse(
        status="found" if matches else "not_found",
        results=[GeocodeResult.model_validate(match) for match in matches],
    )
