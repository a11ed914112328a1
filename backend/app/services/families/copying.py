"""Copies all visits of a scope with a fixed number of bulk statements."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import RowMapping, insert, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.database import insert_rows
from app.enums import RecordType
from app.models import JournalEntry, Visit
from app.services.change_log import ChangeLog
from app.services.families.private_records import copy_private_records
from app.services.families.visit_contents import (
    VisitContent,
    can_merge_versions,
    find_missing_entries,
    load_visit_contents,
)
from app.services.label_index import LabelIndex


async def copy_scope(
    session: AsyncSession,
    change_log: ChangeLog,
    *,
    user_id: UUID,
    source_scope_id: str,
    target_scope_id: str,
) -> None:
    """Copy the visits that are not deleted under new ids.

    Their journals and labels are copied too, and so are the favourites and reminders of `user_id`.
    A visit that the target holds from an earlier copy is merged, unless the versions conflict.
    """
    labels = LabelIndex(session, change_log)
    await labels.load_scopes([source_scope_id, target_scope_id])
    earlier_copies = await load_visit_contents(session, target_scope_id)
    copier = VisitCopier(change_log, target_scope_id, earlier_copies)
    visit_id_map: dict[UUID, UUID] = {}
    for source in await load_visit_contents(session, source_scope_id):
        label_ids = labels.map_label_ids(source.visit["label_ids"], target_scope_id)
        visit_id_map[source.visit["id"]] = copier.copy_visit(source, label_ids)
    await copier.save_rows(session)
    await copy_private_records(session, change_log, user_id, source_scope_id, visit_id_map)


class VisitCopier:
    """Collects the rows that copy visits to one scope, and writes them in bulk."""

    def __init__(
        self, change_log: ChangeLog, scope_id: str, earlier_copies: Iterable[VisitContent]
    ) -> None:
        self._change_log = change_log
        self._scope_id = scope_id
        self._copies_by_root_id: dict[UUID, list[VisitContent]] = defaultdict(list)
        for earlier_copy in earlier_copies:
            self._copies_by_root_id[earlier_copy.root_id].append(earlier_copy)
        self._new_visits: list[dict[str, object]] = []
        self._new_entries: list[dict[str, object]] = []
        self._visit_updates: list[dict[str, object]] = []

    def copy_visit(self, source: VisitContent, label_ids: list[UUID]) -> UUID:
        """Return the id of the visit that receives the content of `source`."""
        for earlier_copy in self._copies_by_root_id[source.root_id]:
            if can_merge_versions(source, earlier_copy, label_ids):
                return self._merge_visit(source, earlier_copy)
        return self._add_visit(source, label_ids)

    async def save_rows(self, session: AsyncSession) -> None:
        await insert_rows(session, insert(Visit), self._new_visits)
        await insert_rows(session, insert(JournalEntry), self._new_entries)
        if self._visit_updates:
            await session.execute(update(Visit), self._visit_updates)

    def _add_visit(self, source: VisitContent, label_ids: list[UUID]) -> UUID:
        visit_id = uuid4()
        # updated_at is kept, since a move uses it to choose between two copies.
        self._new_visits.append(
            {
                **source.visit,
                "id": visit_id,
                "scope_id": self._scope_id,
                "origin_id": source.root_id,
                "label_ids": label_ids,
            }
        )
        self._change_log.add_change(self._scope_id, RecordType.VISIT, visit_id)
        self._add_entries(visit_id, source.entries)
        return visit_id

    def _merge_visit(self, source: VisitContent, target: VisitContent) -> UUID:
        visit_id: UUID = target.visit["id"]
        if missing_entries := find_missing_entries(source, target):
            self._visit_updates.append(
                {
                    "id": visit_id,
                    "last_visit_at": source.visit["last_visit_at"],
                    "updated_at": max(source.visit["updated_at"], target.visit["updated_at"]),
                }
            )
            self._change_log.add_change(self._scope_id, RecordType.VISIT, visit_id)
            self._add_entries(visit_id, missing_entries)
        return visit_id

    def _add_entries(self, visit_id: UUID, entries: Iterable[RowMapping]) -> None:
        for entry in entries:
            entry_id = uuid4()
            self._new_entries.append({**entry, "id": entry_id, "visit_id": visit_id})
            self._change_log.add_change(self._scope_id, RecordType.JOURNAL_ENTRY, entry_id)
