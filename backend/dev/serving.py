"""Seeds and serves a development application."""

import os

import uvicorn
from fastapi import FastAPI

from dev.seed.seeding import seed_database_if_empty

DEFAULT_PORT = 8000
# All interfaces, so that a phone on the local network can connect.
DEFAULT_HOST = "0.0.0.0"


async def seed_and_serve(app: FastAPI) -> None:
    await seed_database_if_empty(app.state.context.database, app.state.context.settings)
    config = uvicorn.Config(
        app,
        host=os.environ.get("UVICORN_HOST") or DEFAULT_HOST,
        port=int(os.environ.get("PORT") or DEFAULT_PORT),
        # The terminal is shared with Expo's QR code, which request lines would scroll away.
        access_log=False,
    )
    await uvicorn.Server(config).serve()
