"""The table of entity types, which drives pushing, pulling, moving and purging."""

from dataclasses import dataclass
from typing import Literal

from standlight.sync import fields, models

EntityTypeName = Literal[
    "folder",
    "song",
    "attachment",
    "setlist",
    "setlistEntry",
    "songPreference",
    "entryPreference",
    "userSettings",
]


@dataclass(frozen=True)
class Reference:
    """A column that holds the id of another entity.

    A "parent" reference is immutable, and its row is always in the parent's library. A row is
    purged with the target of a "parent" or "required" reference. An "optional" one can be null.
    """

    column_name: str
    target_model: type[models.Entity]
    kind: Literal["parent", "required", "optional"]
    # Whether a row in a personal library can refer to a target in a band's library.
    allows_band_target: bool = False


@dataclass(frozen=True)
class EntityType:
    name: EntityTypeName
    model: type[models.Entity]
    fields_schema: type[fields.EntityFields]
    references: tuple[Reference, ...] = ()

    @property
    def parent_reference(self) -> Reference | None:
        return next((item for item in self.references if item.kind == "parent"), None)


# A type comes after the types that it refers to.
ENTITY_TYPES = (
    EntityType(
        "folder",
        models.Folder,
        fields.FolderFields,
        (Reference("parent_id", models.Folder, "optional"),),
    ),
    EntityType(
        "song",
        models.Song,
        fields.SongFields,
        (Reference("folder_id", models.Folder, "optional"),),
    ),
    EntityType(
        "attachment",
        models.Attachment,
        fields.AttachmentFields,
        (Reference("song_id", models.Song, "parent"),),
    ),
    EntityType("setlist", models.Setlist, fields.SetlistFields),
    EntityType(
        "setlistEntry",
        models.SetlistEntry,
        fields.SetlistEntryFields,
        (
            Reference("setlist_id", models.Setlist, "parent"),
            Reference("song_id", models.Song, "required", allows_band_target=True),
        ),
    ),
    EntityType(
        "songPreference",
        models.SongPreference,
        fields.SongPreferenceFields,
        (
            Reference("id", models.Song, "required", allows_band_target=True),
            Reference("attachment_id", models.Attachment, "optional", allows_band_target=True),
        ),
    ),
    EntityType(
        "entryPreference",
        models.EntryPreference,
        fields.EntryPreferenceFields,
        (Reference("id", models.SetlistEntry, "required", allows_band_target=True),),
    ),
    EntityType("userSettings", models.UserSettings, fields.UserSettingsFields),
)

ENTITY_TYPE_BY_NAME: dict[str, EntityType] = {item.name: item for item in ENTITY_TYPES}
ENTITY_TYPE_BY_MODEL = {item.model: item for item in ENTITY_TYPES}
