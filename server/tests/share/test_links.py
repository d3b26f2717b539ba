import asyncio
import re

import pytest
from sqlalchemy import func, select

from standlight.share.models import ShareLink
from tests.support.sync import create_band_library, create_entity, update_entity

SONG_FIELDS = {"title": "River Road", "body": "[G]Down the [C]river", "originalKey": "G"}
TRASH_FIELDS = {"deletedAt": 1}


@pytest.fixture
async def ids(user):
    song_id = await create_entity(user, "song", SONG_FIELDS | {"tags": ["private"]})
    setlist_id = await create_entity(user, "setlist", {"name": "Friday"})
    entry_fields = {"setlistId": setlist_id, "songId": song_id, "position": 1, "keyOverride": "Bb"}
    entry_id = await create_entity(user, "setlistEntry", entry_fields)
    return {"song": song_id, "setlist": setlist_id, "setlistEntry": entry_id}


async def create_link(user, target_type, target_id):
    target = {"targetType": target_type, "targetId": target_id}
    return (await user.client.post("/share-links", json=target)).raise_for_status().json()


async def list_links(user):
    return (await user.client.get("/share-links")).json()


async def open_link(client, link):
    return await client.post("/shared-content", json={"token": link["url"].rsplit("/", 1)[1]})


async def test_a_link_has_a_128_bit_token(settings, user, ids):
    link = await create_link(user, "song", ids["song"])

    assert re.fullmatch(rf"{settings.public_url}/s/[0-9a-f]{{32}}", link["url"])


async def test_a_visitor_reads_only_the_current_chart(client, user, ids):
    link = await create_link(user, "song", ids["song"])
    await update_entity(user, "song", ids["song"], {"tempo": 90})

    content = (await open_link(client, link)).json()

    song = SONG_FIELDS | {"artist": None, "notation": "letter", "tempo": 90, "timeSig": "4/4"}
    assert content == {
        "setlist": None,
        "entries": [{"song": song, "keyOverride": None, "note": None}],
    }


async def test_a_setlist_has_its_order_and_keys(client, user, ids):
    opener_id = await create_entity(user, "song", {"title": "Opener"})
    await create_entity(
        user, "setlistEntry", {"setlistId": ids["setlist"], "songId": opener_id, "position": 0}
    )
    link = await create_link(user, "setlist", ids["setlist"])

    entries = (await open_link(client, link)).json()["entries"]

    assert [(entry["song"]["title"], entry["keyOverride"]) for entry in entries] == [
        ("Opener", None),
        ("River Road", "Bb"),
    ]


async def test_concurrent_requests_create_one_link(user, ids):
    links = await asyncio.gather(*(create_link(user, "song", ids["song"]) for _ in range(3)))

    assert links == await list_links(user) * 3


async def test_links_are_listed_newest_first(user, ids):
    await create_link(user, "song", ids["song"])
    await create_link(user, "setlist", ids["setlist"])

    assert [link["title"] for link in await list_links(user)] == ["Friday", "River Road"]


async def test_a_revoked_link_stays_revoked_after_sharing_again(client, user, ids):
    revoked_link = await create_link(user, "song", ids["song"])
    await user.client.delete(f"/share-links/{revoked_link['id']}")

    new_link = await create_link(user, "song", ids["song"])

    assert (await open_link(client, revoked_link)).status_code == 404
    assert (await open_link(client, new_link)).status_code == 200
    assert await list_links(user) == [new_link]


@pytest.mark.parametrize("target_type", ["song", "setlist"])
async def test_a_target_in_trash_is_unavailable(client, user, ids, target_type):
    link = await create_link(user, target_type, ids[target_type])

    await update_entity(user, target_type, ids[target_type], TRASH_FIELDS)

    assert (await open_link(client, link)).status_code == 404
    assert await list_links(user) == [link | {"title": None}]


@pytest.mark.parametrize("entity_type", ["song", "setlistEntry"])
async def test_a_setlist_omits_what_was_deleted(client, user, ids, entity_type):
    link = await create_link(user, "setlist", ids["setlist"])

    await update_entity(user, entity_type, ids[entity_type], TRASH_FIELDS)

    assert (await open_link(client, link)).json()["entries"] == []


async def test_a_link_ends_when_its_creator_leaves_the_band(client, session, create_user, user):
    member = await create_user("member")
    band_id = await create_band_library(session, user, member)
    link = await create_link(member, "song", await create_entity(user, "song", libraryId=band_id))
    assert (await open_link(client, link)).status_code == 200

    await user.client.delete(f"/bands/{band_id}/members/{member.id}")

    assert (await open_link(client, link)).status_code == 404


async def test_links_are_deleted_with_the_account(session, user, ids):
    await create_link(user, "song", ids["song"])

    await user.client.delete("/account")

    assert await session.scalar(select(func.count(ShareLink.id))) == 0


@pytest.mark.parametrize(
    ("token", "expected_status"), [("0" * 32, 404), ("", 422), ("\0" * 32, 422)]
)
async def test_an_unknown_token_is_refused(client, token, expected_status):
    response = await client.post("/shared-content", json={"token": token})

    assert response.status_code == expected_status
