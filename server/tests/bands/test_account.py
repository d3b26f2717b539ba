import asyncio

from sqlalchemy import func, select

from standlight.database import Base
from tests.support.bands import create_setlist_with_song, create_uploaded_attachment, find_band
from tests.support.files import PDF_BYTES, download_file, list_file_names
from tests.support.sync import (
    create_band_library,
    create_entity,
    create_entity_of_each_type,
    find_record,
    update_entity,
)


async def test_a_new_display_name_reaches_the_band(band):
    response = await band.singer.client.patch("/account", json={"displayName": " Alto "})

    assert response.json()["displayName"] == "Alto"
    assert (await find_band(band.leader, band.id))["members"][1]["displayName"] == "Alto"


async def test_a_blank_display_name_is_refused(create_user):
    user = await create_user()

    assert (await user.client.patch("/account", json={"displayName": " "})).status_code == 422


async def test_deleting_the_only_account_leaves_no_row(session, create_user):
    user = await create_user()
    ids = await create_entity_of_each_type(user)
    await update_entity(user, "song", ids["song"], {"body": "Second draft"})
    await create_entity(user, "song", libraryId=await create_band_library(session, user))

    await user.client.delete("/account")

    for table in Base.metadata.sorted_tables:
        assert await session.scalar(select(func.count()).select_from(table)) == 0, table.name


async def test_deleting_an_account_deletes_its_files(settings, create_user):
    user = await create_user()
    await create_uploaded_attachment(user, await create_entity(user, "song"))

    await user.client.delete("/account")

    assert list_file_names(settings) == []


async def test_the_token_of_a_deleted_account_is_refused(create_user):
    user = await create_user()

    await user.client.delete("/account")

    assert (await user.client.get("/sync")).status_code == 401


async def test_the_longest_standing_member_succeeds_a_deleted_leader(band):
    await band.leader.client.delete("/account")

    record = await find_band(band.singer, band.id)
    assert record["role"] == "leader"
    assert [member["displayName"] for member in record["members"]] == ["singer", "guitarist"]


async def test_a_band_has_a_leader_after_concurrent_account_deletions(band):
    await asyncio.gather(*(user.client.delete("/account") for user in (band.leader, band.singer)))

    assert (await find_band(band.guitarist, band.id))["role"] == "leader"


async def test_band_content_outlives_the_account_that_created_it(band):
    song_id = await create_entity(band.leader, "song", libraryId=band.id)
    attachment_id = await create_uploaded_attachment(band.leader, song_id)
    setlist_id, entry_id = await create_setlist_with_song(band.leader, song_id, libraryId=band.id)

    (await band.leader.client.delete("/account")).raise_for_status()

    assert await find_record(band.singer, "song", song_id)
    assert await find_record(band.singer, "setlist", setlist_id)
    assert await find_record(band.singer, "setlistEntry", entry_id)
    assert (await download_file(band.singer, attachment_id)).content == PDF_BYTES
