"""Moves songs and setlists into and out of a band's library."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import exists, select

from standlight.auth.dependencies import CurrentUser
from standlight.bands.copies import copy_entity, copy_preferences, copy_songs, redirect_entries
from standlight.bands.departures import get_song_owner, return_song
from standlight.bands.locking import lock_band
from standlight.bands.roster import Roster
from standlight.database import DatabaseSession
from standlight.dependencies import AppSettings
from standlight.libraries.access import resolve_access
from standlight.realtime.publisher import Publisher
from standlight.sync.errors import EntityNotFoundError
from standlight.sync.models import Setlist, SetlistEntry, Song
from standlight.sync.queries import EntityModel
from standlight.sync.transaction import LibraryTransaction


@dataclass
class SharingService:
    user: CurrentUser
    session: DatabaseSession
    publisher: Publisher
    settings: AppSettings

    async def share_songs(self, band_id: UUID, song_ids: list[UUID]) -> list[UUID]:
        """Return the id that each song has in the band's library."""
        transaction, _ = await lock_band(self.session, self.user, band_id)
        songs = await self._list_shareable_rows(Song, song_ids)
        if missing_ids := set(song_ids) - {song.id for song in songs}:
            raise EntityNotFoundError(f"song {missing_ids.pop()} does not exist")
        shared_ids = await self._add_songs(transaction, band_id, songs)
        await transaction.commit_and_notify(self.publisher)
        return [shared_ids[song_id] for song_id in song_ids]

    async def unshare_song(self, band_id: UUID, song_id: UUID) -> None:
        transaction, roster = await lock_band(self.session, self.user, band_id)
        song = await self._get_band_row(Song, band_id, song_id)
        if song.created_by != self.user.id:
            roster.check_leader(self.user)
        if await self._is_in_band_setlist(song):
            await self._replace_with_copy(transaction, roster, song)
        await return_song(transaction, roster, song)
        await transaction.commit_and_notify(self.publisher)

    async def share_setlist(self, band_id: UUID, setlist_id: UUID) -> UUID:
        """Return the id that the setlist has in the band's library."""
        transaction, roster = await lock_band(self.session, self.user, band_id)
        roster.check_leader(self.user)
        setlists = await self._list_shareable_rows(Setlist, [setlist_id])
        if not setlists:
            raise EntityNotFoundError(f"setlist {setlist_id} does not exist")
        setlist = setlists[0]
        if setlist.library_id == self.user.library_id:
            await self._add_entry_songs(transaction, band_id, setlist)
            await transaction.move_entity(setlist, band_id)
        elif setlist.library_id != band_id:
            setlist = await self._copy_setlist(transaction, band_id, setlist)
            await self._add_entry_songs(transaction, band_id, setlist)
        await transaction.commit_and_notify(self.publisher)
        return setlist.id

    async def unshare_setlist(self, band_id: UUID, setlist_id: UUID) -> None:
        transaction, roster = await lock_band(self.session, self.user, band_id)
        roster.check_leader(self.user)
        setlist = await self._get_band_row(Setlist, band_id, setlist_id)
        await transaction.move_entity(setlist, self.user.library_id)
        await transaction.commit_and_notify(self.publisher)

    async def _add_songs(
        self, transaction: LibraryTransaction, band_id: UUID, songs: Sequence[Song]
    ) -> dict[UUID, UUID]:
        """Move personal songs, and copy those of other bands once. Return the new id by the old."""
        earlier_copies = await self.session.execute(
            select(Song.source_song_id, Song.id)
            .filter_by(library_id=band_id, deleted_at=None)
            .where(Song.source_song_id.is_not(None))
        )
        earlier_copy_ids = {row.source_song_id: row.id for row in earlier_copies}
        shared_ids = {song.id: song.id for song in songs}
        songs_to_copy = []
        for song in songs:
            if song.library_id == self.user.library_id:
                await transaction.move_entity(song, band_id)
            elif song.library_id != band_id and song.id in earlier_copy_ids:
                shared_ids[song.id] = earlier_copy_ids[song.id]
            elif song.library_id != band_id:
                songs_to_copy.append(song)
        copy_ids = await copy_songs(
            transaction, self.settings, songs_to_copy, band_id, self.user.id
        )
        await copy_preferences(transaction, [self.user.library_id], copy_ids)
        return shared_ids | copy_ids

    async def _add_entry_songs(
        self, transaction: LibraryTransaction, band_id: UUID, setlist: Setlist
    ) -> None:
        """Share the songs that the caller sees in `setlist`, and remove its hidden entries."""
        entries = await self._list_entries(setlist)
        song_ids = [entry.song_id for entry in entries if entry.deleted_at is None]
        songs = await self._list_shareable_rows(Song, song_ids)
        shared_ids = await self._add_songs(transaction, band_id, songs)
        for entry in entries:
            if entry.song_id not in shared_ids:
                await transaction.remove_entity(entry)
            elif shared_ids[entry.song_id] != entry.song_id:
                transaction.write_fields(entry, {"song_id": shared_ids[entry.song_id]})

    async def _copy_setlist(
        self, transaction: LibraryTransaction, band_id: UUID, setlist: Setlist
    ) -> Setlist:
        copy = copy_entity(transaction, setlist, band_id)
        for entry in await self._list_entries(setlist):
            copy_entity(transaction, entry, band_id, setlist_id=copy.id)
        return copy

    async def _replace_with_copy(
        self, transaction: LibraryTransaction, roster: Roster, song: Song
    ) -> None:
        """Give the band a copy, which takes the song's place for everyone but its owner."""
        copy_ids = await copy_songs(
            transaction, self.settings, [song], roster.band.id, creator_id=None
        )
        library_ids = {roster.band.id, *(member.user.library_id for member in roster.members)}
        owner_library_id = get_song_owner(roster, song).user.library_id
        await copy_preferences(transaction, library_ids, copy_ids)
        await redirect_entries(transaction, library_ids - {owner_library_id}, copy_ids)

    async def _is_in_band_setlist(self, song: Song) -> bool:
        has_entry = exists().where(
            SetlistEntry.song_id == song.id,
            SetlistEntry.library_id == song.library_id,
            SetlistEntry.deleted_at.is_(None),
            Setlist.id == SetlistEntry.setlist_id,
            Setlist.deleted_at.is_(None),
        )
        return bool(await self.session.scalar(select(has_entry)))

    async def _list_entries(self, setlist: Setlist) -> list[SetlistEntry]:
        query = select(SetlistEntry).filter_by(setlist_id=setlist.id)
        return list(await self.session.scalars(query))

    async def _list_shareable_rows(
        self, model: type[EntityModel], entity_ids: Collection[UUID]
    ) -> list[EntityModel]:
        """Return the rows among `entity_ids` that the caller can read and that are not in Trash."""
        access = await resolve_access(self.session, self.user)
        query = select(model).where(
            model.id.in_(entity_ids),
            model.library_id.in_(access.library_ids),
            model.deleted_at.is_(None),
        )
        return list(await self.session.scalars(query))

    async def _get_band_row(
        self, model: type[EntityModel], band_id: UUID, entity_id: UUID
    ) -> EntityModel:
        row = await self.session.scalar(select(model).filter_by(id=entity_id, library_id=band_id))
        if row is None:
            raise EntityNotFoundError(f"{entity_id} is not in the library of band {band_id}")
        return row
