"""The background worker. Production entry: `python -m standlight.worker`."""

import asyncio
import logging
import signal
from collections.abc import AsyncIterator, Callable
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from typing import Any

from arq import Worker, cron, func
from redis.exceptions import RedisError

from standlight.auth.jobs import MAX_DELIVERY_ATTEMPTS, purge_expired_tokens, send_challenge_mail
from standlight.config import Settings, SmtpSettings, load_settings
from standlight.database import create_database_engine, create_session_factory
from standlight.files.jobs import sweep_orphaned_files
from standlight.job_context import JobResources
from standlight.logs import configure_logging
from standlight.mail.mailer import Mailer, SmtpMailer
from standlight.ocr.jobs import open_ocr_worker
from standlight.redis import create_redis, get_mail_queue_name
from standlight.sync.jobs import purge_trash

logger = logging.getLogger(__name__)

WorkerContext = AbstractAsyncContextManager[Worker]

MAIL_POLL_INTERVAL_SECONDS = 0.25
MAIL_TIMEOUT_SECONDS = 60
PURGE_POLL_INTERVAL_SECONDS = 10
PURGE_TIMEOUT_SECONDS = 3600
HEARTBEAT_INTERVAL_SECONDS = 30
RESTART_DELAY_SECONDS = 2


def open_mail_worker(settings: Settings, mailer: Mailer, *, burst: bool = False) -> WorkerContext:
    """Open the consumer of the mail queue. With `burst`, it returns when the queue is empty."""
    return _open_queue_worker(
        settings,
        mailer,
        queue_name=get_mail_queue_name(settings),
        functions=[func(send_challenge_mail, max_tries=MAX_DELIVERY_ATTEMPTS, keep_result=0)],
        job_timeout=MAIL_TIMEOUT_SECONDS,
        poll_delay=MAIL_POLL_INTERVAL_SECONDS,
        health_check_interval=HEARTBEAT_INTERVAL_SECONDS,
        burst=burst,
    )


def open_purge_worker(settings: Settings, mailer: Mailer) -> WorkerContext:
    """A separate queue, as arq retries an interrupted job after its queue's longest timeout."""
    return _open_queue_worker(
        settings,
        mailer,
        queue_name=f"{settings.redis_namespace}:purges",
        cron_jobs=[
            cron(purge_expired_tokens, minute=30),
            cron(purge_trash, hour=3, minute=0),
            cron(sweep_orphaned_files, hour=4, minute=0),
        ],
        job_timeout=PURGE_TIMEOUT_SECONDS,
        poll_delay=PURGE_POLL_INTERVAL_SECONDS,
    )


@asynccontextmanager
async def _open_queue_worker(
    settings: Settings,
    mailer: Mailer,
    **options: Any,  # noqa: ANN401  # Arguments of arq's Worker.
) -> AsyncIterator[Worker]:
    engine = create_database_engine(settings.database_url)
    redis = create_redis(settings)
    resources = JobResources(settings, create_session_factory(engine), redis, mailer)
    worker = Worker(redis_pool=redis, ctx={"resources": resources}, handle_signals=False, **options)
    try:
        yield worker
    finally:
        await engine.dispose()
        await worker.close()


async def serve_queue(open_queue_worker: Callable[[], WorkerContext]) -> None:
    """Run until cancelled. An arq worker exits on any Redis error, so a new one replaces it."""
    task = asyncio.current_task()
    assert task is not None, "a coroutine runs in a task"
    while True:
        try:
            async with open_queue_worker() as worker:
                await worker.async_run()
        # Worker.close raises either of these in place of the error that stopped the worker.
        except (RedisError, asyncio.CancelledError) as error:
            if task.cancelling():
                raise asyncio.CancelledError from error
            logger.warning("Redis is unavailable, restarting a queue's worker: %r", error)
        await asyncio.sleep(RESTART_DELAY_SECONDS)


async def serve_queues(settings: Settings, mailer: Mailer) -> None:
    async with asyncio.TaskGroup() as task_group:
        task_group.create_task(serve_queue(lambda: open_mail_worker(settings, mailer)))
        task_group.create_task(serve_queue(lambda: open_purge_worker(settings, mailer)))
        task_group.create_task(serve_queue(lambda: open_ocr_worker(settings)))


async def run_worker(settings: Settings, mailer: Mailer) -> None:
    """Serve the queues until SIGINT or SIGTERM. An interrupted mail job stays queued."""
    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(serve_queues(settings, mailer))
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            asyncio.get_running_loop().add_signal_handler(signal_number, task.cancel)


if __name__ == "__main__":
    configure_logging()
    asyncio.run(run_worker(load_settings(Settings), SmtpMailer(load_settings(SmtpSettings))))
