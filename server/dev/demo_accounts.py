from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo_libraries import seed_band, seed_personal_library
from standlight.auth.passwords import hash_password
from standlight.auth.users import find_or_create_user, find_user

DEMO_PASSWORD = "standlight"
# The first account leads the band.
DISPLAY_NAME_BY_EMAIL = {
    "leader@example.com": "Demo Leader",
    "singer@example.com": "Demo Singer",
    "guitarist@example.com": "Demo Guitarist",
}


async def seed_demo_accounts(session: AsyncSession) -> None:
    """Create each missing demo account with its library, and the band if all were missing."""
    new_users = []
    for email, display_name in DISPLAY_NAME_BY_EMAIL.items():
        if await find_user(session, email):
            continue
        user = await find_or_create_user(session, email)
        user.display_name = display_name
        user.password_hash = await hash_password(DEMO_PASSWORD)
        await seed_personal_library(session, user)
        new_users.append(user)

    if len(new_users) == len(DISPLAY_NAME_BY_EMAIL):
        leader, *members = new_users
        await seed_band(session, leader, members)
    await session.commit()
