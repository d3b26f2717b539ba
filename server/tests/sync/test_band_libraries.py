import asyncio
from dataclasses import dataclass
from uuid import UUID

import pytest
from sqlalchemy import delete

from standlight.libraries.models import Membership
from standlight.sync.models import Setlist, Song
from standlight.sync.transaction import lock_libraries
from tests.conftest import SignedInUser
from tests.support.locks import wait_until_lock_is_awaited
from tests.support.sync import (
    build_creation,
    create_band_library,
    create_entity,
    create_entity_of_each_type,
    find_record,
    list_records,
    list_revisions,
    pull_page,
    push_change,
    update_entity,
)


@dataclass
class Band:
    library_id: str
    leader: SignedInUser
    member: SignedInUser


@pytest.fixture
async def band(session, create_user):
    leader, member = await create_user("leader"), await create_user("member")
    return Band(await create_band_library(session, leader, member), leader, member)


async def move_entity(session, model, entity_id, source_library_id, target_library_id):
    transaction = await lock_libraries(session, [UUID(source_library_id), UUID(target_library_id)])
    row = await session.get_one(model, UUID(entity_id))
    await transaction.move_entity(row, UUID(target_library_id))
    await session.commit()


async def remove_member(session, user):
    await session.execute(delete(Membership).where(Membership.user_id == UUID(user.id)))
    await session.commit()


async def test_a_pull_lists_the_libraries_with_roles(band):
    assert (await pull_page(band.member))["libraries"] == [
        {"id": band.member.library_id, "role": "owner"},
        {"id": band.library_id, "role": "member"},
    ]


async def test_a_newly_joined_library_arrives_whole(band, session, user):
    song_id = await create_entity(band.leader, "song", libraryId=band.library_id)
    cursor = (await pull_page(user))["cursor"]

    session.add(Membership(library_id=UUID(band.library_id), user_id=UUID(user.id), role="member"))
    await session.commit()

    assert [record["id"] for record in list_records(await pull_page(user, cursor))] == [song_id]


async def test_a_removed_member_pulls_nothing_of_the_band(band, session):
    cursor = (await pull_page(band.member))["cursor"]
    await create_entity(band.leader, "song", libraryId=band.library_id)

    await remove_member(session, band.member)

    page = await pull_page(band.member, cursor)
    assert list_records(page) == []
    assert page["libraries"] == [{"id": band.member.library_id, "role": "owner"}]


async def test_a_member_who_is_removed_during_a_push_is_refused(band, session):
    await lock_libraries(session, [UUID(band.library_id)])
    change = build_creation(band.member, "song", libraryId=band.library_id)
    push = asyncio.create_task(push_change(band.member, change))
    await wait_until_lock_is_awaited(session)

    await remove_member(session, band.member)

    assert await push == "forbidden"


@pytest.mark.parametrize(
    ("entity_type", "fields", "expected_code"),
    [
        ("song", {"body": "[G]Sail"}, "applied"),
        ("song", {"deletedAt": 1}, "forbidden"),
        ("setlist", {"name": "Encore"}, "forbidden"),
        ("setlistEntry", {"position": 3}, "forbidden"),
    ],
)
async def test_member_write_rules(band, entity_type, fields, expected_code):
    ids = await create_entity_of_each_type(band.leader, libraryId=band.library_id)

    assert await update_entity(band.member, entity_type, ids[entity_type], fields) == expected_code


async def test_a_member_can_delete_a_song_that_they_created(band):
    song_id = await create_entity(band.member, "song", libraryId=band.library_id)

    assert await update_entity(band.member, "song", song_id, {"deletedAt": 1}) == "applied"


async def test_each_member_has_their_own_preference_for_a_band_song(band):
    song_id = await create_entity(band.leader, "song", libraryId=band.library_id)

    await update_entity(band.leader, "songPreference", song_id, {"capo": 2})
    await update_entity(band.member, "songPreference", song_id, {"capo": 5})

    assert (await find_record(band.leader, "songPreference", song_id))["capo"] == 2
    assert (await find_record(band.member, "songPreference", song_id))["capo"] == 5


async def test_a_personal_setlist_can_contain_a_band_song(band):
    song_id = await create_entity(band.leader, "song", libraryId=band.library_id)
    fields = {"setlistId": await create_entity(band.member, "setlist"), "songId": song_id}

    code = await push_change(band.member, build_creation(band.member, "setlistEntry", fields))

    assert code == "applied"


async def test_a_band_setlist_cannot_contain_a_personal_song(band):
    setlist_id = await create_entity(band.leader, "setlist", libraryId=band.library_id)
    fields = {"setlistId": setlist_id, "songId": await create_entity(band.leader, "song")}

    code = await push_change(band.leader, build_creation(band.leader, "setlistEntry", fields))

    assert code == "not_found"


async def test_a_moved_song_brings_its_attachments_and_leaves_its_folder(band, session):
    ids = await create_entity_of_each_type(band.leader)

    await move_entity(session, Song, ids["song"], band.leader.library_id, band.library_id)

    song, attachment = list_records(await pull_page(band.member))
    assert (song["id"], attachment["id"]) == (ids["song"], ids["attachment"])
    assert song["folderId"] is None


async def test_a_moved_setlist_brings_its_entries(band, session):
    ids = await create_entity_of_each_type(band.leader)

    await move_entity(session, Setlist, ids["setlist"], band.leader.library_id, band.library_id)

    records = list_records(await pull_page(band.member))
    assert [record["id"] for record in records] == [ids["setlist"], ids["setlistEntry"]]


async def test_a_removal_names_the_new_library_only_to_its_readers(band, session):
    song_id = await create_entity(band.leader, "song", libraryId=band.library_id)

    await move_entity(session, Song, song_id, band.library_id, band.leader.library_id)

    [leader_removal] = (await pull_page(band.leader))["removals"]
    [member_removal] = (await pull_page(band.member))["removals"]
    assert leader_removal["currentLibraryId"] == band.leader.library_id
    assert member_removal == leader_removal | {"currentLibraryId": None}


async def test_an_offline_edit_follows_a_moved_song(band, session):
    song_id = await create_entity(band.leader, "song")
    await move_entity(session, Song, song_id, band.leader.library_id, band.library_id)

    await update_entity(band.leader, "song", song_id, {"tempo": 90})

    assert (await find_record(band.member, "song", song_id))["tempo"] == 90


async def test_revisions_from_before_a_move_stay_private(band, session):
    song_id = await create_entity(band.leader, "song", {"body": "Private"})
    await update_entity(band.leader, "song", song_id, {"body": "Shared"})
    await move_entity(session, Song, song_id, band.leader.library_id, band.library_id)

    await update_entity(band.member, "song", song_id, {"body": "Edited"})

    assert [item["body"] for item in await list_revisions(band.member, song_id)] == ["Shared"]
    assert len(await list_revisions(band.leader, song_id)) == 2
