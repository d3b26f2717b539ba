"""Copies entities into another library, and points a library's rows at the copies."""

from collections.abc import Collection, Sequence
from uuid import UUID, uuid4

from sqlalchemy import select

from standlight.config import Settings
from standlight.files.storage import copy_attachment_file
from standlight.sync.entity_types import ENTITY_TYPE_BY_MODEL
from standlight.sync.models import Attachment, SetlistEntry, Song, SongPreference
from standlight.sync.queries import EntityModel
from standlight.sync.transaction import LibraryTransaction

# The id of each copied song and attachment, by the id of its original.
CopyIds = dict[UUID, UUID]


def copy_entity(
    transaction: LibraryTransaction, row: EntityModel, library_id: UUID, **overrides: object
) -> EntityModel:
    """Insert a row with the writable fields of `row`, and a new id unless `overrides` has one."""
    model = type(row)
    column_names = ENTITY_TYPE_BY_MODEL[model].fields_schema.model_fields
    copy = model(id=overrides.pop("id", uuid4()), library_id=library_id)
    transaction.write_fields(copy, {name: getattr(row, name) for name in column_names} | overrides)
    return copy


async def copy_songs(
    transaction: LibraryTransaction,
    settings: Settings,
    songs: Sequence[Song],
    library_id: UUID,
    creator_id: UUID | None,
) -> CopyIds:
    """Copy `songs` with their uploaded attachments and files."""
    copy_ids: CopyIds = {}
    for song in songs:
        copy_ids[song.id] = copy_entity(
            transaction,
            song,
            library_id,
            folder_id=None,
            created_by=creator_id,
            source_song_id=song.id,
        ).id
    attachments = await transaction.session.scalars(
        select(Attachment).where(
            Attachment.song_id.in_(list(copy_ids)),
            Attachment.deleted_at.is_(None),
        )
    )
    for attachment in attachments:
        copy_id, song_id = uuid4(), copy_ids[attachment.song_id]
        if remote_path := await copy_attachment_file(settings, attachment, copy_id):
            copy_entity(
                transaction,
                attachment,
                library_id,
                id=copy_id,
                song_id=song_id,
                remote_path=remote_path,
            )
            copy_ids[attachment.id] = copy_id
    return copy_ids


async def copy_preferences(
    transaction: LibraryTransaction, library_ids: Collection[UUID], copy_ids: CopyIds
) -> None:
    """Give each copy the preference that its original has in each of `library_ids`."""
    preferences = await transaction.session.scalars(
        select(SongPreference).where(
            SongPreference.library_id.in_(library_ids), SongPreference.id.in_(list(copy_ids))
        )
    )
    for preference in preferences:
        copy_entity(
            transaction,
            preference,
            preference.library_id,
            id=copy_ids[preference.id],
            attachment_id=preference.attachment_id and copy_ids.get(preference.attachment_id),
        )


async def redirect_entries(
    transaction: LibraryTransaction, library_ids: Collection[UUID], copy_ids: CopyIds
) -> None:
    """Make the setlist entries in `library_ids` refer to the copies of their songs."""
    entries = await transaction.session.scalars(
        select(SetlistEntry).where(
            SetlistEntry.library_id.in_(library_ids), SetlistEntry.song_id.in_(list(copy_ids))
        )
    )
    for entry in entries:
        transaction.write_fields(entry, {"song_id": copy_ids[entry.song_id]})
