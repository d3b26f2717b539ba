"""No route lets one user read or write another's data. A new route fails until it is listed."""

import pytest
from fastapi.routing import iter_route_contexts

from standlight.main import create_api
from tests.support.sync import (
    build_change,
    create_entity_of_each_type,
    pull_page,
    update_entity,
)

PRIVATE_TEXT = "private verse"

# These need no access token.
PUBLIC_ROUTES = {
    "POST /auth/link",
    "POST /auth/link/verify",
    "POST /auth/code/verify",
    "POST /auth/password",
    "POST /auth/password/code",
    "POST /auth/password/reset",
    "POST /auth/refresh",
    "POST /auth/sign-out",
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
    changes = [build_change(stranger, name, ids[name], {"deletedAt": 1}) for name in ids]
    return await stranger.client.post("/sync", json={"changes": changes})


async def read_revisions(stranger, ids):
    return await stranger.client.get(f"/songs/{ids['song']}/revisions")


# By route: a stranger's request for the entities `ids` of another user, and its expected status.
STRANGER_REQUESTS = {
    "GET /sync": (pull_library, 200),
    "POST /sync": (delete_each_entity, 200),
    "GET /songs/{song_id}/revisions": (read_revisions, 404),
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
async def test_a_stranger_reads_and_changes_nothing(create_user, route):
    owner, stranger = await create_user("owner"), await create_user("stranger")
    ids = await create_entity_of_each_type(owner)
    for body in (f"First {PRIVATE_TEXT}", f"Second {PRIVATE_TEXT}"):
        await update_entity(owner, "song", ids["song"], {"body": body})
    cursor = (await pull_page(owner))["cursor"]
    send_request, expected_status = STRANGER_REQUESTS[route]

    response = await send_request(stranger, ids)

    assert response.status_code == expected_status
    assert not any(text in response.text for text in (PRIVATE_TEXT, owner.library_id, owner.email))
    assert (await pull_page(owner))["cursor"] == cursor
