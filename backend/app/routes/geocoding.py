from fastapi import APIRouter, Depends

from app.routes.dependencies import Context, DatabaseSession, authenticate_request
from app.schemas.geocoding import GeocodeRequest, GeocodeResponse
from app.services import geocoding

router = APIRouter(tags=["geocoding"], dependencies=[Depends(authenticate_request)])


@router.post("/geocode")
async def geocode_address(
    body: GeocodeRequest, session: DatabaseSession, context: Context
) -> GeocodeResponse:
    """Return the locations that match an address, best first."""
    # Return the connection that authenticated the request to the pool during the lookup.
    await session.commit()
    return await geocoding.geocode_address(context.geocoder, body.address)
