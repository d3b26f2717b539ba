"""Decides whether a change is accepted. Nothing here modifies a stored row."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import ValidationError

from standlight.libraries.access import LibraryAccess
from standlight.sync.batch_rows import BatchRows
from standlight.sync.entity_types import ENTITY_TYPE_BY_NAME, EntityType, Reference
from standlight.sync.models import Entity, Folder, PersonalEntity, Song, UserSettings
from standlight.sync.permissions import check_write_permission
from standlight.sync.results import ChangeRefusedError
from standlight.sync.schemas import Change

ColumnValues = dict[str, Any]


@dataclass(frozen=True)
class ChangeValidator:
    access: LibraryAccess
    rows: BatchRows

    def validate_change(self, change: Change) -> tuple[Entity, ColumnValues]:
        """Return the stored or new row and the changed values, or raise ChangeRefusedError."""
        entity_type = ENTITY_TYPE_BY_NAME[change.entity_type]
        stored_row = self._find_readable_row(entity_type.model, change.entity_id)
        all_values = _parse_fields(entity_type, change, stored_row)
        row = stored_row or self._create_row(entity_type, change, all_values)
        values = {
            column_name: all_values[column_name]
            for column_name, field in entity_type.fields_schema.model_fields.items()
            if field.alias in change.fields
        }
        check_write_permission(self.access, row, values)

        for reference in entity_type.references:
            target_id = (values | {"id": row.id}).get(reference.column_name)
            if target_id is None or self._is_valid_target(row, reference, target_id):
                continue
            if reference.kind != "optional":
                raise ChangeRefusedError("not_found", f"{target_id} is not in the entity's library")
            # A folder that was purged must not cost the edit of a song in it.
            values[reference.column_name] = None
        if isinstance(row, Folder):
            self._check_folder_cycle(row, values.get("parent_id"))
        return row, values

    def _find_readable_row(self, model: type[Entity], entity_id: UUID) -> Entity | None:
        row = self.rows.find_row(model, entity_id)
        if row and not self.access.can_read(row.library_id):
            raise ChangeRefusedError("forbidden", f"the caller cannot read {entity_id}")
        return row

    def _create_row(self, entity_type: EntityType, change: Change, values: ColumnValues) -> Entity:
        library_id = self._resolve_library_id(entity_type, change, values)
        row = entity_type.model(
            id=change.entity_id, library_id=library_id, field_timestamps={}, **values
        )
        if isinstance(row, Song):
            row.created_by = self.access.user_id
        return row

    def _resolve_library_id(
        self, entity_type: EntityType, change: Change, values: ColumnValues
    ) -> UUID:
        if entity_type.model is UserSettings and change.entity_id != self.access.user_id:
            raise ChangeRefusedError("forbidden", "entityId is not the caller's account id")
        if issubclass(entity_type.model, PersonalEntity):
            return self.access.personal_library_id
        if (entity_type.model, change.entity_id) in self.rows.removed_keys:
            raise ChangeRefusedError("not_found", f"{change.entity_id} was purged")
        if reference := entity_type.parent_reference:
            parent_id = values[reference.column_name]
            parent = self._find_readable_row(reference.target_model, parent_id)
            if parent is None:
                raise ChangeRefusedError("not_found", f"parent {parent_id} does not exist")
            return parent.library_id
        if not self.access.can_read(change.library_id):
            raise ChangeRefusedError("forbidden", f"the caller cannot read {change.library_id}")
        return change.library_id

    def _is_valid_target(self, row: Entity, reference: Reference, target_id: UUID) -> bool:
        target = self._find_readable_row(reference.target_model, target_id)
        if reference.kind == "parent" and target_id != getattr(row, reference.column_name):
            raise ChangeRefusedError("invalid", f"{reference.column_name} is immutable")
        if target is None:
            return False
        is_personal = row.library_id == self.access.personal_library_id
        return target.library_id == row.library_id or (is_personal and reference.allows_band_target)

    def _check_folder_cycle(self, folder: Folder, parent_id: UUID | None) -> None:
        while parent_id and (ancestor := self.rows.find_row(Folder, parent_id)):
            if ancestor is folder:
                raise ChangeRefusedError("folder_cycle", "parentId is the folder or a descendant")
            parent_id = ancestor.parent_id


def _parse_fields(entity_type: EntityType, change: Change, row: Entity | None) -> ColumnValues:
    """Validate the entity as it would be after `change`, and return all its writable columns."""
    schema = entity_type.fields_schema
    stored_fields = {
        field.alias: getattr(row, name) for name, field in schema.model_fields.items() if row
    }
    try:
        return schema.model_validate(stored_fields | change.fields, by_name=False).model_dump(
            by_alias=False
        )
    except ValidationError as error:
        details = error.errors(include_input=False)
        if any(detail["type"] == "missing" for detail in details):
            message = f"{change.entity_id} does not exist, and fields is not a complete entity"
            raise ChangeRefusedError("not_found", message) from error
        location = ".".join(str(part) for part in details[0]["loc"])
        raise ChangeRefusedError("invalid", f"{location}: {details[0]['msg']}") from error
