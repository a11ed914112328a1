from fastapi import APIRouter
from sqlalchemy import select

from app.errors import ServiceUnavailableError
from app.routes.dependencies import DatabaseSession
from app.schemas.health import HealthResponse

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health(session: DatabaseSession) -> HealthResponse:
    """Succeed while the database answers."""
    try:
        await session.execute(select(1))
    except Exception as error:
        raise ServiceUnavailableError from error
    return HealthResponse(status="ok")
