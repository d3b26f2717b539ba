"""Creation, hashing and verification of tokens."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr

from standlight.errors import UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
JWT_ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    device_session_id: UUID


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def hash_token(token: str, secret_key: SecretStr) -> str:
    """Return a keyed hash; without the key, a database copy cannot be searched for a code."""
    return _sign_message(f"hash:{token}", secret_key)


def derive_next_refresh_token(refresh_token: str, secret_key: SecretStr) -> str:
    """Return the successor of `refresh_token`. A repeated refresh gets the same successor."""
    return _sign_message(f"next:{refresh_token}", secret_key)


def encode_access_token(claims: AccessClaims, secret_key: SecretStr) -> str:
    payload = {
        "sub": str(claims.user_id),
        "sid": str(claims.device_session_id),
        "exp": datetime.now(UTC) + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(payload, _load_jwt_key(secret_key), JWT_ALGORITHM)


def decode_access_token(access_token: str, secret_key: SecretStr) -> AccessClaims:
    try:
        payload = jwt.decode(
            access_token,
            _load_jwt_key(secret_key),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["exp", "sub", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"access token is invalid: {error}") from error
    return AccessClaims(UUID(payload["sub"]), UUID(payload["sid"]))


def _load_jwt_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), JWT_ALGORITHM)


def _sign_message(message: str, secret_key: SecretStr) -> str:
    return hmac.new(secret_key.get_secret_value().encode(), message.encode(), "sha256").hexdigest()
