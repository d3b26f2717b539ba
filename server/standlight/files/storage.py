"""Attachment files on disk. A file is named by its attachment's id, and is always complete."""

import os
import time
from collections.abc import AsyncIterable, AsyncIterator, Container, Iterable
from contextlib import asynccontextmanager, suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from anyio import to_thread

from standlight.config import Settings
from standlight.sync.models import Attachment

COPY_CHUNK_BYTES = 1024 * 1024


def get_attachment_directory(settings: Settings) -> Path:
    return settings.file_directory / "attachments"


def get_attachment_path(settings: Settings, attachment_id: UUID) -> Path:
    return get_attachment_directory(settings) / str(attachment_id)


@asynccontextmanager
async def write_temporary_file(
    settings: Settings, chunks: AsyncIterable[bytes]
) -> AsyncIterator[Path]:
    """Yield a file with all `chunks` on disk. It is deleted on exit unless it was published."""
    path = get_attachment_directory(settings) / f"{uuid4()}.partial"
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    try:
        async with aiofiles.open(path, "wb") as file:
            async for chunk in chunks:
                await file.write(chunk)
            await file.flush()
            await to_thread.run_sync(os.fsync, file.fileno())
        yield path
    finally:
        # Synchronous, so that it also runs in a cancelled task.
        path.unlink(missing_ok=True)


async def publish_file(settings: Settings, temporary_path: Path, attachment_id: UUID) -> str:
    """Atomically make `temporary_path` the attachment's file, and return its `remote_path`."""
    await aiofiles.os.replace(temporary_path, get_attachment_path(settings, attachment_id))
    return f"/files/{attachment_id}"


async def copy_attachment_file(
    settings: Settings, source: Attachment, target_id: UUID
) -> str | None:
    """Return the `remote_path` for `target_id`, or None if `source` is not uploaded yet."""
    source_path = get_attachment_path(settings, source.id)
    if source.remote_path is None or not await aiofiles.os.path.exists(source_path):
        return None
    async with write_temporary_file(settings, _read_chunks(source_path)) as temporary_path:
        return await publish_file(settings, temporary_path, target_id)


async def delete_attachment_files(settings: Settings, attachment_ids: Iterable[UUID]) -> None:
    for attachment_id in attachment_ids:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(get_attachment_path(settings, attachment_id))


def delete_stale_files(
    directory: Path, min_age: timedelta, kept_names: Container[str] = ()
) -> None:
    cutoff_time = time.time() - min_age.total_seconds()
    for path in directory.glob("*"):
        # A request can rename or delete its temporary file during the sweep.
        with suppress(FileNotFoundError):
            if path.name not in kept_names and path.stat().st_mtime < cutoff_time:
                path.unlink()


async def _read_chunks(path: Path) -> AsyncIterator[bytes]:
    async with aiofiles.open(path, "rb") as file:
        while chunk := await file.read(COPY_CHUNK_BYTES):
            yield chunk
