"""Reads the demo accounts and the fictional visits in data/.

A `day` is an offset from today, and a `time` is in this computer's time zone.
"""

import datetime
import tomllib
from pathlib import Path

from pydantic import BaseModel, TypeAdapter

from app.enums import EntryOutcome, VisitType
from app.schemas.auth import SignUpRequest

ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"
DATA_DIRECTORY = Path(__file__).parent / "data"


class SeedEntry(BaseModel, extra="forbid"):
    day: int
    time: datetime.time
    author: str
    outcome: EntryOutcome = EntryOutcome.CONVERSATION
    topics: str = ""
    publications: list[str] = []
    plan: str = ""
    next_day: int | None = None
    # Defaults to `time`.
    next_time: datetime.time | None = None
    has_reminder: bool = False


class SeedVisit(BaseModel, extra="forbid"):
    name: str
    address: str = ""
    location: tuple[float, float] | None = None
    phone: str | None = None
    type: VisitType = VisitType.INITIAL
    labels: list[str] = []
    notes: str = ""
    # Applies only to a visit without entries.
    first_contact_day: int = 0
    starred_by: list[str] = []
    is_deleted: bool = False
    entries: list[SeedEntry] = []


def read_accounts() -> list[SignUpRequest]:
    """Return the demo accounts. The first is the family's owner."""
    return TypeAdapter(list[SignUpRequest]).validate_json(ACCOUNTS_PATH.read_bytes())


def read_visits() -> list[SeedVisit]:
    return [
        SeedVisit.model_validate(visit)
        for path in sorted(DATA_DIRECTORY.glob("*.toml"))
        for visit in tomllib.loads(path.read_text(encoding="utf-8"))["visits"]
    ]
