from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from standlight.auth.dependencies import CurrentUser
from standlight.bands.errors import (
    BandNotFoundError,
    ForbiddenError,
    InviteNotFoundError,
    LeaderCannotLeaveError,
    MemberNotFoundError,
)
from standlight.bands.schemas import (
    BandNameRequest,
    BandRecord,
    InvitePreview,
    InviteRequest,
    LeaderRequest,
    SetlistSelection,
    SongSelection,
)
from standlight.bands.service import BandService
from standlight.bands.sharing import SharingService
from standlight.errors import RateLimitError, UnauthorizedError, declare_errors
from standlight.rate_limit import RateLimit, RateLimiter
from standlight.sync.errors import EntityNotFoundError

router = APIRouter(tags=["bands"], responses=declare_errors(UnauthorizedError))

Bands = Annotated[BandService, Depends()]
Sharing = Annotated[SharingService, Depends()]

# The limit per address allows for a choir that joins on one network.
INVITE_LIMIT = RateLimit("invite", per_account="20/15minutes;100/day", per_address="1000/hour")
ROLE_ERRORS = (BandNotFoundError, ForbiddenError)
INVITE_RESPONSES = declare_errors(InviteNotFoundError, RateLimitError)
SHARING_RESPONSES = declare_errors(*ROLE_ERRORS, EntityNotFoundError)


@router.post("/bands", status_code=201)
async def create_band(body: BandNameRequest, bands: Bands) -> BandRecord:
    return await bands.create_band(body.name)


@router.patch("/bands/{band_id}", status_code=204, responses=declare_errors(*ROLE_ERRORS))
async def rename_band(band_id: UUID, body: BandNameRequest, bands: Bands) -> None:
    await bands.rename_band(band_id, body.name)


@router.delete("/bands/{band_id}", status_code=204, responses=declare_errors(*ROLE_ERRORS))
async def delete_band(band_id: UUID, bands: Bands) -> None:
    """Delete the band and its setlists. Each song goes to its creator, or else to the leader."""
    await bands.delete_band(band_id)


@router.post(
    "/bands/{band_id}/invite-code", status_code=204, responses=declare_errors(*ROLE_ERRORS)
)
async def replace_invite_code(band_id: UUID, bands: Bands) -> None:
    await bands.replace_invite_code(band_id)


@router.put(
    "/bands/{band_id}/leader",
    status_code=204,
    responses=declare_errors(*ROLE_ERRORS, MemberNotFoundError),
)
async def set_leader(band_id: UUID, body: LeaderRequest, bands: Bands) -> None:
    await bands.set_leader(band_id, body.user_id)


@router.delete(
    "/bands/{band_id}/members/{user_id}",
    status_code=204,
    responses=declare_errors(*ROLE_ERRORS, MemberNotFoundError, LeaderCannotLeaveError),
)
async def remove_member(band_id: UUID, user_id: UUID, bands: Bands) -> None:
    """Leave the band or, as its leader, remove a member, which also replaces the invite code."""
    await bands.remove_member(band_id, user_id)


@router.post("/invites/preview", responses=INVITE_RESPONSES)
async def preview_invite(
    body: InviteRequest, user: CurrentUser, bands: Bands, limiter: RateLimiter
) -> InvitePreview:
    await limiter.enforce_limit(INVITE_LIMIT, str(user.id))
    return await bands.preview_invite(body.code)


@router.post("/invites/accept", responses=INVITE_RESPONSES)
async def accept_invite(
    body: InviteRequest, user: CurrentUser, bands: Bands, limiter: RateLimiter
) -> BandRecord:
    await limiter.enforce_limit(INVITE_LIMIT, str(user.id))
    return await bands.accept_invite(body.code)


@router.post(
    "/bands/{band_id}/songs", responses=declare_errors(BandNotFoundError, EntityNotFoundError)
)
async def share_songs(band_id: UUID, body: SongSelection, sharing: Sharing) -> SongSelection:
    """Move personal songs to the band and copy another band's. Return their ids in the band."""
    return SongSelection(song_ids=await sharing.share_songs(band_id, body.song_ids))


@router.delete("/bands/{band_id}/songs/{song_id}", status_code=204, responses=SHARING_RESPONSES)
async def unshare_song(band_id: UUID, song_id: UUID, sharing: Sharing) -> None:
    """Move the song back to its creator. The band keeps a copy if one of its setlists uses it."""
    await sharing.unshare_song(band_id, song_id)


@router.post("/bands/{band_id}/setlists", responses=SHARING_RESPONSES)
async def share_setlist(
    band_id: UUID, body: SetlistSelection, sharing: Sharing
) -> SetlistSelection:
    """Move a personal setlist to the band or copy another band's, and share its songs."""
    return SetlistSelection(setlist_id=await sharing.share_setlist(band_id, body.setlist_id))


@router.delete(
    "/bands/{band_id}/setlists/{setlist_id}", status_code=204, responses=SHARING_RESPONSES
)
async def unshare_setlist(band_id: UUID, setlist_id: UUID, sharing: Sharing) -> None:
    """Move the setlist to the leader's personal library. Its songs stay in the band."""
    await sharing.unshare_setlist(band_id, setlist_id)
