from uuid import UUID

from fastapi import APIRouter

from standlight.auth.dependencies import CurrentUser
from standlight.database import DatabaseSession
from standlight.dependencies import AppSettings
from standlight.errors import UnauthorizedError, declare_errors
from standlight.share import service
from standlight.share.errors import ShareLinkNotFoundError
from standlight.share.schemas import (
    SharedContent,
    SharedContentRequest,
    ShareLinkSummary,
    ShareTarget,
)
from standlight.sync.errors import EntityNotFoundError

router = APIRouter(tags=["share"])


@router.get("/share-links", responses=declare_errors(UnauthorizedError))
async def list_share_links(
    user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> list[ShareLinkSummary]:
    return await service.list_links(session, settings, user)


@router.post("/share-links", responses=declare_errors(UnauthorizedError, EntityNotFoundError))
async def create_share_link(
    body: ShareTarget, user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> ShareLinkSummary:
    """Return the caller's active link to the target, which is created if there is none."""
    return await service.create_link(session, settings, user, body)


@router.delete(
    "/share-links/{link_id}",
    status_code=204,
    responses=declare_errors(UnauthorizedError, ShareLinkNotFoundError),
)
async def revoke_share_link(link_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.revoke_link(session, user, link_id)


@router.post("/shared-content", responses=declare_errors(ShareLinkNotFoundError))
async def read_shared_content(
    body: SharedContentRequest, session: DatabaseSession
) -> SharedContent:
    """Needs no account. The token is in the body so that it reaches no log or cache."""
    return await service.get_shared_content(session, body.token)
