"""Single-use links and codes that prove control of an email address."""

import hmac
from dataclasses import dataclass
from datetime import timedelta

from pydantic import SecretStr
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from standlight.auth.errors import InvalidChallengeError
from standlight.auth.models import Challenge, ChallengePurpose
from standlight.auth.tokens import generate_code, generate_token, hash_token

CHALLENGE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPTS = 5


@dataclass(frozen=True)
class ChallengeSecrets:
    token: str
    code: str


async def create_challenge(
    session: AsyncSession, secret_key: SecretStr, email: str, purpose: ChallengePurpose
) -> ChallengeSecrets:
    secrets = ChallengeSecrets(generate_token(), generate_code())
    session.add(
        Challenge(
            email=email,
            purpose=purpose,
            token_hash=hash_token(secrets.token, secret_key),
            code_hash=hash_token(secrets.code, secret_key),
            expires_at=func.now() + timedelta(minutes=CHALLENGE_LIFETIME_MINUTES),
        )
    )
    await session.commit()
    return secrets


async def delete_challenge(session: AsyncSession, secret_key: SecretStr, token: str) -> None:
    token_hash = hash_token(token, secret_key)
    await session.execute(delete(Challenge).where(Challenge.token_hash == token_hash))
    await session.commit()


async def consume_link_token(session: AsyncSession, secret_key: SecretStr, token: str) -> str:
    """Delete the challenge of `token` and return its email address."""
    email = await session.scalar(
        delete(Challenge)
        .where(
            Challenge.token_hash == hash_token(token, secret_key),
            Challenge.purpose == "sign_in",
            Challenge.expires_at > func.now(),
        )
        .returning(Challenge.email)
    )
    if email is None:
        raise InvalidChallengeError("token is unknown, used or expired")
    return email


async def consume_code(
    session: AsyncSession, secret_key: SecretStr, email: str, code: str, purpose: ChallengePurpose
) -> None:
    """Delete the challenge of `code`. A wrong code counts against each challenge of `email`."""
    result = await session.scalars(
        select(Challenge)
        .where(
            Challenge.email == email,
            Challenge.purpose == purpose,
            Challenge.expires_at > func.now(),
            Challenge.failed_attempt_count < MAX_FAILED_ATTEMPTS,
        )
        .order_by(Challenge.id)
        .with_for_update()
    )
    challenges = result.all()
    code_hash = hash_token(code, secret_key)
    for challenge in challenges:
        if hmac.compare_digest(challenge.code_hash, code_hash):
            await session.delete(challenge)
            return

    for challenge in challenges:
        challenge.failed_attempt_count += 1
    await session.commit()
    raise InvalidChallengeError("code is wrong, used or expired")
