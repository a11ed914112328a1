"""Handlers for the favourite.* mutations."""

from uuid import UUID

from app.enums import RecordType
from app.models import Favourite
from app.services.mutations.batch import Batch
from app.services.scope_ids import get_personal_scope_id


def create_favourite(batch: Batch, visit_id: UUID) -> None:
    visit = batch.get_active_visit(visit_id)
    if (batch.user.id, visit.id) in batch.favourites:
        return
    favourite = Favourite(user_id=batch.user.id, visit_id=visit.id, created_at=batch.now)
    batch.session.add(favourite)
    batch.favourites[batch.user.id, visit.id] = favourite
    batch.change_log.add_change(batch.membership.personal_scope_id, RecordType.FAVOURITE, visit.id)


async def delete_favourite(batch: Batch, visit_id: UUID, user_id: UUID) -> None:
    favourite = batch.favourites.pop((user_id, visit_id), None)
    if favourite is None:
        return
    await batch.delete_record(favourite)
    batch.change_log.add_tombstone(get_personal_scope_id(user_id), RecordType.FAVOURITE, visit_id)
