from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from standlight.bands.invite_codes import normalize_invite_code
from standlight.libraries.models import BandRole
from standlight.schemas import DisplayName, Schema

MAX_SHARED_SONGS = 500


class BandMember(Schema):
    user_id: UUID
    display_name: str
    role: BandRole
    joined_at: datetime


class BandRecord(Schema):
    id: UUID = Field(description="Also the id of the band's library.")
    name: str
    role: BandRole = Field(description="The caller's role.")
    leader_id: UUID
    invite_code: str | None = Field(description="Only the leader receives it.")
    members: list[BandMember] = Field(description="The longest-standing member first.")


class BandNameRequest(Schema):
    name: DisplayName


class LeaderRequest(Schema):
    user_id: UUID


class InviteRequest(Schema):
    code: Annotated[str, Field(max_length=100), AfterValidator(normalize_invite_code)]


class InvitePreview(Schema):
    band_id: UUID
    band_name: str
    leader_name: str
    member_count: int
    is_member: bool


class SongSelection(Schema):
    song_ids: list[UUID] = Field(max_length=MAX_SHARED_SONGS)


class SetlistSelection(Schema):
    setlist_id: UUID
