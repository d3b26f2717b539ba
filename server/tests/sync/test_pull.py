from uuid import UUID

from standlight.sync.cursor import encode_cursor
from tests.support.sync import build_creation, create_entity, list_records, pull_page, push_changes


async def push_songs(user, song_count, fields=None):
    await push_changes(user, *(build_creation(user, "song", fields) for _ in range(song_count)))


async def test_a_page_of_large_songs_ends_at_the_byte_limit(user):
    await push_songs(user, 15, {"body": "x" * 200_000})

    page = await pull_page(user)

    assert (len(page["records"]["song"]), page["remainingCount"]) == (11, 4)


async def test_a_pull_is_compressed(user):
    await push_songs(user, 20)

    response = await user.client.get("/sync", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"


async def test_a_pull_without_changes_costs_four_queries(user, count_queries):
    await push_songs(user, 300)
    cursor = (await pull_page(user))["cursor"]

    assert await count_queries(pull_page(user, cursor)) == 4


async def test_a_cursor_ahead_of_a_restored_database_starts_over(user):
    await create_entity(user, "song")

    page = await pull_page(user, encode_cursor({UUID(user.library_id): 10**30}))

    assert len(list_records(page)) == 1
