import datetime as dt
from uuid import UUID

from pydantic import Field

from standlight.schemas import Schema
from standlight.share.models import TargetType
from standlight.sync.fields import Notation


class ShareTarget(Schema):
    target_type: TargetType
    target_id: UUID


class ShareLinkSummary(ShareTarget):
    id: UUID
    url: str
    # None while the link shows nothing: its target is in Trash, purged or no longer readable.
    title: str | None
    created_at: dt.datetime


class SharedContentRequest(Schema):
    token: str = Field(pattern=r"^[0-9a-f]{32}$")


class SharedSong(Schema):
    """Every field of a song that a visitor can read."""

    title: str
    artist: str | None
    body: str
    original_key: str | None
    notation: Notation
    tempo: int | None
    time_sig: str


class SharedEntry(Schema):
    song: SharedSong
    key_override: str | None
    note: str | None


class SharedSetlist(Schema):
    name: str
    date: dt.date | None


class SharedContent(Schema):
    """A link to a song has one entry and no setlist."""

    setlist: SharedSetlist | None
    entries: list[SharedEntry]
