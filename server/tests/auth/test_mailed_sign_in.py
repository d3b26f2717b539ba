import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from standlight.auth.models import Challenge
from tests.auth.conftest import EMAIL


def verify_link(client, mail):
    return client.post("/auth/link/verify", json={"token": mail.token})


def verify_code(client, mail):
    return client.post("/auth/code/verify", json={"email": EMAIL, "code": mail.code})


each_method = pytest.mark.parametrize("verify_mail", [verify_link, verify_code])


@each_method
async def test_first_sign_in_creates_the_account(client, request_mail, verify_mail):
    response = await verify_mail(client, await request_mail())

    assert response.json()["account"]["email"] == EMAIL


@each_method
async def test_mail_signs_in_once_under_concurrent_use(client, request_mail, verify_mail):
    mail = await request_mail()

    responses = await asyncio.gather(verify_mail(client, mail), verify_mail(client, mail))

    assert sorted(response.status_code for response in responses) == [200, 401]


@each_method
async def test_mail_expires_after_15_minutes(client, session, request_mail, verify_mail):
    mail = await request_mail()
    await session.execute(
        update(Challenge).values(expires_at=Challenge.expires_at - timedelta(minutes=15))
    )
    await session.commit()

    response = await verify_mail(client, mail)

    assert response.json()["code"] == "invalid_challenge"


async def test_letter_case_of_the_address_is_ignored(client, request_mail, tokens):
    mail = await request_mail(email="Musician@Example.COM")

    response = await verify_link(client, mail)

    assert response.json()["account"] == tokens["account"]


async def test_opening_the_link_does_not_consume_it(client, request_mail):
    mail = await request_mail()
    await client.get(mail.link)

    assert (await verify_link(client, mail)).status_code == 200


async def test_earlier_mail_works_after_a_second_request(client, request_mail):
    first_mail = await request_mail()
    await request_mail()

    assert (await verify_code(client, first_mail)).status_code == 200


async def test_code_of_another_address_is_refused(client, request_mail):
    mail = await request_mail(email="other@example.com")

    assert (await verify_code(client, mail)).status_code == 401


async def test_five_wrong_attempts_disable_the_code(client, request_mail):
    mail = await request_mail()
    wrong_code = f"{(int(mail.code) + 1) % 1_000_000:06d}"
    for _ in range(5):
        await client.post("/auth/code/verify", json={"email": EMAIL, "code": wrong_code})

    assert (await verify_code(client, mail)).status_code == 401


async def test_secrets_are_stored_hashed(session, request_mail):
    mail = await request_mail()

    row = (await session.execute(select(Challenge.__table__))).one()

    assert {mail.token, mail.code}.isdisjoint(row)


async def test_mail_is_delivered_after_a_temporary_smtp_failure(inbox, request_mail):
    inbox.remaining_refusal_count = 1

    mail = await request_mail()

    assert mail.recipient == EMAIL


async def test_sixth_mail_request_is_rate_limited(client):
    for _ in range(5):
        await client.post("/auth/link", json={"email": EMAIL})

    response = await client.post("/auth/link", json={"email": EMAIL})

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 900


@pytest.mark.parametrize(
    "json_value", ['"no-domain"', r'"a\u0000@example.com"', r'"\ud800@example.com"', "7"]
)
async def test_malformed_address_is_refused(client, json_value):
    response = await client.post(
        "/auth/link",
        content=f'{{"email": {json_value}}}',
        headers={"Content-Type": "application/json"},
    )

    assert response.json()["code"] == "invalid_request"
