"""Production entry point: `uvicorn app.main:app`."""

from fastapi import FastAPI

from app.adapters.nominatim_geocoder import NominatimGeocoder
from app.adapters.postgres_change_broker import PostgresChangeBroker
from app.adapters.smtp_mailer import SmtpMailer
from app.application import create_app
from app.database import Database, create_database_engine
from app.logging_config import configure_logging
from app.settings import Settings


def create_production_app(settings: Settings) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    change_broker = PostgresChangeBroker(settings.database_url)
    geocoder = NominatimGeocoder(settings.geocoder_url, Database(engine, change_broker))
    return create_app(settings, engine, SmtpMailer(settings), geocoder, change_broker)


configure_logging()
app = create_production_app(Settings())
