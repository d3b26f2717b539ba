"""Uploads and downloads, authorized through the library that an attachment shares with its song."""

from collections.abc import AsyncIterable
from pathlib import Path
from typing import NamedTuple
from uuid import UUID

import aiofiles.os
from sqlalchemy.ext.asyncio import AsyncSession

from standlight.auth.models import User
from standlight.config import Settings
from standlight.files.errors import (
    FileKindMismatchError,
    FileNotUploadedError,
    FileSizeMismatchError,
)
from standlight.files.media_types import detect_file_type
from standlight.files.storage import get_attachment_path, publish_file, write_temporary_file
from standlight.libraries.access import resolve_access
from standlight.realtime.publisher import MessagePublisher
from standlight.sync.models import Attachment
from standlight.sync.queries import get_readable_entity
from standlight.sync.transaction import lock_user_libraries


class StoredFile(NamedTuple):
    path: Path
    file_name: str
    media_type: str


async def store_upload(
    session: AsyncSession,
    publisher: MessagePublisher,
    settings: Settings,
    user: User,
    attachment_id: UUID,
    chunks: AsyncIterable[bytes],
) -> None:
    """Store the attachment's file. Devices cache it forever, so a second upload has no effect."""
    access = await resolve_access(session, user)
    attachment = await get_readable_entity(session, access, Attachment, attachment_id)
    # An upload can last minutes, and must not hold a pooled connection for that long.
    await session.close()

    async with write_temporary_file(settings, chunks) as temporary_path:
        await _check_content(temporary_path, attachment)
        transaction, access = await lock_user_libraries(session, user)
        attachment = await get_readable_entity(session, access, Attachment, attachment_id)
        if attachment.remote_path is None:
            remote_path = await publish_file(settings, temporary_path, attachment_id)
            transaction.write_fields(attachment, {"remote_path": remote_path})
        await transaction.commit_and_notify(publisher)


async def get_stored_file(
    session: AsyncSession, settings: Settings, user: User, attachment_id: UUID
) -> StoredFile:
    access = await resolve_access(session, user)
    attachment = await get_readable_entity(session, access, Attachment, attachment_id)
    # Releases the connection before the response is streamed.
    await session.close()

    path = get_attachment_path(settings, attachment_id)
    is_stored = attachment.remote_path is not None and await aiofiles.os.path.exists(path)
    file_type = await detect_file_type(path) if is_stored else None
    if file_type is None:
        raise FileNotUploadedError(f"attachment {attachment_id} has no file")
    return StoredFile(path, attachment.file_name, file_type.media_type)


async def _check_content(path: Path, attachment: Attachment) -> None:
    size_bytes = await aiofiles.os.path.getsize(path)
    if size_bytes != attachment.size_bytes:
        message = f"the body has {size_bytes} bytes, but sizeBytes is {attachment.size_bytes}"
        raise FileSizeMismatchError(message)
    file_type = await detect_file_type(path)
    if file_type is None or file_type.kind != attachment.kind:
        raise FileKindMismatchError(f"the body's content is not of kind {attachment.kind}")
