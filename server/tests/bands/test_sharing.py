import pytest

from tests.support.bands import (
    create_setlist_with_song,
    create_uploaded_attachment,
    pull_records,
    share_song,
)
from tests.support.sync import (
    create_band_library,
    create_entity,
    create_entity_of_each_type,
    find_record,
    list_revisions,
    update_entity,
)


@pytest.fixture
async def second_band_id(session, band):
    return await create_band_library(session, band.singer)


@pytest.fixture
async def song_id(band):
    """A band song that the singer created."""
    return await create_entity(band.singer, "song", libraryId=band.id)


async def share_setlist(user, band_id, setlist_id):
    return await user.client.post(f"/bands/{band_id}/setlists", json={"setlistId": setlist_id})


async def test_sharing_moves_a_song_and_its_attachments_without_the_folder(band):
    ids = await create_entity_of_each_type(band.singer)

    await share_song(band.singer, band.id, ids["song"])

    song = await find_record(band.leader, "song", ids["song"])
    assert (song["libraryId"], song["folderId"]) == (band.id, None)
    assert await find_record(band.leader, "attachment", ids["attachment"])


async def test_preferences_and_earlier_revisions_stay_private(band):
    ids = await create_entity_of_each_type(band.singer)
    await update_entity(band.singer, "song", ids["song"], {"body": "Second draft"})

    await share_song(band.singer, band.id, ids["song"])

    assert await pull_records(band.leader, "songPreference") == []
    assert await list_revisions(band.leader, ids["song"]) == []


async def test_the_personal_song_of_another_member_cannot_be_shared(band):
    song_id = await create_entity(band.singer, "song")

    response = await band.leader.client.post(f"{band.path}/songs", json={"songIds": [song_id]})

    assert response.status_code == 404
    assert await pull_records(band.leader, "song") == []


async def test_a_second_band_gets_a_copy_with_attachments(band, second_band_id, song_id):
    await create_uploaded_attachment(band.singer, song_id)

    copy_id = await share_song(band.singer, second_band_id, song_id)

    attachments = await pull_records(band.singer, "attachment")
    assert {(item["songId"], item["libraryId"]) for item in attachments} == {
        (song_id, band.id),
        (copy_id, second_band_id),
    }


async def test_a_second_band_gets_only_one_copy(band, second_band_id, song_id):
    copy_id = await share_song(band.singer, second_band_id, song_id)

    assert await share_song(band.singer, second_band_id, song_id) == copy_id


@pytest.mark.parametrize("caller_name", ["singer", "leader"])
async def test_unsharing_moves_a_song_to_its_creator(band, song_id, caller_name):
    await getattr(band, caller_name).client.delete(f"{band.path}/songs/{song_id}")

    assert (await find_record(band.singer, "song", song_id))["libraryId"] == band.singer.library_id
    assert await pull_records(band.leader, "song") == []


async def test_a_member_cannot_unshare_the_song_of_another(band, song_id):
    response = await band.guitarist.client.delete(f"{band.path}/songs/{song_id}")

    assert response.status_code == 403


async def test_the_song_of_a_former_member_is_unshared_to_the_leader(band, song_id):
    await band.singer.client.delete(f"{band.path}/members/{band.singer.id}")

    await band.leader.client.delete(f"{band.path}/songs/{song_id}")

    assert (await find_record(band.leader, "song", song_id))["libraryId"] == band.leader.library_id


async def test_unsharing_leaves_a_band_setlist_a_copy(band, song_id):
    _, entry_id = await create_setlist_with_song(band.leader, song_id, libraryId=band.id)
    await create_entity(band.guitarist, "songPreference", {"capo": 2}, entityId=song_id)

    await band.singer.client.delete(f"{band.path}/songs/{song_id}")

    (copy,) = await pull_records(band.guitarist, "song")
    assert (copy["sourceSongId"], copy["body"]) == (song_id, "[G]Row")
    assert (await find_record(band.guitarist, "setlistEntry", entry_id))["songId"] == copy["id"]
    assert (await find_record(band.guitarist, "songPreference", copy["id"]))["capo"] == 2


async def test_the_entries_of_the_creator_keep_the_unshared_song(band, song_id):
    await create_setlist_with_song(band.leader, song_id, libraryId=band.id)
    _, entry_id = await create_setlist_with_song(band.singer, song_id)

    await band.singer.client.delete(f"{band.path}/songs/{song_id}")

    assert (await find_record(band.singer, "setlistEntry", entry_id))["songId"] == song_id


async def test_sharing_a_setlist_shares_its_entries_and_songs(band):
    ids = await create_entity_of_each_type(band.leader)

    await share_setlist(band.leader, band.id, ids["setlist"])

    for entity_type in ("setlist", "setlistEntry", "song", "attachment"):
        assert await find_record(band.singer, entity_type, ids[entity_type])


@pytest.mark.parametrize("deleted_type", ["song", "setlistEntry"])
async def test_sharing_a_setlist_omits_a_song_that_it_does_not_show(band, deleted_type):
    ids = await create_entity_of_each_type(band.leader)
    await update_entity(band.leader, deleted_type, ids[deleted_type], {"deletedAt": 1})

    (await share_setlist(band.leader, band.id, ids["setlist"])).raise_for_status()

    assert await pull_records(band.singer, "song") == []
    assert await pull_records(band.singer, "setlistEntry") == []


async def test_a_second_band_gets_copies_of_a_setlist_and_its_songs(band, second_band_id, song_id):
    setlist_id, _ = await create_setlist_with_song(band.leader, song_id, libraryId=band.id)

    response = await share_setlist(band.singer, second_band_id, setlist_id)

    song_ids = {song["libraryId"]: song["id"] for song in await pull_records(band.singer, "song")}
    entries = await pull_records(band.singer, "setlistEntry")
    assert {(entry["setlistId"], entry["songId"]) for entry in entries} == {
        (setlist_id, song_id),
        (response.json()["setlistId"], song_ids[second_band_id]),
    }


async def test_a_member_cannot_share_a_setlist(band):
    setlist_id = await create_entity(band.singer, "setlist")

    assert (await share_setlist(band.singer, band.id, setlist_id)).status_code == 403


async def test_a_member_cannot_unshare_a_setlist(band):
    setlist_id = await create_entity(band.leader, "setlist", libraryId=band.id)

    response = await band.singer.client.delete(f"{band.path}/setlists/{setlist_id}")

    assert response.status_code == 403


async def test_unsharing_a_setlist_leaves_its_songs_in_the_band(band, song_id):
    setlist_id, entry_id = await create_setlist_with_song(band.leader, song_id, libraryId=band.id)

    await band.leader.client.delete(f"{band.path}/setlists/{setlist_id}")

    assert await pull_records(band.guitarist, "setlist") == []
    assert await find_record(band.guitarist, "song", song_id)
    assert await find_record(band.leader, "setlistEntry", entry_id)
