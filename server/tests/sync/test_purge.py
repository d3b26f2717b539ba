import pytest
from sqlalchemy import func, select, update

from standlight.sync.entity_types import ENTITY_TYPE_BY_MODEL
from standlight.sync.jobs import purge_trash
from standlight.sync.models import SongRevision
from tests.support.sync import (
    DAY_MS,
    build_creation,
    create_entity,
    create_entity_of_each_type,
    find_record,
    get_time_ms,
    pull_page,
    push_change,
    update_entity,
)


@pytest.fixture
def purge_after_days(job_context, session):
    async def run_purge(day_count):
        for model in ENTITY_TYPE_BY_MODEL:
            received_at = model.received_at - day_count * DAY_MS
            await session.execute(update(model).values(received_at=received_at))
        await session.commit()
        await purge_trash(job_context)

    return run_purge


async def test_a_device_with_an_old_cursor_learns_of_the_purge(user, purge_after_days):
    ids = await create_entity_of_each_type(user)
    cursor = (await pull_page(user))["cursor"]
    await update_entity(user, "song", ids["song"], {"deletedAt": get_time_ms()})

    await purge_after_days(31)

    removals = (await pull_page(user, cursor))["removals"]
    expected_types = ["song", "attachment", "setlistEntry", "songPreference", "entryPreference"]
    assert {removal["entityType"]: removal["entityId"] for removal in removals} == {
        name: ids[name] for name in expected_types
    }


async def test_the_30_days_count_from_when_the_server_received_the_deletion(user, purge_after_days):
    song_id = await create_entity(user, "song", {"deletedAt": 1})

    await purge_after_days(29)

    assert await find_record(user, "song", song_id) is not None


async def test_a_purged_song_cannot_be_created_again(user, purge_after_days):
    song_id = await create_entity(user, "song", {"deletedAt": get_time_ms()})
    await purge_after_days(31)

    assert await push_change(user, build_creation(user, "song", entityId=song_id)) == "not_found"


async def test_the_purge_deletes_revisions(user, session, purge_after_days):
    song_id = await create_entity(user, "song")
    await update_entity(user, "song", song_id, {"body": "[G]Sail", "deletedAt": get_time_ms()})

    await purge_after_days(31)

    assert await session.scalar(select(func.count(SongRevision.id))) == 0
