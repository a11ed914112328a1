"""Label lookup and creation. Within a scope, a label is identified by its case-folded name."""

import unicodedata
from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.enums import LabelColor, RecordType
from app.models import Label
from app.services.change_log import ChangeLog

DEFAULT_LABEL_COLORS = {
    "Bible Study": LabelColor.PURPLE,
    "Interested": LabelColor.GREEN,
    "Pending": LabelColor.AMBER,
    "Publication": LabelColor.BLUE,
}


def fold_label_name(name: str) -> str:
    """Return a key that ignores case and the Unicode composition of accents."""
    return unicodedata.normalize("NFC", unicodedata.normalize("NFD", name).casefold())


def has_default_name(label: Label) -> bool:
    return label.folded_name in map(fold_label_name, DEFAULT_LABEL_COLORS)


class LabelIndex:
    """The labels of locked scopes, indexed by id and by name."""

    def __init__(self, session: AsyncSession, change_log: ChangeLog) -> None:
        self._session = session
        self._change_log = change_log
        self._labels_by_id: dict[UUID, Label] = {}
        self._labels_by_name: dict[tuple[str, str], Label] = {}

    async def load_scopes(self, scope_ids: Iterable[str]) -> None:
        for label in await self._session.scalars(
            select(Label).where(Label.scope_id.in_(scope_ids))
        ):
            self._index_label(label)

    def find_by_id(self, label_id: UUID) -> Label | None:
        return self._labels_by_id.get(label_id)

    def find_by_name(self, scope_id: str, name: str) -> Label | None:
        return self._labels_by_name.get((scope_id, fold_label_name(name)))

    def list_labels(self, scope_id: str) -> list[Label]:
        return [label for label in self._labels_by_id.values() if label.scope_id == scope_id]

    def add_label(self, label_id: UUID, scope_id: str, name: str, color: LabelColor) -> Label:
        label = Label(
            id=label_id,
            scope_id=scope_id,
            name=name,
            folded_name=fold_label_name(name),
            color=color,
        )
        self._session.add(label)
        self._index_label(label)
        self._change_log.add_change(scope_id, RecordType.LABEL, label_id)
        return label

    def add_default_labels(self, scope_id: str) -> None:
        for name, color in DEFAULT_LABEL_COLORS.items():
            self._find_or_add_label(scope_id, name, color)

    def map_label_ids(self, label_ids: Iterable[UUID], scope_id: str) -> list[UUID]:
        """Convert `label_ids` to distinct labels of `scope_id`, in the same order.

        A label of another loaded scope maps by name, and is added to `scope_id` if it is missing
        there. Any other id is dropped.
        """
        mapped_ids = (
            self._find_or_add_label(scope_id, label.name, label.color).id
            for label in map(self.find_by_id, label_ids)
            if label is not None
        )
        return list(dict.fromkeys(mapped_ids))

    def merge_labels(self, labels: Iterable[Label], scope_id: str) -> None:
        """Add to `scope_id` each of `labels` whose name it lacks."""
        for label in labels:
            self._find_or_add_label(scope_id, label.name, label.color)

    async def rename_label(self, label: Label, name: str) -> None:
        del self._labels_by_name[label.scope_id, label.folded_name]
        label.name = name
        label.folded_name = fold_label_name(name)
        self._index_label(label)
        self._change_log.add_change(label.scope_id, RecordType.LABEL, label.id)
        # A flush reorders statements, so release the unique name before another label takes it.
        await self._session.flush()

    async def delete_label(self, label: Label) -> None:
        del self._labels_by_id[label.id]
        del self._labels_by_name[label.scope_id, label.folded_name]
        self._change_log.add_tombstone(label.scope_id, RecordType.LABEL, label.id)
        await self._session.execute(delete(Label).where(Label.id == label.id))

    def _find_or_add_label(self, scope_id: str, name: str, color: LabelColor) -> Label:
        return self.find_by_name(scope_id, name) or self.add_label(uuid4(), scope_id, name, color)

    def _index_label(self, label: Label) -> None:
        self._labels_by_id[label.id] = label
        self._labels_by_name[label.scope_id, label.folded_name] = label
