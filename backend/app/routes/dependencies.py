"""FastAPI dependencies. All are async, because FastAPI runs a sync dependency in a thread."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from app.adapters.change_broker import ChangeBroker
from app.adapters.geocoder import Geocoder
from app.adapters.mailer import Mailer
from app.database import Database
from app.errors import InvalidTokenError
from app.services.auth_sessions import Principal, authenticate_token
from app.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    database: Database
    mailer: Mailer
    geocoder: Geocoder
    change_broker: ChangeBroker


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.database.open_session() as session:
        yield session


# With scope="function" the commit precedes the response, and an event stream holds no connection.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_request(
    session: DatabaseSession, context: Context, credentials: BearerCredentials
) -> Principal:
    if credentials is None:
        raise InvalidTokenError
    return await authenticate_token(session, context.settings, credentials.credentials)


CurrentPrincipal = Annotated[Principal, Depends(authenticate_request)]


async def get_client_address(request: Request) -> str:
    """Return the peer's IP address. Behind a trusted proxy, uvicorn reads X-Forwarded-For."""
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
