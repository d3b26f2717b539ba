import asyncio

import pytest
from sqlalchemy import update

from standlight.auth.models import User
from tests.auth.conftest import EMAIL
from tests.support.locks import wait_until_lock_is_awaited

PASSWORD = "open g tuning"


@pytest.fixture
def set_password(client, request_mail):
    async def set_password_with_code(password, mail_path="/auth/password/code"):
        mail = await request_mail(mail_path)
        body = {"email": EMAIL, "code": mail.code, "password": password}
        return await client.post("/auth/password/reset", json=body)

    return set_password_with_code


def sign_in(client, password, email=EMAIL):
    return client.post("/auth/password", json={"email": email, "password": password})


async def test_password_set_with_a_mailed_code_signs_in(client, set_password):
    await set_password(PASSWORD)

    response = await sign_in(client, PASSWORD)

    assert response.json()["account"]["email"] == EMAIL


async def test_reset_invalidates_the_previous_password(client, set_password):
    await set_password(PASSWORD)
    await set_password("drop d tuning")

    assert (await sign_in(client, PASSWORD)).status_code == 401


async def test_reset_ends_other_sessions(client, tokens, set_password):
    await set_password(PASSWORD)

    response = await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})

    assert response.status_code == 401


async def test_previous_password_is_refused_during_a_reset(client, session, set_password):
    await set_password(PASSWORD)
    await session.execute(update(User).values(password_hash=None))
    request = asyncio.create_task(sign_in(client, PASSWORD))
    await wait_until_lock_is_awaited(session)

    await session.commit()

    assert (await request).status_code == 401


async def test_sign_in_code_cannot_set_a_password(set_password):
    response = await set_password(PASSWORD, mail_path="/auth/link")

    assert response.json()["code"] == "invalid_challenge"


async def test_password_under_eight_characters_is_refused(set_password):
    assert (await set_password("1234567")).status_code == 422


async def test_unknown_address_and_wrong_password_get_the_same_response(client, set_password):
    await set_password(PASSWORD)

    wrong_password_response = await sign_in(client, "wrong password")
    unknown_address_response = await sign_in(client, PASSWORD, email="nobody@example.com")

    assert wrong_password_response.json() == unknown_address_response.json()


async def test_eleventh_attempt_is_rate_limited(client):
    for _ in range(10):
        await sign_in(client, "wrong password")

    assert (await sign_in(client, "wrong password")).status_code == 429
