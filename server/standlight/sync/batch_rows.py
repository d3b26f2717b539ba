"""Loads the rows that a batch writes or refers to, with one query per entity type."""

from collections import defaultdict
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from typing import cast
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from standlight.libraries.access import LibraryAccess
from standlight.sync.entity_types import ENTITY_TYPE_BY_NAME
from standlight.sync.models import Entity, Folder, PersonalEntity, Removal
from standlight.sync.queries import EntityModel
from standlight.sync.schemas import Change

RowKey = tuple[type[Entity], UUID]


@dataclass(frozen=True)
class BatchRows:
    """Also contains rows that the caller cannot read, so that naming them can be refused."""

    row_by_key: dict[RowKey, Entity]
    removed_keys: set[RowKey]

    def find_row(self, model: type[EntityModel], entity_id: UUID) -> EntityModel | None:
        return cast(EntityModel | None, self.row_by_key.get((model, entity_id)))

    def add_row(self, row: Entity) -> None:
        self.row_by_key[type(row), row.id] = row


async def load_batch_rows(
    session: AsyncSession, access: LibraryAccess, changes: Sequence[Change]
) -> BatchRows:
    removals = await session.scalars(
        select(Removal).where(Removal.entity_id.in_({change.entity_id for change in changes}))
    )
    removed_keys = {
        (ENTITY_TYPE_BY_NAME[removal.entity_type].model, removal.entity_id) for removal in removals
    }
    rows = BatchRows({}, removed_keys)
    for model, entity_ids in _collect_entity_ids(changes).items():
        condition: ColumnElement[bool] = model.id.in_(entity_ids)
        if issubclass(model, PersonalEntity):
            condition &= model.library_id == access.personal_library_id
        if model is Folder:  # The cycle check needs all ancestors.
            condition |= model.library_id.in_(access.library_ids)
        for row in await session.scalars(select(model).where(condition)):
            rows.add_row(row)
    return rows


def _collect_entity_ids(changes: Sequence[Change]) -> dict[type[Entity], set[UUID]]:
    ids_by_model: dict[type[Entity], set[UUID]] = defaultdict(set)
    for change in changes:
        entity_type = ENTITY_TYPE_BY_NAME[change.entity_type]
        ids_by_model[entity_type.model].add(change.entity_id)
        fields = change.fields | {"id": change.entity_id}
        for reference in entity_type.references:
            if target_id := fields.get(to_camel(reference.column_name)):
                with suppress(ValueError):  # Validation refuses the change later.
                    ids_by_model[reference.target_model].add(UUID(str(target_id)))
    return ids_by_model
