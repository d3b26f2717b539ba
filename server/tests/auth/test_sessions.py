from datetime import timedelta

import pytest
from sqlalchemy import func, update

from standlight.auth.models import DeviceSession
from standlight.auth.service import AuthService
from standlight.errors import UnauthorizedError
from tests.auth.conftest import EMAIL


def refresh_session(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def sign_out(client, tokens):
    return client.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})


@pytest.fixture
def auth(session, settings):
    return AuthService(session, settings)


async def test_access_token_identifies_the_user(auth, tokens):
    user = await auth.authenticate_user(tokens["accessToken"])

    assert user.email == EMAIL


async def test_expired_access_token_is_refused(auth, tokens, monkeypatch):
    monkeypatch.setattr("standlight.auth.tokens.ACCESS_TOKEN_LIFETIME", timedelta(seconds=-1))
    expired_session = await auth.refresh_session(tokens["refreshToken"])

    with pytest.raises(UnauthorizedError, match="expired"):
        await auth.authenticate_user(expired_session.access_token)


async def test_refresh_rotates_the_token(client, tokens):
    response = await refresh_session(client, tokens)

    assert response.json()["refreshToken"] != tokens["refreshToken"]


async def test_refresh_repeated_after_a_lost_response_returns_the_same_token(client, tokens):
    lost_response = await refresh_session(client, tokens)

    repeated_response = await refresh_session(client, tokens)

    assert repeated_response.json()["refreshToken"] == lost_response.json()["refreshToken"]


async def test_token_is_refused_once_its_successor_was_used(client, tokens):
    next_tokens = (await refresh_session(client, tokens)).json()
    await refresh_session(client, next_tokens)

    assert (await refresh_session(client, tokens)).status_code == 401


async def test_expired_refresh_token_is_refused(client, session, tokens):
    await session.execute(update(DeviceSession).values(expires_at=func.now()))
    await session.commit()

    assert (await refresh_session(client, tokens)).status_code == 401


async def test_sign_out_revokes_the_refresh_token(client, tokens):
    await sign_out(client, tokens)

    assert (await refresh_session(client, tokens)).status_code == 401


async def test_sign_out_revokes_the_access_token(auth, client, tokens):
    await sign_out(client, tokens)

    with pytest.raises(UnauthorizedError, match="has ended"):
        await auth.authenticate_user(tokens["accessToken"])
