"""The background worker. Production entry: `python -m standlight.worker`."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from arq import Worker, cron, func

from standlight.auth.jobs import MAX_DELIVERY_ATTEMPTS, send_challenge_mail
from standlight.config import Settings, SmtpSettings, load_settings
from standlight.database import create_database_engine, create_session_factory
from standlight.files.jobs import sweep_orphaned_files
from standlight.job_context import JobResources
from standlight.mail.mailer import Mailer, SmtpMailer
from standlight.ocr.jobs import open_ocr_worker
from standlight.redis import create_redis
from standlight.sync.jobs import purge_trash

POLL_INTERVAL_SECONDS = 0.1
PURGE_TIMEOUT_SECONDS = 3600


@asynccontextmanager
async def open_worker(
    settings: Settings, mailer: Mailer, *, burst: bool = False
) -> AsyncIterator[Worker]:
    """Yield a worker. With `burst`, it returns when the queue is empty."""
    engine = create_database_engine(settings.database_url)
    redis = create_redis(settings)
    worker = Worker(
        functions=[
            func(send_challenge_mail, max_tries=MAX_DELIVERY_ATTEMPTS, keep_result=0),
        ],
        cron_jobs=[
            cron(purge_trash, hour=3, minute=0, timeout=PURGE_TIMEOUT_SECONDS),
            cron(sweep_orphaned_files, hour=4, minute=0, timeout=PURGE_TIMEOUT_SECONDS),
        ],
        redis_pool=redis,
        queue_name=redis.default_queue_name,
        ctx={"resources": JobResources(settings, create_session_factory(engine), redis, mailer)},
        poll_delay=POLL_INTERVAL_SECONDS,
        burst=burst,
    )
    try:
        yield worker
    finally:
        await engine.dispose()
        await worker.close()


async def run_worker(settings: Settings, mailer: Mailer) -> None:
    async with open_worker(settings, mailer) as worker, open_ocr_worker(settings) as ocr_worker:
        # arq stops on SIGINT and SIGTERM by cancelling its main task.
        with suppress(asyncio.CancelledError):
            await asyncio.gather(worker.async_run(), ocr_worker.async_run())


if __name__ == "__main__":
    logging.basicConfig(level=logging.WARNING)
    asyncio.run(run_worker(load_settings(Settings), SmtpMailer(load_settings(SmtpSettings))))
