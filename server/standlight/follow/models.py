from uuid import UUID

from pydantic import BaseModel

from standlight.follow.schemas import SessionState, SessionUpdateMessage

# A leader in Play Mode repeats its update every 10 s.
IDLE_AFTER_SECONDS = 25
# Longer than the break between two sets.
EXPIRE_AFTER_SECONDS = 60 * 60


class StoredSession(BaseModel):
    """A band's latest session, as Redis holds it."""

    update: SessionUpdateMessage
    leader_id: UUID
    updated_at: float
    is_ended: bool = False
    # Keeps a device that was offline from reviving an earlier session.
    earlier_session_ids: list[UUID]

    def get_state(self, now: float) -> SessionState:
        age_seconds = now - self.updated_at
        if self.is_ended or age_seconds > EXPIRE_AFTER_SECONDS:
            return "ended"
        return "idle" if age_seconds > IDLE_AFTER_SECONDS else "live"

    def has_ended(self, session_id: UUID, now: float) -> bool:
        if session_id == self.update.session_id:
            return self.get_state(now) == "ended"
        return session_id in self.earlier_session_ids
