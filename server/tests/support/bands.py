from tests.support.files import PDF_BYTES, upload_file
from tests.support.sync import create_entity, pull_page


async def find_band(user, band_id):
    return next((band for band in (await pull_page(user))["bands"] if band["id"] == band_id), None)


async def pull_records(user, entity_type):
    return (await pull_page(user))["records"][entity_type]


async def share_song(user, band_id, song_id):
    """Return the song's id in the band."""
    response = await user.client.post(f"/bands/{band_id}/songs", json={"songIds": [song_id]})
    return response.raise_for_status().json()["songIds"][0]


async def create_setlist_with_song(user, song_id, **overrides):
    """Return the ids of a new setlist and its one entry."""
    setlist_id = await create_entity(user, "setlist", **overrides)
    fields = {"setlistId": setlist_id, "songId": song_id}
    return setlist_id, await create_entity(user, "setlistEntry", fields)


async def create_uploaded_attachment(user, song_id):
    fields = {"songId": song_id, "sizeBytes": len(PDF_BYTES)}
    attachment_id = await create_entity(user, "attachment", fields)
    (await upload_file(user, attachment_id)).raise_for_status()
    return attachment_id
