"""The consumer of the OCR queue. It has job slots of its own, so OCR never delays mail."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from pathlib import Path

from arq import Worker, cron, func

from standlight.config import Settings
from standlight.files.storage import delete_stale_files
from standlight.job_context import JobContext
from standlight.ocr.recognition import recognize_file
from standlight.ocr.schemas import Recognition
from standlight.ocr.service import (
    JOB_NAME,
    POLL_INTERVAL_SECONDS,
    TIMEOUT_SECONDS,
    get_queue_name,
    get_upload_directory,
    run_in_subprocess,
)
from standlight.redis import create_redis

MAX_CONCURRENT_JOBS = 2
RESULT_RETENTION_SECONDS = 10
MAX_UPLOAD_AGE = timedelta(hours=1)


@asynccontextmanager
async def open_ocr_worker(settings: Settings) -> AsyncIterator[Worker]:
    worker = Worker(
        functions=[func(run_recognition, name=JOB_NAME)],
        cron_jobs=[cron(purge_uploads, minute=0)],
        redis_pool=create_redis(settings),
        queue_name=get_queue_name(settings),
        ctx={"upload_directory": get_upload_directory(settings)},
        max_jobs=MAX_CONCURRENT_JOBS,
        job_timeout=TIMEOUT_SECONDS,
        keep_result=RESULT_RETENTION_SECONDS,
        poll_delay=POLL_INTERVAL_SECONDS,
        handle_signals=False,
    )
    try:
        yield worker
    finally:
        await worker.close()


async def run_recognition(ctx: JobContext, path: Path) -> Recognition:
    return await run_in_subprocess(recognize_file, path)


async def purge_uploads(ctx: JobContext) -> None:
    """Delete the temporary files of API processes that were killed during a request."""
    await asyncio.to_thread(delete_stale_files, ctx["upload_directory"], MAX_UPLOAD_AGE)
