import json
from base64 import urlsafe_b64encode

import pytest

from standlight.sync.schemas import MAX_BATCH_BYTES
from tests.support.sync import (
    build_change,
    build_creation,
    create_entity_of_each_type,
    list_records,
    pull_page,
)

JSON_HEADERS = {"Content-Type": "application/json"}

TEXT_FIELDS = [
    ("folder", "name"),
    ("song", "title"),
    ("song", "artist"),
    ("song", "body"),
    ("song", "originalKey"),
    ("song", "timeSig"),
    ("song", "notation"),
    ("song", "folderId"),
    ("attachment", "fileName"),
    ("setlist", "name"),
    ("setlist", "date"),
    ("setlistEntry", "note"),
]
UNSTORABLE_TEXTS = ["a\x00b", "a\ud800b"]

INVALID_FIELDS = [
    *((type_name, {name: text}) for type_name, name in TEXT_FIELDS for text in UNSTORABLE_TEXTS),
    *(("song", {"tags": [text]}) for text in UNSTORABLE_TEXTS),
    *(("song", {text: 1}) for text in UNSTORABLE_TEXTS),
    ("song", {"title": ""}),
    ("song", {"title": None}),
    ("song", {"body": "é" * 102_401}),
    ("song", {"tempo": 301}),
    ("song", {"tempo": 90.5}),
    ("song", {"folderId": {"id": 1}}),
    ("song", {"deletedAt": 2**63}),
    ("song", {"deleted_at": 1}),
    ("song", {"createdBy": None}),
    ("song", {"libraryId": None}),
    ("attachment", {"remotePath": "other/file"}),
    ("setlist", {"date": "2027-02-30"}),
    ("setlistEntry", {"position": 2**31}),
    ("songPreference", {"capo": 12}),
    ("userSettings", {"fontScale": float("nan")}),
]


async def post_changes(user, changes):
    # Unlike httpx's encoder, json.dumps escapes a lone surrogate and accepts NaN.
    content = json.dumps({"changes": changes})
    return await user.client.post("/sync", content=content, headers=JSON_HEADERS)


async def test_each_invalid_field_is_refused_and_changes_nothing(user):
    ids = await create_entity_of_each_type(user)
    cursor = (await pull_page(user))["cursor"]
    changes = [build_change(user, name, ids[name], fields) for name, fields in INVALID_FIELDS]

    results = (await post_changes(user, changes)).json()["results"]

    cases = zip(INVALID_FIELDS, results, strict=True)
    assert [case for case, result in cases if result["status"] != 422] == []
    assert list_records(await pull_page(user, cursor)) == []


@pytest.mark.parametrize(
    "overrides",
    [
        {"entityType": "annotation"},
        {"entityId": "a\ud800"},
        {"libraryId": None},
        {"updatedAt": 10**30},
        {"fields": []},
    ],
    ids=lambda overrides: next(iter(overrides)),
)
async def test_a_malformed_change_does_not_block_its_batch(user, overrides):
    changes = [build_creation(user, "song") | overrides, build_creation(user, "song")]

    response = await post_changes(user, changes)

    assert [result["status"] for result in response.json()["results"]] == [422, 200]


@pytest.mark.parametrize(
    "content", [b"", b"{", b"\xff\xfe\x00", b"[]", b'{"changes": [1]}', b"[" * 100_000], ids=len
)
async def test_a_body_that_is_not_a_batch_is_refused(user, content):
    response = await user.client.post("/sync", content=content, headers=JSON_HEADERS)

    assert response.is_client_error


async def test_a_batch_of_501_changes_is_refused_with_the_limit(user):
    response = await post_changes(user, [build_creation(user, "song") for _ in range(501)])

    assert response.status_code == 422
    assert "at most 500" in response.json()["message"]


async def test_an_oversized_batch_is_refused_with_the_limit(user):
    changes = [build_creation(user, "song", {"body": "x" * 200_000}) for _ in range(55)]

    response = await post_changes(user, changes)

    assert response.status_code == 413
    assert str(MAX_BATCH_BYTES) in response.json()["message"]


async def test_other_routes_refuse_an_oversized_body_without_content_length(client):
    async def stream_body():
        for _ in range(100):
            yield b" " * 1024

    response = await client.post("/auth/link", content=stream_body(), headers=JSON_HEADERS)

    assert response.json() == {"code": "body_too_large", "message": "the body exceeds 65536 bytes"}


@pytest.mark.parametrize(
    "cursor",
    ["1700000000", "\x00", "é", urlsafe_b64encode(b'{"a": 1}').decode(), "W10="],
    ids=ascii,
)
async def test_a_bad_cursor_is_refused(user, cursor):
    response = await user.client.get("/sync", params={"since": cursor})

    assert (response.status_code, response.json()["code"]) == (400, "invalid_cursor")
