import asyncio

from sqlalchemy import text


async def wait_until_lock_is_awaited(session):
    """Return once another connection waits for a lock that `session` holds."""
    query = text(
        "SELECT count(*) FROM pg_locks"
        " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    async with asyncio.timeout(30):
        while not await session.scalar(query):  # noqa: ASYNC110  # PostgreSQL has no such event.
            await asyncio.sleep(0.01)
