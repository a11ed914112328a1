"""The in-memory state that the mutations of one push read and modify."""

from uuid import UUID

from sqlalchemy import inspect
from sqlalchemy.ext.asyncio import AsyncSession

from app.clock import get_current_time
from app.enums import RecordType
from app.errors import NotFoundError, ValidationFailedError, VisitDeletedError
from app.models import Base, Favourite, JournalEntry, Reminder, Visit
from app.schemas.mutation_fields import MutationFields
from app.services.change_log import ChangeLog
from app.services.label_index import LabelIndex
from app.services.membership import Membership


class Batch:
    """Holds the records that a push refers to, including those that the user may not access.

    There is no savepoint per mutation, so a handler must raise before it modifies anything.
    """

    def __init__(
        self, session: AsyncSession, membership: Membership, change_log: ChangeLog
    ) -> None:
        self.session = session
        self.membership = membership
        self.user = membership.user
        self.change_log = change_log
        self.now = get_current_time()
        self.visits: dict[UUID, Visit] = {}
        self.entries: dict[UUID, JournalEntry] = {}
        self.reminders: dict[UUID, Reminder] = {}
        # Keyed by (user id, visit id).
        self.favourites: dict[tuple[UUID, UUID], Favourite] = {}
        self.labels = LabelIndex(session, change_log)
        self.label_ids_by_alias: dict[UUID, UUID] = {}
        self.used_record_ids: set[tuple[RecordType, UUID]] = set()
        # Visits whose last_visit_at must be recomputed after the last mutation.
        self.stale_visit_ids: set[UUID] = set()

    def can_access_visit(self, visit_id: UUID) -> bool:
        visit = self.visits.get(visit_id)
        return visit is not None and visit.scope_id in self.membership.accessible_scope_ids

    def get_visit(self, visit_id: UUID) -> Visit:
        """Return a visit that the user may access, even if it is soft-deleted."""
        if not self.can_access_visit(visit_id):
            raise NotFoundError
        return self.visits[visit_id]

    def get_active_visit(self, visit_id: UUID) -> Visit:
        visit = self.get_visit(visit_id)
        if visit.deleted:
            raise VisitDeletedError
        return visit

    def resolve_scope_id(self, scope_id: str) -> str:
        """Fall back to the personal scope, so that a former member's offline work survives."""
        if scope_id in self.membership.accessible_scope_ids:
            return scope_id
        return self.membership.personal_scope_id

    def reserve_record_id(self, record_type: RecordType, record_id: UUID) -> None:
        """Reject an id that was ever used, so a create neither overwrites nor undeletes."""
        if (record_type, record_id) in self.used_record_ids:
            raise ValidationFailedError("recordId is already used")
        self.used_record_ids.add((record_type, record_id))

    def mark_visit_changed(self, visit: Visit) -> None:
        visit.updated_at = self.now
        self.change_log.add_change(visit.scope_id, RecordType.VISIT, visit.id)

    async def delete_record(self, record: Base) -> None:
        if inspect(record).pending:
            self.session.expunge(record)
        else:
            await self.session.delete(record)


def assign_fields(record: Base, fields: MutationFields) -> None:
    """Copy to `record` only the fields that the mutation contains."""
    for field_name in fields.model_fields_set:
        setattr(record, field_name, getattr(fields, field_name))
