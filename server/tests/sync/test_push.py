import asyncio
from uuid import uuid4

from tests.support.sync import (
    DAY_MS,
    build_change,
    build_creation,
    create_entity,
    find_record,
    get_time_ms,
    pull_page,
    push_change,
    push_changes,
    update_entity,
)


async def test_a_replayed_future_change_does_not_overwrite_a_later_edit(user):
    song_id = await create_entity(user, "song")
    change = build_change(user, "song", song_id, {"tempo": 80}, updatedAt=get_time_ms() + DAY_MS)
    await push_change(user, change)
    await update_entity(user, "song", song_id, {"tempo": 90})

    await push_change(user, change)

    assert (await find_record(user, "song", song_id))["tempo"] == 90


async def test_clamped_changes_of_one_batch_keep_their_order(user):
    song_id = await create_entity(user, "song")
    future_time = get_time_ms() + DAY_MS

    await push_changes(
        user,
        build_change(user, "song", song_id, {"tempo": 80}, updatedAt=future_time),
        build_change(user, "song", song_id, {"tempo": 90}, updatedAt=future_time + 1),
    )

    assert (await find_record(user, "song", song_id))["tempo"] == 90


async def test_concurrent_copies_of_a_request_apply_once(user):
    change = build_creation(user, "song")

    codes = await asyncio.gather(*(push_change(user, change) for _ in range(5)))

    assert codes == ["applied"] * 5
    assert len((await pull_page(user))["records"]["song"]) == 1


async def test_the_server_records_the_creator(user):
    song_id = await create_entity(user, "song")

    assert (await find_record(user, "song", song_id))["createdBy"] == user.id


async def test_a_missing_folder_does_not_cost_the_song(user):
    song_id = await create_entity(user, "song", {"folderId": str(uuid4())})

    assert (await find_record(user, "song", song_id))["folderId"] is None


async def test_an_entry_needs_an_existing_song(user):
    fields = {"setlistId": await create_entity(user, "setlist"), "songId": str(uuid4())}

    assert await push_change(user, build_creation(user, "setlistEntry", fields)) == "not_found"


async def test_an_attachment_cannot_change_its_song(user):
    song_id, other_song_id = [await create_entity(user, "song") for _ in range(2)]
    attachment_id = await create_entity(user, "attachment", {"songId": song_id})

    code = await update_entity(user, "attachment", attachment_id, {"songId": other_song_id})

    assert code == "invalid"


async def test_a_new_folder_that_names_itself_as_parent_is_top_level(user):
    folder_id = str(uuid4())

    await create_entity(user, "folder", {"parentId": folder_id}, entityId=folder_id)

    assert (await find_record(user, "folder", folder_id))["parentId"] is None


async def test_the_query_count_does_not_grow_with_the_batch(user, count_queries):
    def push_songs(song_count):
        optional_fields = [{"artist": "Traditional"}, {"tempo": 90}, {}]
        changes = [
            build_creation(user, "song", optional_fields[index % 3]) for index in range(song_count)
        ]
        return push_changes(user, *changes)

    assert await count_queries(push_songs(500)) == await count_queries(push_songs(3))
