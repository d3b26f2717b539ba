"""The rules of signing in, refreshing and signing out."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, delete, func, or_, select

from standlight.auth.challenges import consume_code, consume_link_token
from standlight.auth.errors import InvalidCredentialsError
from standlight.auth.models import DeviceSession, User
from standlight.auth.passwords import hash_password, verify_password
from standlight.auth.schemas import Account, Session
from standlight.auth.tokens import (
    AccessClaims,
    decode_access_token,
    derive_next_refresh_token,
    encode_access_token,
    generate_token,
    hash_token,
)
from standlight.auth.users import find_or_create_user, find_user
from standlight.database import DatabaseSession
from standlight.dependencies import AppSettings
from standlight.errors import UnauthorizedError

REFRESH_TOKEN_LIFETIME = timedelta(days=365)


class AuthService:
    def __init__(self, session: DatabaseSession, settings: AppSettings) -> None:
        self._session = session
        self._secret_key = settings.secret_key

    async def sign_in_with_link(self, token: str) -> Session:
        email = await consume_link_token(self._session, self._secret_key, token)
        return await self.start_session(await find_or_create_user(self._session, email))

    async def sign_in_with_code(self, email: str, code: str) -> Session:
        await consume_code(self._session, self._secret_key, email, code, "sign_in")
        return await self.start_session(await find_or_create_user(self._session, email))

    async def sign_in_with_password(self, email: str, password: str) -> Session:
        user = await find_user(self._session, email)
        is_valid = await verify_password(password, user.password_hash if user else None)
        if user is None or not is_valid or not await self._lock_password(user):
            raise InvalidCredentialsError("email or password is wrong")
        return await self.start_session(user)

    async def reset_password(self, email: str, code: str, password: str) -> Session:
        """Set the password and end all earlier sessions, which someone else may hold."""
        await consume_code(self._session, self._secret_key, email, code, "set_password")
        user = await find_or_create_user(self._session, email)
        user.password_hash = await hash_password(password)
        await self._session.execute(delete(DeviceSession).where(DeviceSession.user_id == user.id))
        return await self.start_session(user)

    async def start_session(self, user: User) -> Session:
        refresh_token = generate_token()
        device_session = DeviceSession(user_id=user.id)
        self._session.add(device_session)
        return await self._issue_tokens(user, device_session, refresh_token)

    async def refresh_session(self, refresh_token: str) -> Session:
        device_session = await self._session.scalar(
            select(DeviceSession)
            .where(self._match_refresh_token(refresh_token), DeviceSession.expires_at > func.now())
            .with_for_update()
        )
        if device_session is None:
            raise UnauthorizedError("refreshToken is unknown, replaced or expired")

        user = await self._session.get_one(User, device_session.user_id)
        device_session.previous_token_hash = hash_token(refresh_token, self._secret_key)
        next_token = derive_next_refresh_token(refresh_token, self._secret_key)
        return await self._issue_tokens(user, device_session, next_token)

    async def end_session(self, refresh_token: str) -> None:
        await self._session.execute(
            delete(DeviceSession).where(self._match_refresh_token(refresh_token))
        )
        await self._session.commit()

    async def authenticate_user(self, access_token: str) -> User:
        """Return the user of `access_token`, provided that its session has not ended."""
        claims = decode_access_token(access_token, self._secret_key)
        user = await self._session.scalar(
            select(User).join(DeviceSession).where(DeviceSession.id == claims.device_session_id)
        )
        if user is None:
            raise UnauthorizedError("the session of the access token has ended")
        return user

    async def _lock_password(self, user: User) -> bool:
        """Block a reset until the commit. Return False if one came after `user` was read."""
        query = select(User.id).filter_by(id=user.id, password_hash=user.password_hash)
        return await self._session.scalar(query.with_for_update(read=True)) is not None

    def _match_refresh_token(self, refresh_token: str) -> ColumnElement[bool]:
        token_hash = hash_token(refresh_token, self._secret_key)
        return or_(
            DeviceSession.token_hash == token_hash, DeviceSession.previous_token_hash == token_hash
        )

    async def _issue_tokens(
        self, user: User, device_session: DeviceSession, refresh_token: str
    ) -> Session:
        device_session.token_hash = hash_token(refresh_token, self._secret_key)
        device_session.expires_at = datetime.now(UTC) + REFRESH_TOKEN_LIFETIME
        await self._session.commit()
        claims = AccessClaims(user.id, device_session.id)
        return Session(
            access_token=encode_access_token(claims, self._secret_key),
            refresh_token=refresh_token,
            account=Account.model_validate(user),
        )
