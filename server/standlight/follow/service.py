"""The rules of Follow Me. Roles are never cached, because they change mid-session."""

import time
from dataclasses import dataclass
from uuid import UUID

from standlight.database import SessionFactory
from standlight.follow.models import StoredSession
from standlight.follow.schemas import (
    FollowSession,
    SessionEndMessage,
    SessionFollowersMessage,
    SessionMessage,
    SessionRefusedMessage,
    SessionSnapshotMessage,
    SessionUpdateMessage,
)
from standlight.follow.store import FollowStore
from standlight.libraries.access import get_member_roles, resolve_access
from standlight.libraries.models import BandRole
from standlight.realtime.connection import Connection
from standlight.realtime.publisher import MessagePublisher

MAX_EARLIER_SESSIONS = 10

RoleByUserId = dict[UUID, BandRole]


@dataclass
class FollowService:
    """Handles the Follow Me messages of one connection, in their order."""

    connection: Connection
    session_factory: SessionFactory
    store: FollowStore
    publisher: MessagePublisher
    followed_band_id: UUID | None = None

    async def update_session(self, update: SessionUpdateMessage) -> None:
        roles = await self._get_roles(update.band_id)
        if not self._authorize_write(update, roles):
            return
        now = time.time()
        previous = await self.store.find_session(update.band_id)
        if previous and previous.has_ended(update.session_id, now):
            self.connection.send_message(_build_end_message(update))
            return

        earlier_ids = previous.earlier_session_ids if previous else []
        is_new = previous is None or previous.update.session_id != update.session_id
        if previous and is_new:
            earlier_ids = [previous.update.session_id, *earlier_ids][:MAX_EARLIER_SESSIONS]
            # Stops the leader's other device.
            end_message = _build_end_message(previous.update)
            await self.publisher.publish_message([self.connection.user.id], end_message)
        await self.store.save_session(
            StoredSession(
                update=update,
                leader_id=self.connection.user.id,
                updated_at=now,
                earlier_session_ids=earlier_ids,
            )
        )
        await self.publisher.publish_message(roles.keys(), update)
        if is_new:
            await self._announce_followers(update.band_id, roles)

    async def end_session(self, message: SessionEndMessage) -> None:
        roles = await self._get_roles(message.band_id)
        if not self._authorize_write(message, roles):
            return
        stored = await self.store.find_session(message.band_id)
        if stored and stored.update.session_id == message.session_id:
            await self._mark_ended(stored)
        await self.publisher.publish_message(roles.keys(), message)

    async def set_followed_band(self, band_id: UUID | None) -> None:
        """A renewal reads no roles: they are applied whenever the followers are listed."""
        is_renewal = band_id == self.followed_band_id
        if not is_renewal:
            await self._stop_following()
        if band_id is None:
            return
        roles = None if is_renewal else await self._get_roles(band_id)
        if roles is not None and self.connection.user.id not in roles:
            return
        self.followed_band_id = band_id
        if await self.store.add_follower(band_id, self.connection):
            await self._announce_followers(band_id, roles or await self._get_roles(band_id))

    async def send_snapshot(self) -> None:
        async with self.session_factory() as session:
            access = await resolve_access(session, self.connection.user)
        sessions = [await self._find_session(band_id) for band_id in access.band_ids]
        self.connection.send_message(SessionSnapshotMessage(sessions=list(filter(None, sessions))))

    async def _stop_following(self) -> None:
        band_id, self.followed_band_id = self.followed_band_id, None
        if band_id:
            await self.store.remove_follower(band_id, self.connection)
            await self._announce_followers(band_id, await self._get_roles(band_id))

    async def _find_session(self, band_id: UUID) -> FollowSession | None:
        stored = await self.store.find_session(band_id)
        if stored is None:
            return None
        roles = await self._get_roles(band_id)
        if not stored.is_ended and roles.get(stored.leader_id) != "leader":
            await self._mark_ended(stored)
        return FollowSession(
            state=stored.get_state(time.time()),
            update=stored.update,
            follower_ids=await self._list_follower_ids(band_id, roles),
        )

    def _authorize_write(self, message: SessionMessage, roles: RoleByUserId) -> bool:
        """Send the refusal unless the user leads the band."""
        is_leader = roles.get(self.connection.user.id) == "leader"
        if not is_leader:
            refusal = SessionRefusedMessage(band_id=message.band_id, session_id=message.session_id)
            self.connection.send_message(refusal)
        return is_leader

    async def _mark_ended(self, stored: StoredSession) -> None:
        stored.is_ended = True
        await self.store.save_session(stored)

    async def _announce_followers(self, band_id: UUID, roles: RoleByUserId) -> None:
        leader_ids = [user_id for user_id, role in roles.items() if role == "leader"]
        follower_ids = await self._list_follower_ids(band_id, roles)
        message = SessionFollowersMessage(band_id=band_id, follower_ids=follower_ids)
        await self.publisher.publish_message(leader_ids, message)

    async def _list_follower_ids(self, band_id: UUID, roles: RoleByUserId) -> list[UUID]:
        return sorted(await self.store.list_follower_ids(band_id) & roles.keys())

    async def _get_roles(self, band_id: UUID) -> RoleByUserId:
        async with self.session_factory() as session:
            return await get_member_roles(session, band_id)


def _build_end_message(update: SessionUpdateMessage) -> SessionEndMessage:
    return SessionEndMessage(
        type="session.end", band_id=update.band_id, session_id=update.session_id
    )
