from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, computed_field

from standlight.bands.schemas import BandRecord
from standlight.libraries.models import Role
from standlight.schemas import Schema
from standlight.sync import fields
from standlight.sync.entity_types import EntityTypeName
from standlight.sync.fields import Notation, Timestamp
from standlight.sync.models import RevisionReason
from standlight.sync.results import STATUS_BY_CODE, ResultCode

MAX_BATCH_CHANGES = 500
MAX_BATCH_BYTES = 10 * 1024 * 1024


class EntityRecord(fields.EntityFields):
    """An entity as a device receives it. What a record adds to its fields is read-only."""

    id: UUID
    library_id: UUID
    updated_at: int


class FolderRecord(fields.FolderFields, EntityRecord):
    pass


class SongRecord(fields.SongFields, EntityRecord):
    created_by: UUID | None
    source_song_id: UUID | None
    body_updated_at: int
    overwritten_change_id: UUID | None


class AttachmentRecord(fields.AttachmentFields, EntityRecord):
    remote_path: str | None


class SetlistRecord(fields.SetlistFields, EntityRecord):
    pass


class SetlistEntryRecord(fields.SetlistEntryFields, EntityRecord):
    pass


class SongPreferenceRecord(fields.SongPreferenceFields, EntityRecord):
    pass


class EntryPreferenceRecord(fields.EntryPreferenceFields, EntityRecord):
    pass


class UserSettingsRecord(fields.UserSettingsFields, EntityRecord):
    pass


class RecordSet(Schema):
    folder: list[FolderRecord]
    song: list[SongRecord]
    attachment: list[AttachmentRecord]
    setlist: list[SetlistRecord]
    setlist_entry: list[SetlistEntryRecord]
    song_preference: list[SongPreferenceRecord]
    entry_preference: list[EntryPreferenceRecord]
    user_settings: list[UserSettingsRecord]


class Change(Schema):
    change_id: UUID
    entity_type: EntityTypeName
    entity_id: UUID
    library_id: UUID = Field(description="Where a new folder, song or setlist is created.")
    updated_at: Timestamp
    base_body_updated_at: Timestamp | None = Field(
        default=None, description="The `bodyUpdatedAt` of the chart that was edited."
    )
    fields: dict[str, Any] = Field(description="The changed fields of the entity's record.")


class MalformedChange(Schema):
    """Any other object with a `changeId`. It is refused without failing its batch."""

    change_id: UUID


class PushRequest(Schema):
    changes: list[Annotated[Change | MalformedChange, Field(union_mode="left_to_right")]] = Field(
        max_length=MAX_BATCH_CHANGES
    )


class ChangeResult(Schema):
    change_id: UUID
    code: ResultCode
    message: str | None = None

    @computed_field  # type: ignore[prop-decorator]  # mypy has no decorated properties.
    @property
    def status(self) -> int:
        return STATUS_BY_CODE[self.code]


class PushResponse(Schema):
    results: list[ChangeResult]
    records: RecordSet = Field(
        description="The readable entities of the changes that were replayed or not fully applied."
    )


class LibraryRole(Schema):
    id: UUID
    role: Role


class RemovalRecord(Schema):
    entity_type: EntityTypeName
    entity_id: UUID
    library_id: UUID
    current_library_id: UUID | None = Field(
        description="The library that has the entity now, if the caller can read it."
    )


class PullResponse(Schema):
    records: RecordSet
    removals: list[RemovalRecord]
    libraries: list[LibraryRole]
    bands: list[BandRecord]
    cursor: str
    remaining_count: int = Field(description="Records and removals on the following pages.")
    server_time: int


class Revision(Schema):
    id: int
    body: str
    original_key: str | None
    notation: Notation
    reason: RevisionReason
    author_name: str | None
    edited_at: int
