from uuid import uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from standlight.auth.models import User
from standlight.libraries.models import Library


async def find_user(session: AsyncSession, email: str) -> User | None:
    result = await session.scalars(select(User).where(User.email == email))
    return result.one_or_none()


async def find_or_create_user(session: AsyncSession, email: str) -> User:
    # Serializes concurrent first sign-ins of one address until the transaction ends.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(email))))
    if existing_user := await find_user(session, email):
        return existing_user

    user_id = uuid4()
    library = Library(owner_type="user", owner_id=user_id)
    session.add(library)
    await session.flush()
    display_name = email.partition("@")[0]
    user = User(id=user_id, email=email, display_name=display_name, library_id=library.id)
    session.add(user)
    await session.flush()
    return user
