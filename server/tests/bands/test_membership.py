import asyncio
import re

import pytest

from tests.support.bands import find_band


async def get_invite_code(band):
    return (await find_band(band.leader, band.id))["inviteCode"]


async def accept_invite(user, code):
    return await user.client.post("/invites/accept", json={"code": code})


async def list_roles(user, band_id):
    members = (await find_band(user, band_id))["members"]
    return [(member["displayName"], member["role"]) for member in members]


async def test_the_creator_leads_a_new_band(create_user):
    user = await create_user()

    record = (await user.client.post("/bands", json={"name": " Tuesday Trio "})).json()

    assert (record["name"], record["role"], record["leaderId"]) == (
        "Tuesday Trio",
        "leader",
        user.id,
    )
    assert re.fullmatch("[A-Z2-9]{8}", record["inviteCode"])
    assert await find_band(user, record["id"]) == record


@pytest.mark.parametrize("name", ["  ", "x" * 101, "a\x00b"])
async def test_an_invalid_name_is_refused(create_user, name):
    user = await create_user()

    assert (await user.client.post("/bands", json={"name": name})).status_code == 422


async def test_a_pull_lists_the_members_in_join_order(band):
    expected_roles = [("leader", "leader"), ("singer", "member"), ("guitarist", "member")]

    assert await list_roles(band.guitarist, band.id) == expected_roles


async def test_a_member_does_not_receive_the_invite_code(band):
    assert (await find_band(band.singer, band.id))["inviteCode"] is None


async def test_a_new_name_reaches_the_members(band):
    await band.leader.client.patch(band.path, json={"name": "Friday Four"})

    assert (await find_band(band.singer, band.id))["name"] == "Friday Four"


async def test_a_preview_describes_the_band_without_joining(band, create_user):
    drummer = await create_user("drummer")
    code = await get_invite_code(band)

    response = await drummer.client.post("/invites/preview", json={"code": code})

    assert response.json() == {
        "bandId": band.id,
        "bandName": "Tuesday Trio",
        "leaderName": "leader",
        "memberCount": 3,
        "isMember": False,
    }
    assert await find_band(drummer, band.id) is None


async def test_a_code_is_accepted_in_any_case_and_with_separators(band, create_user):
    code = (await get_invite_code(band)).lower()

    response = await accept_invite(await create_user("drummer"), f" {code[:4]} - {code[4:]}\n")

    assert (response.json()["id"], response.json()["role"]) == (band.id, "member")


async def test_concurrent_accepts_create_one_membership(band, create_user):
    drummer, code = await create_user("drummer"), await get_invite_code(band)

    responses = await asyncio.gather(*(accept_invite(drummer, code) for _ in range(3)))

    assert [len(response.json()["members"]) for response in responses] == [4, 4, 4]


async def test_accepting_their_own_invite_keeps_the_leader_role(band):
    response = await accept_invite(band.leader, await get_invite_code(band))

    assert response.json()["role"] == "leader"


async def test_a_replaced_code_is_refused(band, create_user):
    old_code = await get_invite_code(band)

    await band.leader.client.post(f"{band.path}/invite-code")

    response = await accept_invite(await create_user("drummer"), old_code)
    assert response.json()["code"] == "invite_not_found"


async def test_a_removed_member_cannot_rejoin_with_the_old_code(band):
    old_code = await get_invite_code(band)

    await band.leader.client.delete(f"{band.path}/members/{band.singer.id}")

    assert (await accept_invite(band.singer, old_code)).status_code == 404


async def test_code_attempts_are_rate_limited(create_user):
    user = await create_user()
    for _ in range(20):
        await user.client.post("/invites/preview", json={"code": "AAAAAAAA"})

    response = await accept_invite(user, "AAAAAAAA")

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0


async def test_handing_over_swaps_the_roles(band):
    await band.leader.client.put(f"{band.path}/leader", json={"userId": band.guitarist.id})

    expected_roles = [("leader", "member"), ("singer", "member"), ("guitarist", "leader")]
    assert await list_roles(band.singer, band.id) == expected_roles


async def test_only_one_of_two_concurrent_handovers_succeeds(band):
    responses = await asyncio.gather(
        *(
            band.leader.client.put(f"{band.path}/leader", json={"userId": user.id})
            for user in (band.singer, band.guitarist)
        )
    )

    assert sorted(response.status_code for response in responses) == [204, 403]


async def test_a_stranger_cannot_be_made_leader(band, create_user):
    stranger = await create_user("stranger")

    response = await band.leader.client.put(f"{band.path}/leader", json={"userId": stranger.id})

    assert response.json()["code"] == "member_not_found"


async def test_the_leader_cannot_leave(band):
    response = await band.leader.client.delete(f"{band.path}/members/{band.leader.id}")

    assert response.json()["code"] == "leader_cannot_leave"


@pytest.mark.parametrize(
    ("method", "path_suffix"),
    [
        ("PATCH", ""),
        ("DELETE", ""),
        ("POST", "/invite-code"),
        ("PUT", "/leader"),
        ("DELETE", "/members/{user_id}"),
    ],
)
async def test_a_member_cannot_administer_the_band(band, method, path_suffix):
    expected_record = await find_band(band.leader, band.id)
    path = band.path + path_suffix.format(user_id=band.guitarist.id)

    response = await band.singer.client.request(
        method, path, json={"name": "Mine", "userId": band.singer.id}
    )

    assert response.status_code == 403
    assert await find_band(band.leader, band.id) == expected_record
