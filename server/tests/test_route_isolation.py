"""No route lets one user read or write another's data. A new route fails until it is listed."""

import pytest
from fastapi.routing import iter_route_contexts

from standlight.main import create_api
from standlight.sync.entity_types import ENTITY_TYPE_BY_NAME
from tests.support.sync import (
    build_change,
    create_band_library,
    create_entity_of_each_type,
    pull_page,
    update_entity,
)

PRIVATE_TEXT = "private verse"

# These need no access token.
PUBLIC_ROUTES = {
    "GET /health",
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "POST /auth/link",
    "POST /auth/link/verify",
    "POST /auth/code/verify",
    "POST /auth/password",
    "POST /auth/password/code",
    "POST /auth/password/reset",
    "POST /auth/refresh",
    "POST /auth/sign-out",
    "POST /shared-content",
}

# These need an access token, and neither read nor write stored data.
STATELESS_ROUTES = {
    "POST /ocr",
}

# Covered by tests/realtime/test_socket.py.
SOCKET_ROUTES = {"WEBSOCKET /socket"}


async def pull_library(stranger, _ids):
    return await stranger.client.get("/sync")


async def delete_each_entity(stranger, ids):
    changes = [
        build_change(stranger, name, ids[name], {"deletedAt": 1}) for name in ENTITY_TYPE_BY_NAME
    ]
    return await stranger.client.post("/sync", json={"changes": changes})


async def read_revisions(stranger, ids):
    return await stranger.client.get(f"/songs/{ids['song']}/revisions")


async def upload_attachment(stranger, ids):
    return await stranger.client.put(f"/files/{ids['attachment']}", content=b"%PDF-1.7\r\n")


async def download_attachment(stranger, ids):
    return await stranger.client.get(f"/files/{ids['attachment']}")


def build_band_case(route):
    """Return the case of a band route. Each route ignores the body fields of the others."""

    async def send_request(stranger, ids):
        values = {
            "band_id": ids["band"],
            "user_id": ids["userSettings"],
            "song_id": ids["song"],
            "setlist_id": ids["setlist"],
        }
        method, path = route.format(**values).split()
        body = values | {"song_ids": [ids["song"]], "name": "Mine", "code": "AAAAAAAA"}
        return await stranger.client.request(method, path, json=body)

    return send_request, 404


async def create_band(stranger, _ids):
    return await stranger.client.post("/bands", json={"name": "Mine"})


async def rename_account(stranger, _ids):
    return await stranger.client.patch("/account", json={"displayName": "Renamed"})


async def delete_account(stranger, _ids):
    return await stranger.client.delete("/account")


async def list_share_links(stranger, _ids):
    return await stranger.client.get("/share-links")


async def create_share_link(stranger, ids):
    target = {"targetType": "song", "targetId": ids["song"]}
    return await stranger.client.post("/share-links", json=target)


async def revoke_share_link(stranger, ids):
    return await stranger.client.delete(f"/share-links/{ids['shareLink']}")


BAND_ROUTES = [
    "PATCH /bands/{band_id}",
    "DELETE /bands/{band_id}",
    "POST /bands/{band_id}/invite-code",
    "PUT /bands/{band_id}/leader",
    "DELETE /bands/{band_id}/members/{user_id}",
    "POST /bands/{band_id}/songs",
    "DELETE /bands/{band_id}/songs/{song_id}",
    "POST /bands/{band_id}/setlists",
    "DELETE /bands/{band_id}/setlists/{setlist_id}",
    "POST /invites/preview",
    "POST /invites/accept",
]

# By route: a stranger's request for the entities `ids` of another user, and its expected status.
STRANGER_REQUESTS = {
    "GET /sync": (pull_library, 200),
    "POST /sync": (delete_each_entity, 200),
    "GET /songs/{song_id}/revisions": (read_revisions, 404),
    "GET /share-links": (list_share_links, 200),
    "POST /share-links": (create_share_link, 404),
    "DELETE /share-links/{link_id}": (revoke_share_link, 404),
    "PATCH /account": (rename_account, 200),
    "DELETE /account": (delete_account, 204),
    "POST /bands": (create_band, 201),
    **{route: build_band_case(route) for route in BAND_ROUTES},
    "PUT /files/{attachment_id}": (upload_attachment, 404),
    "GET /files/{attachment_id}": (download_attachment, 404),
}


def test_each_route_is_covered():
    routes = {
        f"{method} {route.path}"
        for route in iter_route_contexts(create_api().routes)
        for method in route.methods or ["WEBSOCKET"]
    }

    assert routes == {*PUBLIC_ROUTES, *STATELESS_ROUTES, *SOCKET_ROUTES, *STRANGER_REQUESTS}


@pytest.mark.parametrize("route", sorted({*STATELESS_ROUTES, *STRANGER_REQUESTS}))
async def test_a_request_without_a_token_is_refused(client, route):
    method, path = route.split()

    assert (await client.request(method, path)).status_code == 401


@pytest.mark.parametrize("route", STRANGER_REQUESTS)
async def test_a_stranger_reads_and_changes_nothing(session, create_user, route):
    owner, stranger = await create_user("owner"), await create_user("stranger")
    ids = await create_entity_of_each_type(owner)
    ids["band"] = await create_band_library(session, owner)
    share_link = (await create_share_link(owner, ids)).json()
    ids["shareLink"] = share_link["id"]
    for body in (f"First {PRIVATE_TEXT}", f"Second {PRIVATE_TEXT}"):
        await update_entity(owner, "song", ids["song"], {"body": body})
    expected_page = await pull_page(owner)
    send_request, expected_status = STRANGER_REQUESTS[route]

    response = await send_request(stranger, ids)

    assert response.status_code == expected_status
    assert share_link["url"] not in response.text
    assert not any(text in response.text for text in (PRIVATE_TEXT, owner.library_id, owner.email))
    page = await pull_page(owner)
    assert (page["cursor"], page["bands"]) == (expected_page["cursor"], expected_page["bands"])
