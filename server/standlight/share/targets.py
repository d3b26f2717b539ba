"""Reads the songs and setlists that a link can show."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from standlight.libraries.access import LibraryAccess
from standlight.share.models import ShareLink, TargetType
from standlight.share.schemas import SharedContent, SharedEntry, SharedSetlist, SharedSong
from standlight.sync.models import Entity, Setlist, SetlistEntry, Song


async def read_target_titles(
    session: AsyncSession, access: LibraryAccess, target_ids: Collection[UUID]
) -> dict[TargetType, dict[UUID, str]]:
    """Return the titles of the visible targets, by type and id."""
    songs = await session.execute(
        select(Song.id, Song.title).where(
            Song.id.in_(target_ids), _build_visibility_filter(Song, access)
        )
    )
    setlists = await session.execute(
        select(Setlist.id, Setlist.name).where(
            Setlist.id.in_(target_ids), _build_visibility_filter(Setlist, access)
        )
    )
    return {
        "song": {song.id: song.title for song in songs},
        "setlist": {setlist.id: setlist.name for setlist in setlists},
    }


async def find_target_content(
    session: AsyncSession, access: LibraryAccess, link: ShareLink
) -> SharedContent | None:
    if link.target_type == "song":
        return await _find_song_content(session, access, link.target_id)
    return await _find_setlist_content(session, access, link.target_id)


async def _find_song_content(
    session: AsyncSession, access: LibraryAccess, song_id: UUID
) -> SharedContent | None:
    song = await session.scalar(
        select(Song).where(Song.id == song_id, _build_visibility_filter(Song, access))
    )
    if song is None:
        return None
    entry = SharedEntry(song=SharedSong.model_validate(song), key_override=None, note=None)
    return SharedContent(setlist=None, entries=[entry])


async def _find_setlist_content(
    session: AsyncSession, access: LibraryAccess, setlist_id: UUID
) -> SharedContent | None:
    setlist = await session.scalar(
        select(Setlist).where(Setlist.id == setlist_id, _build_visibility_filter(Setlist, access))
    )
    if setlist is None:
        return None
    rows = await session.execute(
        select(Song, SetlistEntry.key_override, SetlistEntry.note)
        .join(SetlistEntry, SetlistEntry.song_id == Song.id)
        .where(
            SetlistEntry.setlist_id == setlist_id,
            _build_visibility_filter(SetlistEntry, access),
            _build_visibility_filter(Song, access),
        )
        .order_by(SetlistEntry.position, SetlistEntry.id)
    )
    entries = [
        SharedEntry(song=SharedSong.model_validate(song), key_override=key_override, note=note)
        for song, key_override, note in rows
    ]
    return SharedContent(setlist=SharedSetlist.model_validate(setlist), entries=entries)


def _build_visibility_filter(model: type[Entity], access: LibraryAccess) -> ColumnElement[bool]:
    return and_(model.library_id.in_(access.library_ids), model.deleted_at.is_(None))
