from uuid import UUID

from fastapi import APIRouter

from standlight.auth.dependencies import CurrentUser
from standlight.database import DatabaseSession
from standlight.errors import UnauthorizedError, declare_errors
from standlight.realtime.publisher import Publisher
from standlight.sync import pull, push, revisions
from standlight.sync.errors import ConcurrentInsertError, EntityNotFoundError, InvalidCursorError
from standlight.sync.schemas import (
    MAX_BATCH_BYTES,
    PullResponse,
    PushRequest,
    PushResponse,
    Revision,
)

router = APIRouter(tags=["sync"], responses=declare_errors(UnauthorizedError))


@router.get("/sync", responses=declare_errors(InvalidCursorError))
async def pull_changes(
    user: CurrentUser, session: DatabaseSession, since: str | None = None
) -> PullResponse:
    """Return one page of what changed in the caller's libraries after the cursor `since`."""
    return await pull.pull_changes(session, user, since)


@router.post(
    "/sync", responses=declare_errors(ConcurrentInsertError), max_body_size=MAX_BATCH_BYTES
)
async def push_changes(
    body: PushRequest, user: CurrentUser, session: DatabaseSession, publisher: Publisher
) -> PushResponse:
    """Apply the changes in order, and return a result for each."""
    return await push.push_changes(session, publisher, user, body.changes)


@router.get("/songs/{song_id}/revisions", responses=declare_errors(EntityNotFoundError))
async def list_revisions(
    song_id: UUID, user: CurrentUser, session: DatabaseSession
) -> list[Revision]:
    return await revisions.list_revisions(session, user, song_id)
