"""Argon2 password hashing, in a thread so that the event loop keeps serving."""

from fastapi.concurrency import run_in_threadpool
from pwdlib import PasswordHash

_hasher = PasswordHash.recommended()


async def hash_password(password: str) -> str:
    return await run_in_threadpool(_hasher.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Equal work in both branches keeps the response time from revealing an account.
        await hash_password(password)
        return False
    return await run_in_threadpool(_hasher.verify, password, password_hash)
