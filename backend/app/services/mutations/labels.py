"""Handlers for the label.* mutations, and the resolution of a visit's labelIds."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Text, cast, insert, select

from app.enums import RecordType
from app.errors import LabelNameTakenError, NotFoundError
from app.models import Label, LabelAlias, Visit
from app.schemas.mutation_fields import LabelCreateFields, LabelUpdateFields
from app.services.mutations.batch import Batch


async def create_label(batch: Batch, label_id: UUID, fields: LabelCreateFields) -> None:
    """Create a label, or make `label_id` an alias if the scope already has the name."""
    batch.reserve_record_id(RecordType.LABEL, label_id)
    scope_id = batch.resolve_scope_id(fields.scope_id)
    existing_label = batch.labels.find_by_name(scope_id, fields.name)
    if existing_label is None:
        batch.labels.add_label(label_id, scope_id, fields.name, fields.color)
        return
    await batch.session.execute(insert(LabelAlias).values(id=label_id, label_id=existing_label.id))
    batch.label_ids_by_alias[label_id] = existing_label.id
    batch.change_log.add_tombstone(scope_id, RecordType.LABEL, label_id)


async def update_label(batch: Batch, label_id: UUID, fields: LabelUpdateFields) -> None:
    label = batch.labels.find_by_id(label_id)
    if label is None:
        raise NotFoundError
    if fields.name is not None:
        if batch.labels.find_by_name(label.scope_id, fields.name) not in (None, label):
            raise LabelNameTakenError
        await batch.labels.rename_label(label, fields.name)
    if fields.color is not None:
        label.color = fields.color
        batch.change_log.add_change(label.scope_id, RecordType.LABEL, label_id)


async def delete_label(batch: Batch, label_id: UUID) -> None:
    label = batch.labels.find_by_id(label_id)
    if label is None:
        is_in_foreign_scope = await batch.session.get(Label, label_id) is not None
        if is_in_foreign_scope:
            raise NotFoundError
        return
    labelled_visits = await batch.session.scalars(
        select(Visit).where(
            Visit.scope_id == label.scope_id, cast(Visit.label_ids, Text).contains(str(label_id))
        )
    )
    for visit in labelled_visits:
        visit.label_ids = [other_id for other_id in visit.label_ids if other_id != label_id]
        batch.mark_visit_changed(visit)
    await batch.labels.delete_label(label)


def resolve_label_ids(batch: Batch, label_ids: Iterable[UUID], scope_id: str) -> list[UUID]:
    """Convert ids and aliases to labels of `scope_id`. A deleted or foreign label is dropped."""
    unaliased_ids = (batch.label_ids_by_alias.get(label_id, label_id) for label_id in label_ids)
    return batch.labels.map_label_ids(unaliased_ids, scope_id)
