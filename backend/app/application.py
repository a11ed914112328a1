"""Assembles the FastAPI application from the services that an entry point passes in."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import AsyncEngine

from app.adapters.change_broker import ChangeBroker
from app.adapters.geocoder import Geocoder
from app.adapters.mailer import Mailer
from app.body_limit import BodyLimitMiddleware
from app.cache_control import NoStoreMiddleware
from app.database import Database
from app.error_handlers import register_error_handlers
from app.routes import account, auth, families, geocoding, health, password_reset, sync
from app.routes.dependencies import AppContext
from app.scheduler import run_scheduler
from app.schemas.errors import ErrorResponse
from app.settings import Settings

# A page of a pull holds about 15,000 short-lived objects. With Python's default first threshold
# they survive into the oldest generation, and collecting them takes a third of the pull's CPU time.
GARBAGE_COLLECTOR_THRESHOLDS = (25_000, 2, 2)


def create_app(
    settings: Settings,
    engine: AsyncEngine,
    mailer: Mailer,
    geocoder: Geocoder,
    change_broker: ChangeBroker,
) -> FastAPI:
    database = Database(engine, change_broker)

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        gc.set_threshold(*GARBAGE_COLLECTOR_THRESHOLDS)
        async with change_broker.listen(), run_scheduler(database):
            yield
        await engine.dispose()

    app = FastAPI(
        title="Porchlight",
        version="1.0.0",
        lifespan=run_lifespan,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        # The documentation pages load scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.state.context = AppContext(settings, database, mailer, geocoder, change_broker)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.include_router(health.router)
    app.include_router(auth.router)
    app.include_router(password_reset.router)
    app.include_router(account.router)
    app.include_router(sync.router)
    app.include_router(families.router)
    app.include_router(geocoding.router)
    return app


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)
