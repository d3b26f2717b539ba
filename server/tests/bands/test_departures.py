import pytest

from tests.support.bands import (
    create_setlist_with_song,
    create_uploaded_attachment,
    find_band,
    pull_records,
)
from tests.support.files import PDF_BYTES, download_file
from tests.support.sync import create_entity, find_record, list_revisions, update_entity


async def leave_band(band):
    return await band.singer.client.delete(f"{band.path}/members/{band.singer.id}")


async def remove_singer(band):
    return await band.leader.client.delete(f"{band.path}/members/{band.singer.id}")


async def delete_band(band):
    return await band.leader.client.delete(band.path)


each_departure = pytest.mark.parametrize("end_membership", [leave_band, remove_singer, delete_band])


@each_departure
async def test_a_former_member_loses_access(band, end_membership):
    song_id = await create_entity(band.leader, "song", libraryId=band.id)

    await end_membership(band)

    assert await find_band(band.singer, band.id) is None
    assert await pull_records(band.singer, "song") == []
    assert await update_entity(band.singer, "song", song_id, {"tempo": 90}) == "forbidden"


@each_departure
async def test_a_former_member_keeps_their_songs_with_attachments(band, end_membership):
    song_id = await create_entity(band.singer, "song", libraryId=band.id)
    await create_uploaded_attachment(band.singer, song_id)

    await end_membership(band)

    (song,) = await pull_records(band.singer, "song")
    (attachment,) = await pull_records(band.singer, "attachment")
    assert (song["libraryId"], song["body"]) == (band.singer.library_id, "[G]Row")
    assert attachment["songId"] == song["id"]
    assert (await download_file(band.singer, attachment["id"])).content == PDF_BYTES


@each_departure
async def test_entries_and_preferences_follow_a_kept_song(band, end_membership):
    song_id = await create_entity(band.singer, "song", libraryId=band.id)
    _, entry_id = await create_setlist_with_song(band.singer, song_id)
    attachment_id = await create_uploaded_attachment(band.singer, song_id)
    fields = {"capo": 2, "attachmentId": attachment_id}
    await create_entity(band.singer, "songPreference", fields, entityId=song_id)

    (await end_membership(band)).raise_for_status()

    (song,) = await pull_records(band.singer, "song")
    (attachment,) = await pull_records(band.singer, "attachment")
    preference = await find_record(band.singer, "songPreference", song["id"])
    assert (preference["capo"], preference["attachmentId"]) == (2, attachment["id"])
    assert (await find_record(band.singer, "setlistEntry", entry_id))["songId"] == song["id"]


async def test_a_song_that_the_leader_deleted_is_kept_in_trash(band):
    song_id = await create_entity(band.singer, "song", libraryId=band.id)
    await update_entity(band.leader, "song", song_id, {"deletedAt": 1})

    await remove_singer(band)

    (song,) = await pull_records(band.singer, "song")
    assert (song["sourceSongId"], song["deletedAt"]) == (song_id, 1)


async def test_the_band_keeps_the_songs_of_a_former_member(band):
    song_id = await create_entity(band.singer, "song", libraryId=band.id)

    await leave_band(band)

    song = await find_record(band.guitarist, "song", song_id)
    assert (song["libraryId"], song["createdBy"]) == (band.id, None)


async def test_deleting_a_band_gives_songs_without_a_creator_to_the_leader(band):
    song_id = await create_entity(band.singer, "song", libraryId=band.id)
    await leave_band(band)

    await delete_band(band)

    assert (await find_record(band.leader, "song", song_id))["libraryId"] == band.leader.library_id


async def test_deleting_a_band_keeps_the_revisions_of_its_songs(band):
    song_id = await create_entity(band.singer, "song", libraryId=band.id)
    await update_entity(band.leader, "song", song_id, {"body": "Second draft"})

    (await delete_band(band)).raise_for_status()

    assert [item["body"] for item in await list_revisions(band.singer, song_id)] == ["[G]Row"]
