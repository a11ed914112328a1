"""Builds the real application with development settings and stand-ins for mail and geocoding."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncEngine

from app.adapters.change_broker import ChangeBroker
from app.adapters.postgres_change_broker import PostgresChangeBroker
from app.application import create_app
from app.database import create_database_engine
from app.settings import Settings
from dev.console_mailer import ConsoleMailer
from dev.stub_geocoder import StubGeocoder


def build_dev_settings(database_url: str) -> Settings:
    return Settings(
        _env_file=None,
        database_url=database_url,
        jwt_secret=SecretStr("development-only-secret-never-used-in-production"),
        bcrypt_rounds=4,
        smtp_host="localhost",
        smtp_from="porchlight@example.com",
    )


def create_dev_app(settings: Settings, engine: AsyncEngine, change_broker: ChangeBroker) -> FastAPI:
    app = create_app(settings, engine, ConsoleMailer(), StubGeocoder(), change_broker)
    # Only the browser preview needs CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app


def create_postgres_dev_app(database_url: str) -> FastAPI:
    return create_dev_app(
        build_dev_settings(database_url),
        create_database_engine(database_url),
        PostgresChangeBroker(database_url),
    )
