"""The synced tables. Integer times are Unix milliseconds, as on the device."""

import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from standlight.auth.models import User
from standlight.database import Base
from standlight.libraries.models import Library
from standlight.sync.results import ResultCode

RevisionReason = Literal["replaced", "conflict"]

Int64 = Annotated[int, mapped_column(BigInteger)]
LibraryId = Annotated[UUID, mapped_column(ForeignKey(Library.id, ondelete="CASCADE"))]
AuthorId = Annotated[
    UUID | None, mapped_column(ForeignKey(User.id, ondelete="SET NULL"), index=True)
]


class Entity(Base):
    """A synced row. Write it only inside a LibraryTransaction, which assigns `version`.

    References between entities have no foreign key, because a cascade would delete rows without
    telling the devices. ENTITY_TYPES declares them, and the purge job removes orphans.
    """

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    library_id: Mapped[LibraryId]
    # Unique within the library, so that a page of a pull can end at any row.
    version: Mapped[Int64]
    # The timestamp of each column's last write, by column name.
    field_timestamps: Mapped[dict[str, int]] = mapped_column(JSONB)
    # The server's time of the last write, which no device's clock affects.
    received_at: Mapped[Int64]
    deleted_at: Mapped[Int64 | None]

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index]:
        return (Index(None, "library_id", "version"),)

    @property
    def updated_at(self) -> int:
        return max(self.field_timestamps.values(), default=0)


class PersonalEntity(Entity):
    """A row in its user's personal library, whose `id` is that of its subject."""

    __abstract__ = True

    library_id: Mapped[LibraryId] = mapped_column(primary_key=True)


class Folder(Entity):
    __tablename__ = "folders"

    name: Mapped[str]
    parent_id: Mapped[UUID | None]


class Song(Entity):
    __tablename__ = "songs"

    title: Mapped[str]
    artist: Mapped[str | None]
    body: Mapped[str]
    original_key: Mapped[str | None]
    notation: Mapped[str]
    tempo: Mapped[int | None]
    time_sig: Mapped[str]
    duration_seconds: Mapped[int | None]
    scroll_seconds_per_screen: Mapped[int | None]
    folder_id: Mapped[UUID | None]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    created_at: Mapped[Int64]
    created_by: Mapped[AuthorId]
    # The song that the server copied this one from. A device that loses it moves its annotations.
    source_song_id: Mapped[UUID | None]
    # As the device stamped it, without clamping, so that it equals the base of the next edit.
    body_updated_at: Mapped[Int64] = mapped_column(default=0)
    body_author_id: Mapped[AuthorId]
    body_change_id: Mapped[UUID | None]
    # The last change whose chart a concurrent edit overwrote. Its device notifies the user.
    overwritten_change_id: Mapped[UUID | None]


class Attachment(Entity):
    __tablename__ = "attachments"

    song_id: Mapped[UUID] = mapped_column(index=True)
    kind: Mapped[str]
    file_name: Mapped[str]
    size_bytes: Mapped[int]
    created_at: Mapped[Int64]
    remote_path: Mapped[str | None]


class Setlist(Entity):
    __tablename__ = "setlists"

    name: Mapped[str]
    date: Mapped[dt.date | None]


class SetlistEntry(Entity):
    __tablename__ = "setlist_entries"

    setlist_id: Mapped[UUID] = mapped_column(index=True)
    song_id: Mapped[UUID] = mapped_column(index=True)
    position: Mapped[int]
    key_override: Mapped[str | None]
    note: Mapped[str | None]


class SongPreference(PersonalEntity):
    __tablename__ = "song_preferences"

    transpose: Mapped[int | None]
    transpose_base_key: Mapped[str | None]
    capo: Mapped[int | None]
    instrument: Mapped[str | None]
    lyrics_only: Mapped[bool | None]
    nashville: Mapped[bool | None]
    scroll_seconds_per_screen: Mapped[int | None]
    attachment_id: Mapped[UUID | None]


class EntryPreference(PersonalEntity):
    __tablename__ = "entry_preferences"

    capo: Mapped[int | None]


class UserSettings(PersonalEntity):
    __tablename__ = "user_settings"

    theme: Mapped[str | None]
    font_scale: Mapped[float | None]
    default_instrument: Mapped[str | None]
    left_handed: Mapped[bool | None]
    lyrics_only: Mapped[bool | None]
    scroll_seconds_per_screen: Mapped[int | None]
    metronome_mode: Mapped[str | None]


class Removal(Base):
    """An entity that was moved out of a library or purged. Kept as long as the library."""

    __tablename__ = "removals"

    library_id: Mapped[LibraryId] = mapped_column(primary_key=True)
    version: Mapped[Int64] = mapped_column(primary_key=True)
    entity_type: Mapped[str]
    entity_id: Mapped[UUID] = mapped_column(index=True)


class ChangeReceipt(Base):
    """The result of a processed change, which is repeated if the change is replayed."""

    __tablename__ = "change_receipts"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    change_id: Mapped[UUID] = mapped_column(primary_key=True)
    code: Mapped[ResultCode] = mapped_column(Text)
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())


class SongRevision(Base):
    """A chart that was replaced, or that lost to a concurrent edit."""

    __tablename__ = "song_revisions"

    id: Mapped[Int64] = mapped_column(Identity(), primary_key=True)
    song_id: Mapped[UUID] = mapped_column(
        ForeignKey(Song.id, ondelete="CASCADE", deferrable=True, initially="DEFERRED"), index=True
    )
    # The song's library at the time. Only its readers see the revision, also after a move.
    library_id: Mapped[LibraryId] = mapped_column(index=True)
    body: Mapped[str]
    original_key: Mapped[str | None]
    notation: Mapped[str]
    reason: Mapped[RevisionReason] = mapped_column(Text)
    author_id: Mapped[AuthorId]
    edited_at: Mapped[Int64]
