"""Loads visits with their journals, and compares two versions of one visit."""

from collections import Counter
from collections.abc import Hashable
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import RowMapping, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import JournalEntry, Visit
from app.schemas.mutation_fields import JournalEntryUpdateFields, VisitUpdateFields

# Label ids differ between scopes, so they are mapped before they are compared.
VISIT_FIELD_NAMES = VisitUpdateFields.model_fields.keys() - {"label_ids"}
ENTRY_FIELD_NAMES = ["author_id", *JournalEntryUpdateFields.model_fields]


@dataclass(frozen=True)
class VisitContent:
    visit: RowMapping
    entries: list[RowMapping] = field(default_factory=list)

    @property
    def root_id(self) -> UUID:
        root_id: UUID = self.visit["origin_id"] or self.visit["id"]
        return root_id


async def load_visit_contents(session: AsyncSession, scope_id: str) -> list[VisitContent]:
    """Return the visits of `scope_id` that are not deleted."""
    is_active = and_(Visit.scope_id == scope_id, ~Visit.deleted)
    visits = await session.execute(select(Visit.__table__).where(is_active))
    contents = {visit["id"]: VisitContent(visit) for visit in visits.mappings()}
    entries = await session.execute(select(JournalEntry.__table__).join(Visit).where(is_active))
    for entry in entries.mappings():
        contents[entry["visit_id"]].entries.append(entry)
    return list(contents.values())


def can_merge_versions(source: VisitContent, target: VisitContent, label_ids: list[UUID]) -> bool:
    """Return whether the fields are equal and one journal contains the other.

    Any other merge would discard an edit, or list an edited entry twice. `label_ids` holds the
    labels of `source`, mapped to the scope of `target`.
    """
    has_equal_fields = target.visit["label_ids"] == label_ids and all(
        source.visit[name] == target.visit[name] for name in VISIT_FIELD_NAMES
    )
    return has_equal_fields and not (
        find_missing_entries(source, target) and find_missing_entries(target, source)
    )


def find_missing_entries(source: VisitContent, target: VisitContent) -> list[RowMapping]:
    """Return the entries of `source` that have no equal entry in `target`."""
    unmatched_counts = Counter(map(_build_entry_key, target.entries))
    missing_entries = []
    for entry in source.entries:
        key = _build_entry_key(entry)
        if unmatched_counts[key] > 0:
            unmatched_counts[key] -= 1
        else:
            missing_entries.append(entry)
    return missing_entries


def _build_entry_key(entry: RowMapping) -> Hashable:
    values = (entry[name] for name in ENTRY_FIELD_NAMES)
    return tuple(tuple(value) if isinstance(value, list) else value for value in values)
