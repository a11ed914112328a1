from typing import Annotated, Literal

from app import limits
from app.schemas.base import ApiModel
from app.schemas.fields import NoNul, constrain_text


class GeocodeRequest(ApiModel):
    address: Annotated[str, constrain_text(1, limits.MAX_ADDRESS_LENGTH), NoNul]


class GeocodeResult(ApiModel, from_attributes=True):
    lat: float
    lng: float
    display_name: str


class GeocodeResponse(ApiModel):
    status: Literal["found", "not_found", "unavailable"]
    results: list[GeocodeResult]
