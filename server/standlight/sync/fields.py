"""The fields that a device can write, with their ranges. One without a default is required."""

import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, Field

from standlight.schemas import Schema

MAX_BODY_BYTES = 200 * 1024
MAX_ATTACHMENT_BYTES = 50 * 1024 * 1024
MAX_SAFE_INTEGER = 2**53 - 1


def validate_body_size(body: str) -> str:
    if len(body.encode()) > MAX_BODY_BYTES:
        raise ValueError(f"body exceeds {MAX_BODY_BYTES} bytes")
    return body


# PostgreSQL cannot store U+0000. Pydantic itself refuses a lone surrogate.
StorableText = Annotated[str, Field(pattern=r"^[^\x00]*$")]
Name = Annotated[StorableText, Field(min_length=1, max_length=100)]
Tag = Annotated[StorableText, Field(min_length=1, max_length=50)]
Body = Annotated[StorableText, Field(max_length=MAX_BODY_BYTES), AfterValidator(validate_body_size)]
Key = Annotated[str, Field(pattern=r"^[A-G](#{1,2}|b{1,2})?m?$")]
Timestamp = Annotated[int, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]
Capo = Annotated[int, Field(ge=0, le=11)]
ScrollSeconds = Annotated[int, Field(ge=5, le=300)]
Instrument = Literal["guitar", "ukulele", "mandolin", "banjo"]
Notation = Literal["letter", "german", "solfege"]


class EntityFields(Schema):
    model_config = ConfigDict(extra="forbid", json_schema_serialization_defaults_required=True)

    deleted_at: Timestamp | None = None


class FolderFields(EntityFields):
    name: Name
    parent_id: UUID | None = None


class SongFields(EntityFields):
    title: Annotated[StorableText, Field(min_length=1, max_length=200)]
    artist: Annotated[StorableText, Field(max_length=200)] | None = None
    body: Body = ""
    original_key: Key | None = None
    notation: Notation = "letter"
    tempo: Annotated[int, Field(ge=20, le=300)] | None = None
    time_sig: Annotated[str, Field(pattern=r"^[1-9][0-9]?/[1-9][0-9]?$")] = "4/4"
    duration_seconds: Annotated[int, Field(ge=1, le=86_400)] | None = None
    scroll_seconds_per_screen: ScrollSeconds | None = None
    folder_id: UUID | None = None
    tags: list[Tag] = Field(default_factory=list, max_length=50)
    created_at: Timestamp


class AttachmentFields(EntityFields):
    song_id: UUID
    kind: Literal["pdf", "image"]
    file_name: Annotated[StorableText, Field(min_length=1, max_length=255)]
    size_bytes: Annotated[int, Field(ge=0, le=MAX_ATTACHMENT_BYTES)]
    created_at: Timestamp


class SetlistFields(EntityFields):
    name: Name
    date: dt.date | None = None


class SetlistEntryFields(EntityFields):
    setlist_id: UUID
    song_id: UUID
    position: Annotated[int, Field(ge=0, lt=2**31)]
    key_override: Key | None = None
    note: Annotated[StorableText, Field(max_length=500)] | None = None


class SongPreferenceFields(EntityFields):
    transpose: Annotated[int, Field(ge=-11, le=11)] | None = None
    transpose_base_key: Key | None = None
    capo: Capo | None = None
    instrument: Instrument | None = None
    lyrics_only: bool | None = None
    nashville: bool | None = None
    scroll_seconds_per_screen: ScrollSeconds | None = None
    attachment_id: UUID | None = None


class EntryPreferenceFields(EntityFields):
    capo: Capo | None = None


class UserSettingsFields(EntityFields):
    theme: Literal["system", "light", "dark"] | None = None
    font_scale: Annotated[float, Field(ge=0.8, le=2)] | None = None
    default_instrument: Instrument | None = None
    left_handed: bool | None = None
    lyrics_only: bool | None = None
    scroll_seconds_per_screen: ScrollSeconds | None = None
    metronome_mode: Literal["click", "flash"] | None = None
