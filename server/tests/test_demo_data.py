import pytest

from dev.demo_accounts import DEMO_PASSWORD, DISPLAY_NAME_BY_EMAIL, seed_demo_accounts


async def pull_records(client, email):
    response = await client.post("/auth/password", json={"email": email, "password": DEMO_PASSWORD})
    headers = {"Authorization": f"Bearer {response.json()['accessToken']}"}
    return (await client.get("/sync", headers=headers)).json()["records"]


@pytest.fixture(autouse=True)
async def demo_accounts(session):
    await seed_demo_accounts(session)


async def test_a_demo_account_has_songs_folders_and_setlists(client):
    records = await pull_records(client, "singer@example.com")

    assert [len(records[name]) for name in ("song", "folder", "setlist")] == [13, 3, 3]


async def test_the_demo_accounts_share_the_songs_of_one_band(client):
    id_sets = [
        {song["id"] for song in (await pull_records(client, email))["song"]}
        for email in DISPLAY_NAME_BY_EMAIL
    ]

    assert len(set.intersection(*id_sets)) == 5


async def test_seeding_again_changes_nothing(client, session):
    expected_records = await pull_records(client, "leader@example.com")

    await seed_demo_accounts(session)

    assert await pull_records(client, "leader@example.com") == expected_records
