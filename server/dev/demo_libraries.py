"""Writes the demo folders, songs and setlists. The caller commits."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo_songs import (
    BAND_SETLIST,
    BAND_SONGS,
    PARENT_NAME_BY_FOLDER_NAME,
    PERSONAL_SETLISTS,
    PERSONAL_SONGS,
    DemoSetlist,
    DemoSong,
)
from standlight.auth.models import User
from standlight.bands.service import insert_band
from standlight.sync.models import Entity, Folder, Setlist, SetlistEntry, Song
from standlight.sync.transaction import LibraryTransaction, lock_libraries

BAND_NAME = "Tuesday Trio"


@dataclass
class LibraryWriter:
    transaction: LibraryTransaction
    library_id: UUID
    author_id: UUID
    folder_id_by_name: dict[str, UUID] = field(default_factory=dict)
    song_id_by_title: dict[str, UUID] = field(default_factory=dict)

    def insert_folder(self, name: str, parent_name: str | None) -> None:
        parent_id = self._get_folder_id(parent_name)
        self.folder_id_by_name[name] = self._insert_row(Folder, name=name, parent_id=parent_id)

    def insert_song(self, song: DemoSong) -> None:
        self.song_id_by_title[song.title] = self._insert_row(
            Song,
            title=song.title,
            artist=song.artist,
            body=song.read_chart(),
            original_key=song.key,
            notation="letter",
            tempo=song.tempo,
            time_sig=song.time_signature,
            duration_seconds=song.duration_seconds,
            folder_id=self._get_folder_id(song.folder_name),
            tags=song.tags,
            created_at=self.transaction.server_time,
            created_by=self.author_id,
            body_updated_at=self.transaction.server_time,
            body_author_id=self.author_id,
        )

    def insert_setlist(self, setlist: DemoSetlist) -> None:
        date = datetime.now().astimezone().date() + timedelta(days=setlist.days_from_today)
        setlist_id = self._insert_row(Setlist, name=setlist.name, date=date)
        for position, title in enumerate(setlist.titles):
            self._insert_row(
                SetlistEntry,
                setlist_id=setlist_id,
                song_id=self.song_id_by_title[title],
                position=position,
                key_override=setlist.key_by_title.get(title),
                note=setlist.note_by_title.get(title),
            )

    def _get_folder_id(self, name: str | None) -> UUID | None:
        return self.folder_id_by_name[name] if name else None

    def _insert_row(self, model: type[Entity], **values: object) -> UUID:
        row = model(id=uuid4(), library_id=self.library_id)
        self.transaction.write_fields(row, values)
        return row.id


async def seed_personal_library(session: AsyncSession, user: User) -> None:
    transaction = await lock_libraries(session, [user.library_id])
    writer = LibraryWriter(transaction, user.library_id, user.id)
    for name, parent_name in PARENT_NAME_BY_FOLDER_NAME.items():
        writer.insert_folder(name, parent_name)
    for song in PERSONAL_SONGS:
        writer.insert_song(song)
    for setlist in PERSONAL_SETLISTS:
        writer.insert_setlist(setlist)


async def seed_band(session: AsyncSession, leader: User, members: list[User]) -> None:
    band = await insert_band(session, BAND_NAME, leader, members)
    writer = LibraryWriter(await lock_libraries(session, [band.id]), band.id, leader.id)
    for song in BAND_SONGS:
        writer.insert_song(song)
    writer.insert_setlist(BAND_SETLIST)
