from tests.support.sync import (
    DAY_MS,
    build_change,
    create_entity,
    find_record,
    get_time_ms,
    list_revisions,
    push_changes,
    update_entity,
)


async def test_a_revision_names_the_author_and_time_of_its_text(user):
    song_id = await create_entity(user, "song", {"originalKey": "G"}, updatedAt=1000)

    await update_entity(user, "song", song_id, {"body": "[G]Sail"}, baseBodyUpdatedAt=1000)

    [revision] = await list_revisions(user, song_id)
    assert revision == {
        "id": revision["id"],
        "body": "[G]Row",
        "originalKey": "G",
        "notation": "letter",
        "reason": "replaced",
        "authorName": "musician",
        "editedAt": 1000,
    }


async def test_an_edit_of_a_clamped_chart_is_not_a_conflict(user):
    future_time = get_time_ms() + DAY_MS
    song_id = await create_entity(user, "song", updatedAt=future_time)

    await update_entity(user, "song", song_id, {"body": "[G]Sail"}, baseBodyUpdatedAt=future_time)

    assert (await find_record(user, "song", song_id))["overwrittenChangeId"] is None


async def test_saving_the_same_chart_adds_no_revision(user):
    song_id = await create_entity(user, "song", {"body": "[G]Row"})

    await update_entity(user, "song", song_id, {"body": "[G]Row"})

    assert await list_revisions(user, song_id) == []


async def test_only_the_latest_50_revisions_are_kept(user):
    song_id = await create_entity(user, "song", {"body": "Take 0"})

    await push_changes(
        user,
        *(build_change(user, "song", song_id, {"body": f"Take {index}"}) for index in range(1, 61)),
    )

    bodies = [revision["body"] for revision in await list_revisions(user, song_id)]
    assert bodies == [f"Take {index}" for index in range(59, 9, -1)]
