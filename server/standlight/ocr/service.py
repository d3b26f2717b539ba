"""Passes an upload to the worker as a temporary file, and waits for the result."""

import asyncio
from collections.abc import AsyncIterator, Callable
from pathlib import Path
from typing import TypeVar

import aiofiles.os
import aiofiles.tempfile
from anyio import BrokenWorkerProcess, to_process
from arq import ArqRedis

from standlight.config import Settings
from standlight.ocr.errors import RecognitionTimeoutError, UnreadableFileError
from standlight.ocr.pages import check_limits
from standlight.ocr.schemas import Recognition

Result = TypeVar("Result")

JOB_NAME = "recognize_file"
# Counted from the end of the upload, and includes the time in the queue.
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.25


def get_queue_name(settings: Settings) -> str:
    return f"{settings.redis_namespace}:ocr"


def get_upload_directory(settings: Settings) -> Path:
    return settings.file_directory / "ocr"


async def recognize_upload(
    chunks: AsyncIterator[bytes], redis: ArqRedis, settings: Settings
) -> Recognition:
    upload_directory = get_upload_directory(settings)
    await aiofiles.os.makedirs(upload_directory, exist_ok=True)
    async with aiofiles.tempfile.NamedTemporaryFile(dir=upload_directory) as file:
        async for chunk in chunks:
            await file.write(chunk)
        await file.flush()
        path = Path(str(file.name))
        try:
            async with asyncio.timeout(TIMEOUT_SECONDS):
                await run_in_subprocess(check_limits, path)
                return await _run_job(path, redis, settings)
        except TimeoutError as error:
            message = f"recognition took longer than {TIMEOUT_SECONDS} seconds"
            raise RecognitionTimeoutError(message) from error


async def run_in_subprocess(function: Callable[[Path], Result], path: Path) -> Result:
    """Isolate a decoder, so that cancellation can kill it and a crash costs only this file."""
    try:
        return await to_process.run_sync(function, path, cancellable=True)
    except BrokenWorkerProcess as error:
        raise UnreadableFileError("the decoder process exited unexpectedly") from error


async def _run_job(path: Path, redis: ArqRedis, settings: Settings) -> Recognition:
    job = await redis.enqueue_job(
        JOB_NAME, path, _queue_name=get_queue_name(settings), _expires=TIMEOUT_SECONDS
    )
    assert job is not None, "enqueue_job returns None only for a duplicate _job_id"
    recognition: Recognition = await job.result(poll_delay=POLL_INTERVAL_SECONDS)
    return recognition
