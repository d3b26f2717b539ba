"""Dev entry of the worker: prints mail to the console."""

import asyncio

from dev.console_mailer import ConsoleMailer
from dev.service_checks import require_redis
from dev.settings import DevSettings
from standlight.config import load_settings
from standlight.worker import run_worker

if __name__ == "__main__":
    settings = load_settings(DevSettings)
    require_redis(settings.redis_url)
    asyncio.run(run_worker(settings, ConsoleMailer()))
