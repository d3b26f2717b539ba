"""Builds changes, and pushes and pulls them as a signed-in user."""

import time
from uuid import UUID, uuid4

from standlight.auth.models import User
from standlight.bands.service import insert_band

DAY_MS = 86_400_000

REQUIRED_FIELDS = {
    "folder": {"name": "Hymns"},
    "song": {"title": "River Road", "body": "[G]Row", "createdAt": 1},
    "attachment": {"kind": "pdf", "fileName": "lead.pdf", "sizeBytes": 10, "createdAt": 1},
    "setlist": {"name": "Open mic"},
    "setlistEntry": {"position": 0},
}


def get_time_ms():
    return time.time_ns() // 1_000_000


def build_change(user, entity_type, entity_id, fields, **overrides):
    return {
        "changeId": str(uuid4()),
        "entityType": entity_type,
        "entityId": entity_id,
        "libraryId": user.library_id,
        "updatedAt": get_time_ms(),
        "fields": fields,
    } | overrides


def build_creation(user, entity_type, fields=None, **overrides):
    all_fields = REQUIRED_FIELDS.get(entity_type, {}) | (fields or {})
    return build_change(user, entity_type, str(uuid4()), all_fields, **overrides)


async def push_changes(user, *changes):
    response = await user.client.post("/sync", json={"changes": changes})
    assert response.status_code == 200, response.text
    return response.json()


async def push_change(user, change):
    """Return the change's result code."""
    return (await push_changes(user, change))["results"][0]["code"]


async def create_entity(user, entity_type, fields=None, **overrides):
    """Return the id of a new entity."""
    change = build_creation(user, entity_type, fields, **overrides)
    assert await push_change(user, change) == "applied"
    return change["entityId"]


async def update_entity(user, entity_type, entity_id, fields, **overrides):
    return await push_change(user, build_change(user, entity_type, entity_id, fields, **overrides))


async def create_entity_of_each_type(user, **overrides):
    """Return the ids, by entity type, of entities that refer to each other."""
    ids = {}

    async def add_entity(entity_type, fields, **identity):
        ids[entity_type] = await create_entity(user, entity_type, fields, **identity, **overrides)

    await add_entity("folder", {})
    await add_entity("song", {"folderId": ids["folder"]})
    await add_entity("attachment", {"songId": ids["song"]})
    await add_entity("setlist", {})
    await add_entity("setlistEntry", {"setlistId": ids["setlist"], "songId": ids["song"]})
    await add_entity("songPreference", {"capo": 2}, entityId=ids["song"])
    await add_entity("entryPreference", {"capo": 3}, entityId=ids["setlistEntry"])
    await add_entity("userSettings", {"theme": "dark"}, entityId=user.id)
    return ids


async def pull_page(user, cursor=None):
    response = await user.client.get("/sync", params={"since": cursor} if cursor else {})
    assert response.status_code == 200, response.text
    return response.json()


async def find_record(user, entity_type, entity_id):
    records = (await pull_page(user))["records"][entity_type]
    return next((record for record in records if record["id"] == entity_id), None)


def list_records(response):
    return [record for records in response["records"].values() for record in records]


async def list_revisions(user, song_id):
    return (await user.client.get(f"/songs/{song_id}/revisions")).raise_for_status().json()


async def create_band_library(session, leader, *members):
    users = [await session.get_one(User, UUID(user.id)) for user in (leader, *members)]
    band = await insert_band(session, "Tuesday Trio", users[0], users[1:])
    await session.commit()
    return str(band.id)
