"""Who gets a band's songs when one is unshared, a membership ends or the band is deleted."""

from sqlalchemy import delete, select, update

from standlight.bands.copies import copy_preferences, copy_songs, redirect_entries
from standlight.bands.roster import Member, Roster
from standlight.config import Settings
from standlight.libraries.models import Library
from standlight.sync.models import Song, SongRevision
from standlight.sync.transaction import LibraryTransaction


def get_song_owner(roster: Roster, song: Song) -> Member:
    """Return the song's creator, or the leader if the creator is no longer a member."""
    return roster.get_member(song.created_by) if song.created_by else roster.leader


async def return_song(transaction: LibraryTransaction, roster: Roster, song: Song) -> None:
    """Move a band's song to its owner's personal library, under the same id."""
    owner = get_song_owner(roster, song).user
    song.created_by = owner.id
    await transaction.move_entity(song, owner.library_id)


async def delete_membership(transaction: LibraryTransaction, member: Member) -> list[Song]:
    """Return the songs that `member` created. They stay in the band, without a creator."""
    session = transaction.session
    query = select(Song).filter_by(
        library_id=member.membership.library_id, created_by=member.user.id
    )
    songs = list(await session.scalars(query))
    for song in songs:
        song.created_by = None
        transaction.write_fields(song, {})
    await session.delete(member.membership)
    return songs


async def create_personal_copies(
    transaction: LibraryTransaction, settings: Settings, member: Member, songs: list[Song]
) -> None:
    user = member.user
    copy_ids = await copy_songs(transaction, settings, songs, user.library_id, user.id)
    await copy_preferences(transaction, [user.library_id], copy_ids)
    await redirect_entries(transaction, [user.library_id], copy_ids)


async def return_all_songs(transaction: LibraryTransaction, roster: Roster) -> None:
    """Move each song to its owner, with the revisions that deleting the library would remove."""
    session, band_id = transaction.session, roster.band.id
    for song in await session.scalars(select(Song).filter_by(library_id=band_id)):
        await return_song(transaction, roster, song)
    await session.execute(
        update(SongRevision)
        .where(SongRevision.library_id == band_id, SongRevision.song_id == Song.id)
        .values(library_id=Song.library_id)
    )


async def delete_band_library(transaction: LibraryTransaction, roster: Roster) -> None:
    """The foreign keys delete the band, its memberships and the library's rows with it."""
    await transaction.session.execute(delete(Library).where(Library.id == roster.band.id))
