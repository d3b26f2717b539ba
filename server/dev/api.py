"""Dev entry of the API: creates and seeds the database, then serves with reloading."""

import asyncio

import uvicorn
from fastapi import FastAPI

from dev.database import create_database
from dev.demo_accounts import DEMO_PASSWORD, DISPLAY_NAME_BY_EMAIL, seed_demo_accounts
from dev.service_checks import require_postgresql
from dev.settings import DevSettings
from standlight.config import load_settings
from standlight.database import create_database_engine, create_session_factory
from standlight.main import create_app

PORT = 8000


def create_dev_app() -> FastAPI:
    return create_app(DevSettings())


async def seed_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    async with create_session_factory(engine)() as session:
        await seed_demo_accounts(session)
    await engine.dispose()


def run_api() -> None:
    settings = load_settings(DevSettings)
    require_postgresql(settings.database_url)
    create_database(settings.database_url)
    asyncio.run(seed_database(settings.database_url))
    print(
        f"App:      {settings.public_url}\n"
        f"API:      http://localhost:{PORT}\n"
        f"Logins:   {', '.join(DISPLAY_NAME_BY_EMAIL)}\n"
        f"Password: {DEMO_PASSWORD}",
        flush=True,
    )
    uvicorn.run(
        "dev.api:create_dev_app",
        factory=True,
        host="0.0.0.0",  # A phone on the same network connects to this address.
        port=PORT,
        reload=True,
        reload_dirs=["standlight"],
        log_level="warning",
    )


if __name__ == "__main__":
    run_api()
