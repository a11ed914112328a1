"""Runs the periodic jobs of a server process."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from app.clock import get_current_time
from app.database import Database
from app.services.purge import purge_expired_data

# Shorter than the interval, so that a process that restarts often still purges.
FIRST_PURGE_DELAY = timedelta(minutes=1)
PURGE_INTERVAL_HOURS = 1


@asynccontextmanager
async def run_scheduler(database: Database) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        purge_expired_data,
        "interval",
        args=[database],
        hours=PURGE_INTERVAL_HOURS,
        next_run_time=get_current_time() + FIRST_PURGE_DELAY,
        # By default, APScheduler skips a run that is more than one second late.
        misfire_grace_time=None,
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
